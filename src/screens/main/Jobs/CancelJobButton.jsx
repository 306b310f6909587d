import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import ConfirmDialog from '../../../components/Modal/ConfirmDialog';
import Button from '../../../components/Ui/Button';
import { useCancelJob } from '../../../services/api/jobsApi';

const CancelJobButton = ({ job }) => {
  const cancelJob = useCancelJob(job);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Cancel job"
        variant="dangerTinted"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon={CalendarX}
          title="Cancel this job?"
          message="It leaves your calendar and stays in the customer's history. No message is sent, so let them know."
          cancelLabel="Keep job"
          confirmLabel="Cancel job"
          isDestructive
          onConfirm={cancelJob.mutateAsync}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default CancelJobButton;
