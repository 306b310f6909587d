import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import {
  DOCUMENT_KINDS,
  STATUS_BADGES,
  formatDocumentName,
  listTotalRows,
} from '../../../../functions/domain/billing/documents';
import { formatDate } from '../../../../functions/domain/dates';
import { buildLinkUrl } from '../../../../functions/domain/links';
import AppText from '../../../components/Ui/AppText';
import Badge from '../../../components/Ui/Badge';
import Button from '../../../components/Ui/Button';
import Card from '../../../components/Ui/Card';
import DetailRow from '../../../components/Ui/DetailRow';
import IconButton from '../../../components/Ui/IconButton';
import Panel from '../../../components/Ui/Panel';
import PendingBadge from '../../../components/Ui/PendingBadge';
import Row from '../../../components/Ui/Row';
import Screen from '../../../components/Ui/Screen';
import { useServices } from '../../../context/ServicesContext';
import { useJob } from '../../../services/api/jobsApi';
import { showErrorToast } from '../../../utils/toast';
import ContactRow from '../Contacts/ContactRow';
import JobRow from '../Jobs/JobRow';
import DeliveryStatus from '../Messages/DeliveryStatus';
import DeleteDraftButton from './DeleteDraftButton';
import { openEditor } from './documentRoutes';
import LineRow from './LineRow';
import TotalsPanel from './TotalsPanel';

/**
 * The detail screen of a quote or an invoice. `banner` goes first, `children` follow
 * the totals, and `lastAction` ends the page.
 */
const DocumentDetail = ({
  kind,
  record,
  status,
  isEditable,
  banner,
  footer,
  children,
  lastAction,
}) => {
  const navigation = useNavigation();
  const { links, siteUrl } = useServices();
  const { data: job } = useJob(record.jobId);
  const { dateField, dateLabel } = DOCUMENT_KINDS[kind];
  const lastTotalRow = listTotalRows(record).pop();

  const openCustomerPage = () =>
    links
      .openUrl(buildLinkUrl(siteUrl, kind, record.publicToken))
      .catch(showErrorToast);

  return (
    <Screen
      title={formatDocumentName(kind, record)}
      subtitle={`${lastTotalRow.label} ${lastTotalRow.value}`}
      headerAction={
        isEditable && (
          <IconButton
            label="Edit"
            icon={Pencil}
            variant="outline"
            onPress={() => openEditor(navigation, kind, record.id)}
          />
        )
      }
      footer={footer}
    >
      {banner}
      <Panel
        title={record.title || 'Details'}
        accessory={
          <>
            <PendingBadge record={record} />
            <Badge {...STATUS_BADGES[status]} />
          </>
        }
      >
        <ContactRow contactId={record.contactId} />
        {record[dateField] ? (
          <DetailRow label={dateLabel} value={formatDate(record[dateField])} />
        ) : null}
      </Panel>
      {status !== 'draft' && <DeliveryStatus recordId={record.id} />}
      <Panel title="Lines">
        {record.lines.map((line, index) => (
          <LineRow key={index} line={line} taxRatePct={record.taxRatePct} />
        ))}
        {record.lines.length === 0 && (
          <Row subtitle="No lines yet. Edit the draft to add some." />
        )}
      </Panel>
      <TotalsPanel record={record} />
      {children}
      {record.notes ? (
        <Card title="Notes">
          <AppText selectable>{record.notes}</AppText>
        </Card>
      ) : null}
      {job && (
        <Panel title="Job">
          <JobRow job={job} />
        </Panel>
      )}
      {record.publicToken ? (
        <Button
          label="View customer's page"
          icon={ExternalLink}
          variant="outline"
          onPress={openCustomerPage}
        />
      ) : null}
      {lastAction}
      <DeleteDraftButton kind={kind} record={record} />
    </Screen>
  );
};

export default DocumentDetail;
