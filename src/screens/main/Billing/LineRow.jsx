import { describeLine } from '../../../../functions/domain/billing/documents';
import {
  computeLineTotal,
  formatMoney,
} from '../../../../functions/domain/money';
import AppText from '../../../components/Ui/AppText';
import Row from '../../../components/Ui/Row';

const LineRow = ({ line, taxRatePct, onPress }) => (
  <Row
    trailing={
      <AppText variant="rowTitle">
        {formatMoney(computeLineTotal(line))}
      </AppText>
    }
    hasChevron={Boolean(onPress)}
    onPress={onPress}
  >
    <AppText variant="rowTitle">{line.name}</AppText>
    <AppText variant="secondary">{describeLine(line, taxRatePct)}</AppText>
  </Row>
);

export default LineRow;
