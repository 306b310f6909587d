import {
  listEmails,
  listLocations,
  listPhones,
} from '../../../../functions/domain/contacts/details';
import { formatDate } from '../../../../functions/domain/dates';
import { formatPhone } from '../../../../functions/domain/phones';
import { convertToExtra } from '../../../../functions/domain/transfer/detailFields';
import { planMerge } from '../../../../functions/domain/transfer/planMerge';
import AppText from '../../../components/Ui/AppText';
import Badge from '../../../components/Ui/Badge';
import Card from '../../../components/Ui/Card';
import DetailRow from '../../../components/Ui/DetailRow';
import Panel from '../../../components/Ui/Panel';
import { useHistoryCounts } from '../../../services/api/duplicatesApi';
import { getContactBadge } from '../Contacts/stageDisplay';
import { describeHistory } from './describeContact';

const listDetailRows = (contact, historyCounts) =>
  [
    { label: 'Name', value: contact.name },
    { label: 'Company', value: contact.company },
    ...listPhones(contact).map(({ label, value }) =>
      convertToExtra('Phone', { label, value: formatPhone(value) }),
    ),
    ...listEmails(contact).map(email => convertToExtra('Email', email)),
    ...listLocations(contact).map(address =>
      convertToExtra('Address', address),
    ),
    { label: 'Source', value: contact.source },
    { label: 'What they need', value: contact.need },
    {
      label: 'Follow up',
      value: contact.followUpOn && formatDate(contact.followUpOn),
    },
    { label: 'History', value: describeHistory(historyCounts) },
  ].filter(({ value }) => value);

/** Shows the result of the same `planMerge` that the server applies. */
const MergePreview = ({ survivor, duplicate }) => {
  const { data: historyCounts } = useHistoryCounts([survivor.id, duplicate.id]);
  const { fields, noteBodies } = planMerge(survivor, duplicate);
  return (
    <>
      <Panel
        title="After the merge"
        accessory={<Badge {...getContactBadge(fields)} />}
      >
        {listDetailRows(fields, historyCounts).map((row, index) => (
          <DetailRow key={index} {...row} />
        ))}
      </Panel>
      {noteBodies.length > 0 && (
        <Card title="Kept in a new note">
          <AppText>{noteBodies.join('')}</AppText>
        </Card>
      )}
    </>
  );
};

export default MergePreview;
