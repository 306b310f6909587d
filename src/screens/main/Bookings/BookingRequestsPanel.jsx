import { useNavigation } from '@react-navigation/native';
import Panel from '../../../components/Ui/Panel';
import { useBookingRequests } from '../../../services/api/bookingsApi';
import BookingRequestRow from './BookingRequestRow';

const MAX_ROW_COUNT = 3;

const BookingRequestsPanel = () => {
  const navigation = useNavigation();
  const { data: jobs } = useBookingRequests();
  if (jobs.length === 0) {
    return null;
  }
  const link = {
    label: `See all ${jobs.length} requests`,
    onPress: () => navigation.navigate('Tabs', { screen: 'Calendar' }),
  };
  return (
    <Panel
      title="Booking requests"
      link={jobs.length > MAX_ROW_COUNT ? link : undefined}
    >
      {jobs.slice(0, MAX_ROW_COUNT).map(job => (
        <BookingRequestRow key={job.id} job={job} />
      ))}
    </Panel>
  );
};

export default BookingRequestsPanel;
