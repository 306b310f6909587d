import { formatMoney } from '../../../../functions/domain/money';
import AppText from '../../../components/Ui/AppText';
import Row from '../../../components/Ui/Row';
import { joinDetails } from '../../../utils/joinDetails';

const LineItemRow = ({ item, ...rowProps }) => {
  const price = formatMoney(item.unitPriceCents);
  return (
    <Row
      isCard
      title={item.name}
      subtitle={joinDetails(
        item.unit ? `${price} / ${item.unit}` : price,
        !item.taxable && 'No tax',
      )}
      {...rowProps}
    >
      {item.description ? (
        <AppText variant="secondary" numberOfLines={1}>
          {item.description}
        </AppText>
      ) : null}
    </Row>
  );
};

export default LineItemRow;
