import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import FormScreen from '../../../components/Form/FormScreen';
import TextField from '../../../components/Form/TextField';
import AppText from '../../../components/Ui/AppText';
import Card from '../../../components/Ui/Card';
import EmptyState from '../../../components/Ui/EmptyState';
import Screen from '../../../components/Ui/Screen';
import { useForm } from '../../../hooks/useForm';

const TITLE = 'Contact support';

/** `sendMessage` is a mutation. The form asks for an email when `initialValues` has one. */
const SupportContactForm = ({ introduction, sendMessage, ...formOptions }) => {
  const navigation = useNavigation();
  const form = useForm({
    ...formOptions,
    onSubmit: values => sendMessage.mutateAsync(values),
  });

  if (sendMessage.isSuccess) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={MailCheck}
          title="Message sent"
          message="We'll answer by email."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen form={form} title={TITLE} submitLabel="Send">
      <Card>
        <AppText>{introduction}</AppText>
        {'email' in form.values && (
          <TextField
            form={form}
            name="email"
            label="Email"
            kind="email"
            autoComplete="email"
            isRequired
          />
        )}
        <TextField form={form} name="subject" label="Subject" isRequired />
        <TextField
          form={form}
          name="body"
          label="Message"
          kind="multiline"
          isRequired
        />
      </Card>
    </FormScreen>
  );
};

export default SupportContactForm;
