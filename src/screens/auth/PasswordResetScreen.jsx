import MailCheck from 'lucide-react-native/icons/mail-check';
import * as yup from 'yup';
import { emailField } from '../../../functions/domain/fields';
import FormScreen from '../../components/Form/FormScreen';
import TextField from '../../components/Form/TextField';
import AppText from '../../components/Ui/AppText';
import Card from '../../components/Ui/Card';
import EmptyState from '../../components/Ui/EmptyState';
import Screen from '../../components/Ui/Screen';
import { useForm } from '../../hooks/useForm';
import { useSendPasswordReset } from '../../services/api/authApi';

const TITLE = 'Forgot password';

const schema = yup.object({ email: emailField.required('Enter your email') });

const PasswordResetScreen = ({ navigation, route }) => {
  const passwordReset = useSendPasswordReset();
  const form = useForm({
    initialValues: { email: route.params.email },
    schema,
    onSubmit: values => passwordReset.mutateAsync(values),
  });

  if (passwordReset.isSuccess) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={MailCheck}
          title="Check your email"
          message={`If ${passwordReset.variables.email} has an account, a link to choose a new password is on its way.`}
          action={{ label: 'Return to sign-in', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen form={form} title={TITLE} submitLabel="Send link">
      <Card>
        <AppText>We'll email you a link to choose a new password.</AppText>
        <TextField
          form={form}
          name="email"
          label="Email"
          kind="email"
          autoComplete="email"
          isRequired
        />
      </Card>
    </FormScreen>
  );
};

export default PasswordResetScreen;
