import CalendarX from 'lucide-react-native/icons/calendar-x';
import ConfirmButton from '../../../components/Modal/ConfirmButton';
import { useCancelJob } from '../../../services/api/jobsApi';

const CancelJobButton = ({ job }) => {
  const cancelJob = useCancelJob(job);
  return (
    <ConfirmButton
      label="Cancel job"
      variant="dangerTinted"
      icon={CalendarX}
      title="Cancel this job?"
      message="It leaves your calendar and stays in the customer's history. No message is sent, so let them know."
      cancelLabel="Keep job"
      confirmLabel="Cancel job"
      isDestructive
      onConfirm={cancelJob.mutateAsync}
    />
  );
};

export default CancelJobButton;
