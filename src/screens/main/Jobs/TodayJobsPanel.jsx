import { useNavigation } from '@react-navigation/native';
import Panel from '../../../components/Ui/Panel';
import Row from '../../../components/Ui/Row';
import { useToday } from '../../../hooks/useToday';
import { useTodayJobs } from '../../../services/api/jobsApi';
import { useIsFilled } from '../../../services/api/syncApi';
import JobRow from './JobRow';

const TodayJobsPanel = () => {
  const navigation = useNavigation();
  const today = useToday();
  const isFilled = useIsFilled();
  const { data: jobs } = useTodayJobs();
  const openCalendar = () =>
    navigation.navigate('Tabs', { screen: 'Calendar' });

  return (
    <Panel
      title="Today's jobs"
      link={{ label: 'Open calendar', onPress: openCalendar }}
    >
      {jobs.map(job => (
        <JobRow key={job.id} job={job} impliedDate={today} showsContact />
      ))}
      {jobs.length === 0 && (
        <Row subtitle={isFilled ? 'No jobs today.' : 'Still loading…'} />
      )}
    </Panel>
  );
};

export default TodayJobsPanel;
