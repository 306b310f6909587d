import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { formatPhoneOrEmail } from '../../../../functions/domain/contacts/details';
import Avatar from '../../../components/Ui/Avatar';
import IconButton from '../../../components/Ui/IconButton';
import Row from '../../../components/Ui/Row';
import { useContactActions } from '../../../services/api/callsApi';
import { useContact } from '../../../services/api/contactsApi';
import CallButton from './CallButton';

/** A Panel row that opens the contact, with Message and Call beside it. */
const ContactRow = ({ contactId }) => {
  const navigation = useNavigation();
  const { data: contact } = useContact(contactId);
  const { textContact } = useContactActions();
  if (!contact) {
    return <Row subtitle="This contact isn't on this phone." />;
  }
  return (
    <Row
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      subtitle={formatPhoneOrEmail(contact)}
      onPress={() => navigation.navigate('ContactDetail', { contactId })}
      action={
        <>
          {contact.phone ? (
            <IconButton
              label={`Message ${contact.name}`}
              icon={MessageSquare}
              variant="tinted"
              onPress={() => textContact(contact)}
            />
          ) : null}
          <CallButton contact={contact} />
        </>
      }
    />
  );
};

export default ContactRow;
