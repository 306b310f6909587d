import { useNavigation } from '@react-navigation/native';
import {
  STATUS_BADGES,
  formatDocumentName,
} from '../../../../functions/domain/billing/documents';
import { formatMoney } from '../../../../functions/domain/money';
import AppText from '../../../components/Ui/AppText';
import Badge from '../../../components/Ui/Badge';
import PendingBadge from '../../../components/Ui/PendingBadge';
import Row from '../../../components/Ui/Row';
import { useContact } from '../../../services/api/contactsApi';
import { colors } from '../../../theme';
import { joinDetails } from '../../../utils/joinDetails';
import { openDocument } from './documentRoutes';

/** A quote or an invoice in a list. `dateText` is its third line, red with `isLate`. */
const DocumentRow = ({
  kind,
  record,
  status,
  dateText,
  isLate = false,
  showsContact = false,
  isCard,
}) => {
  const navigation = useNavigation();
  const { data: contact } = useContact(record.contactId);
  const name = formatDocumentName(kind, record);
  const [title, ...details] = [
    showsContact && contact?.name,
    name,
    record.title,
  ].filter(Boolean);
  return (
    <Row
      title={title}
      subtitle={joinDetails(...details)}
      trailing={
        <>
          <Badge {...STATUS_BADGES[status]} />
          <AppText variant="rowTitle">{formatMoney(record.totalCents)}</AppText>
          <PendingBadge record={record} />
        </>
      }
      isCard={isCard}
      onPress={() => openDocument(navigation, kind, record)}
    >
      {dateText ? (
        <AppText variant="secondary" color={isLate ? colors.danger : undefined}>
          {dateText}
        </AppText>
      ) : null}
    </Row>
  );
};

export default DocumentRow;
