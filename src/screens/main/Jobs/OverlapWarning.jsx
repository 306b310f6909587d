import { formatRange } from '../../../../functions/domain/jobs/times';
import { formatCount } from '../../../../functions/domain/text';
import Banner from '../../../components/Ui/Banner';
import { useAccount } from '../../../context/AccountContext';
import { useToday } from '../../../hooks/useToday';
import { useOverlappingJobs } from '../../../services/api/jobsApi';

/** Names the other jobs between `start` and `end`. `jobId` is the job that has that time, if saved. */
const OverlapWarning = ({ jobId, start, end }) => {
  const { timezone } = useAccount();
  const today = useToday();
  const { data: jobs } = useOverlappingJobs({ id: jobId, start, end });
  if (jobs.length === 0) {
    return null;
  }
  const [firstJob, ...otherJobs] = jobs;
  const timeText = formatRange(firstJob, { timezone, today });
  const suffix =
    otherJobs.length > 0
      ? ` and ${formatCount(otherJobs.length, 'other job')}`
      : '';
  return <Banner text={`Overlaps ${firstJob.title} (${timeText})${suffix}`} />;
};

export default OverlapWarning;
