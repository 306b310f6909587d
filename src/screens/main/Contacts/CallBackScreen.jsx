import PhoneCall from 'lucide-react-native/icons/phone-call';
import PagedList from '../../../components/Ui/PagedList';
import Screen from '../../../components/Ui/Screen';
import { useCallBacks } from '../../../services/api/contactsApi';
import { useIsFilled } from '../../../services/api/syncApi';
import CallBackRow from './CallBackRow';
import { useCallBackReason } from './useCallBackReason';

const CallBackScreen = () => {
  const { data: contacts } = useCallBacks();
  const isFilled = useIsFilled();
  const getReason = useCallBackReason();
  return (
    <Screen
      title="Call back"
      subtitle="Longest waiting first"
      isScrollable={false}
    >
      <PagedList
        list={{ rows: contacts, isLoading: !isFilled }}
        renderRow={contact => (
          <CallBackRow contact={contact} reason={getReason(contact)} isCard />
        )}
        empty={{
          icon: PhoneCall,
          title: 'Nobody is waiting',
          message: 'New leads and follow-ups that are due will show here.',
        }}
      />
    </Screen>
  );
};

export default CallBackScreen;
