import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import ConfirmDialog from '../../../components/Modal/ConfirmDialog';
import Banner from '../../../components/Ui/Banner';
import Row from '../../../components/Ui/Row';
import SwitchRow from '../../../components/Ui/SwitchRow';
import {
  useCompleteJob,
  useCompletionPlan,
} from '../../../services/api/jobsApi';
import { useSyncStatus } from '../../../services/api/syncApi';

const CompleteJobDialog = ({ job, onClose }) => {
  const { data: plan } = useCompletionPlan(job);
  const completeJob = useCompleteJob(job);
  const isOffline = useSyncStatus(status => status.isOffline);
  const [switches, setSwitches] = useState({
    sendInvoice: true,
    sendReviewRequest: true,
  });
  const steps = Object.entries(plan);
  const consent = Object.fromEntries(
    steps.map(([field, step]) => [field, step.isOffered && switches[field]]),
  );
  const hasAutomation = Object.values(consent).includes(true);

  return (
    <ConfirmDialog
      icon={CircleCheck}
      title="Mark complete?"
      message={
        hasAutomation ? 'This happens automatically:' : 'Nothing will be sent.'
      }
      cancelLabel="Not yet"
      confirmLabel="Complete"
      onConfirm={() => completeJob.mutateAsync(consent)}
      onClose={onClose}
    >
      {steps.map(([field, { isOffered, label, detail }]) =>
        isOffered ? (
          <SwitchRow
            key={field}
            label={label}
            hint={detail}
            value={switches[field]}
            onChange={isOn => setSwitches({ ...switches, [field]: isOn })}
          />
        ) : (
          <Row key={field} title={label} subtitle={detail} />
        ),
      )}
      {isOffline && hasAutomation && (
        <Banner text="You're offline, so this happens once you're connected." />
      )}
    </ConfirmDialog>
  );
};

export default CompleteJobDialog;
