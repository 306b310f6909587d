import Badge from '../../../components/Ui/Badge';
import Panel from '../../../components/Ui/Panel';
import {
  useOverdueJobs,
  useUnscheduledJobs,
} from '../../../services/api/jobsApi';
import JobRow from './JobRow';

const MAX_ROW_COUNT = 3;

/** Shows the newest of `jobs`, which are sorted oldest first. */
const ReminderPanel = ({ title, jobs }) => {
  const newestJobs = jobs.slice(-MAX_ROW_COUNT).reverse();
  return jobs.length > 0 ? (
    <Panel
      title={title}
      accessory={
        jobs.length > MAX_ROW_COUNT && (
          <Badge label={`${MAX_ROW_COUNT} of ${jobs.length}`} />
        )
      }
    >
      {newestJobs.map(job => (
        <JobRow key={job.id} job={job} showsContact />
      ))}
    </Panel>
  ) : null;
};

/** Home's open jobs that no coming day lists: those without a date, and those whose date has passed. */
const JobReminderPanels = () => {
  const { data: unscheduledJobs } = useUnscheduledJobs();
  const { data: overdueJobs } = useOverdueJobs();
  return (
    <>
      <ReminderPanel title="To schedule" jobs={unscheduledJobs} />
      <ReminderPanel title="Not marked complete" jobs={overdueJobs} />
    </>
  );
};

export default JobReminderPanels;
