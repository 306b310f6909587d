import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileText from 'lucide-react-native/icons/file-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { formatDate } from '../../../../functions/domain/dates';
import ActionBar from '../../../components/Ui/ActionBar';
import Banner from '../../../components/Ui/Banner';
import Screen from '../../../components/Ui/Screen';
import { useAccount } from '../../../context/AccountContext';
import { useToday } from '../../../hooks/useToday';
import { useSearchWarmUp } from '../../../services/api/searchApi';
import { useIsFilled } from '../../../services/api/syncApi';
import BookingRequestsPanel from '../Bookings/BookingRequestsPanel';
import BillingSummary from '../Invoices/BillingSummary';
import JobReminderPanels from '../Jobs/JobReminderPanels';
import ManualTextsPanel from '../Messages/ManualTextsPanel';
import TodayJobsPanel from '../Jobs/TodayJobsPanel';
import PageSetupPanel from '../WebPage/PageSetupPanel';
import CallBackPanel from './CallBackPanel';
import LeadFigures from './LeadFigures';
import SourcesPanel from './SourcesPanel';

// Each panel reads its own data, so a save re-renders only the panels that it affects.
const HomeScreen = ({ navigation }) => {
  const { businessName } = useAccount();
  const today = useToday();
  const isFilled = useIsFilled();
  useSearchWarmUp();
  const openContacts = filters => navigation.navigate('Contacts', { filters });

  return (
    <Screen
      title={businessName}
      subtitle={formatDate(today, 'cccc, LLLL d')}
      toolbar={
        <ActionBar
          actions={[
            {
              label: 'Add lead',
              icon: UserPlus,
              onPress: () => navigation.navigate('ContactForm'),
            },
            {
              label: 'New quote',
              icon: FileText,
              onPress: () => navigation.navigate('QuoteEditor', {}),
            },
            {
              label: 'New job',
              icon: CalendarPlus,
              onPress: () => navigation.navigate('JobForm', {}),
            },
          ]}
        />
      }
    >
      {!isFilled && (
        <Banner
          tone="blue"
          text="Still loading your account. Totals aren't complete yet."
        />
      )}
      <LeadFigures onOpenContacts={openContacts} />
      <BookingRequestsPanel />
      <ManualTextsPanel />
      <TodayJobsPanel />
      <CallBackPanel />
      <JobReminderPanels />
      <BillingSummary />
      <PageSetupPanel />
      <SourcesPanel onSelect={source => openContacts({ source })} />
    </Screen>
  );
};

export default HomeScreen;
