import { formatRange } from '../../../../functions/domain/jobs/times';
import { formatCount, truncateText } from '../../../../functions/domain/text';
import Banner from '../../../components/Ui/Banner';
import { useAccount } from '../../../context/AccountContext';
import { useToday } from '../../../hooks/useToday';
import { useOverlappingJobs } from '../../../services/api/jobsApi';

const MAX_TITLE_LENGTH = 40;

/** Names the other jobs between `start` and `end`. `jobId` is the job that has that time, if saved. */
const OverlapWarning = ({ jobId, start, end }) => {
  const { timezone } = useAccount();
  const today = useToday();
  const { data: jobs } = useOverlappingJobs({ id: jobId, start, end });
  if (jobs.length === 0) {
    return null;
  }
  const [firstJob, ...otherJobs] = jobs;
  const title = truncateText(firstJob.title, MAX_TITLE_LENGTH);
  const timeText = formatRange(firstJob, { timezone, today });
  const suffix =
    otherJobs.length > 0
      ? ` and ${formatCount(otherJobs.length, 'other job')}`
      : '';
  return <Banner text={`Overlaps ${title} (${timeText})${suffix}`} />;
};

export default OverlapWarning;
