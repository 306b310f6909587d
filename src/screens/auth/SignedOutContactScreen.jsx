import { signedOutContactFormSchema } from '../../../functions/domain/support';
import { useSendSignedOutSupportMessage } from '../../services/api/supportApi';
import SupportContactForm from '../main/Support/SupportContactForm';

const SignedOutContactScreen = ({ route }) => {
  const sendMessage = useSendSignedOutSupportMessage();
  return (
    <SupportContactForm
      introduction="We set up new accounts and help when you can't sign in."
      sendMessage={sendMessage}
      schema={signedOutContactFormSchema}
      initialValues={{ email: route.params.email, subject: '', body: '' }}
    />
  );
};

export default SignedOutContactScreen;
