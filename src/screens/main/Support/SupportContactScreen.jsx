import { contactFormSchema } from '../../../../functions/domain/support';
import { useAccount } from '../../../context/AccountContext';
import { useSendSupportMessage } from '../../../services/api/supportApi';
import SupportContactForm from './SupportContactForm';

const SupportContactScreen = () => {
  const { email } = useAccount();
  const sendMessage = useSendSupportMessage();
  return (
    <SupportContactForm
      introduction={`Our answer goes to ${email} and appears in Chat.`}
      sendMessage={sendMessage}
      draftKey="supportContact"
      schema={contactFormSchema}
      initialValues={{ subject: '', body: '' }}
    />
  );
};

export default SupportContactScreen;
