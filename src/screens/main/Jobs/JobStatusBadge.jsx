import { needsScheduling } from '../../../../functions/domain/jobs/status';
import Badge from '../../../components/Ui/Badge';

const BADGES_BY_STATUS = {
  requested: { label: 'Requested', tone: 'amber' },
  scheduled: { label: 'Scheduled', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'blue' },
  completed: { label: 'Completed', tone: 'green' },
  cancelled: { label: 'Cancelled', tone: 'red' },
};

const JobStatusBadge = ({ job }) =>
  job.status === 'scheduled' && needsScheduling(job) ? (
    <Badge label="No date" tone="amber" />
  ) : (
    <Badge {...BADGES_BY_STATUS[job.status]} />
  );

export default JobStatusBadge;
