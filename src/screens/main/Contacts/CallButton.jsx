import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import IconButton from '../../../components/Ui/IconButton';
import { useContactActions } from '../../../services/api/callsApi';

/** Calls `contact`, or emails a contact who has no phone. */
const CallButton = ({ contact }) => {
  const { callContact, emailContact } = useContactActions();
  const { name, phone } = contact;
  return (
    <IconButton
      label={phone ? `Call ${name}` : `Email ${name}`}
      icon={phone ? Phone : Mail}
      variant="tinted"
      onPress={() => (phone ? callContact(contact) : emailContact(contact))}
    />
  );
};

export default CallButton;
