import { useNavigation } from '@react-navigation/native';
import Panel from '../../../components/Ui/Panel';
import Row from '../../../components/Ui/Row';
import { useCallBacks } from '../../../services/api/contactsApi';
import { useIsFilled } from '../../../services/api/syncApi';
import CallBackRow from '../Contacts/CallBackRow';
import { useCallBackReason } from '../Contacts/useCallBackReason';

const MAX_ROW_COUNT = 5;

const CallBackPanel = () => {
  const { data: contacts } = useCallBacks();
  const isFilled = useIsFilled();
  const navigation = useNavigation();
  const getReason = useCallBackReason();
  return (
    <Panel
      title="Call back"
      link={{
        label: 'Open the list',
        onPress: () => navigation.navigate('CallBack'),
      }}
    >
      {contacts.slice(0, MAX_ROW_COUNT).map(contact => (
        <CallBackRow
          key={contact.id}
          contact={contact}
          reason={getReason(contact)}
        />
      ))}
      {contacts.length === 0 && (
        <Row
          subtitle={
            isFilled ? 'Nobody is waiting to hear from you.' : 'Still loading…'
          }
        />
      )}
    </Panel>
  );
};

export default CallBackPanel;
