import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/Ui/AppText';
import PendingBadge from '../../../components/Ui/PendingBadge';
import Row from '../../../components/Ui/Row';
import { useContact } from '../../../services/api/contactsApi';
import { joinDetails } from '../../../utils/joinDetails';
import JobStatusBadge from './JobStatusBadge';
import { useJobTimeText } from './useJobTimeText';

/** Opens `job`. `impliedDate` is a date that the list already shows, so the row omits it. */
const JobRow = ({ job, isCard = false, showsContact = false, impliedDate }) => {
  const navigation = useNavigation();
  const { data: contact } = useContact(job.contactId);
  const timeText = useJobTimeText(job, impliedDate);
  const details = joinDetails(
    showsContact && contact?.name,
    job.address || job.town,
  );

  return (
    <Row
      title={job.title}
      subtitle={timeText}
      isCard={isCard}
      trailing={
        <>
          <JobStatusBadge job={job} />
          <PendingBadge record={job} />
        </>
      }
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    >
      {details ? (
        <AppText variant="secondary" numberOfLines={1}>
          {details}
        </AppText>
      ) : null}
    </Row>
  );
};

export default JobRow;
