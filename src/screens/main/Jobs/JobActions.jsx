import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { isOpenJob } from '../../../../functions/domain/jobs/status';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import { useReopenJob, useStartJob } from '../../../services/api/jobsApi';
import { showErrorToast } from '../../../utils/toast';
import CompleteJobDialog from './CompleteJobDialog';

const OpenJobActions = ({ job }) => {
  const startJob = useStartJob(job);
  const [isCompleting, setIsCompleting] = useState(false);
  return (
    <>
      <ButtonRow>
        {job.status !== 'in_progress' && (
          <Button
            label="Start job"
            icon={Play}
            variant="outline"
            onPress={() => startJob.mutateAsync().catch(showErrorToast)}
          />
        )}
        <Button label="Mark complete" onPress={() => setIsCompleting(true)} />
      </ButtonRow>
      {isCompleting && (
        <CompleteJobDialog job={job} onClose={() => setIsCompleting(false)} />
      )}
    </>
  );
};

const ClosedJobActions = ({ job }) => {
  const navigation = useNavigation();
  const reopenJob = useReopenJob(job);
  return (
    <ButtonRow>
      <Button
        label="Reopen"
        icon={RotateCcw}
        variant="outline"
        onPress={() => reopenJob.mutateAsync().catch(showErrorToast)}
      />
      <Button
        label="Repeat job"
        icon={Repeat}
        variant="outline"
        onPress={() => navigation.navigate('JobForm', { repeatJobId: job.id })}
      />
    </ButtonRow>
  );
};

const JobActions = ({ job }) =>
  isOpenJob(job) ? (
    <OpenJobActions job={job} />
  ) : (
    <ClosedJobActions job={job} />
  );

export default JobActions;
