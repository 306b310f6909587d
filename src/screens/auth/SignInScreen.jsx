import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import * as yup from 'yup';
import { emailField } from '../../../functions/domain/fields';
import logo from '../../assets/logo.png';
import SubmitButton from '../../components/Form/SubmitButton';
import TextField from '../../components/Form/TextField';
import AppText from '../../components/Ui/AppText';
import Banner from '../../components/Ui/Banner';
import Button from '../../components/Ui/Button';
import IconButton from '../../components/Ui/IconButton';
import Screen from '../../components/Ui/Screen';
import { useSession } from '../../context/SessionContext';
import { useForm } from '../../hooks/useForm';
import { useSignIn } from '../../services/api/authApi';
import { colors } from '../../theme';

const schema = yup.object({
  email: emailField.required('Enter your email'),
  password: yup.string().required('Enter your password'),
});

const SignInScreen = ({ navigation }) => {
  const { notice } = useSession();
  const signIn = useSignIn();
  const passwordRef = useRef(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema,
    onSubmit: credentials => signIn.mutateAsync(credentials),
  });
  const { email } = form.values;

  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.brand}>
        <Image source={logo} style={styles.logo} aria-hidden />
        <AppText role="heading" aria-level={1} variant="heading">
          Curbcard
        </AppText>
        <AppText color={colors.secondaryText}>
          Your leads, jobs and web page in one place
        </AppText>
      </View>
      {notice && !form.status ? <Banner text={notice} /> : null}
      <TextField
        form={form}
        name="email"
        label="Email"
        kind="email"
        autoComplete="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <TextField
        ref={passwordRef}
        form={form}
        name="password"
        label="Password"
        kind="password"
        autoComplete="current-password"
        secureTextEntry={!isPasswordVisible}
        enterKeyHint="go"
        onSubmitEditing={() => !form.isSubmitting && form.submitForm()}
        accessory={
          <IconButton
            label={isPasswordVisible ? 'Hide characters' : 'Show characters'}
            icon={isPasswordVisible ? EyeOff : Eye}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {form.status ? <Banner tone="red" text={form.status} /> : null}
      <SubmitButton form={form} label="Sign in" style={styles.submit} />
      <View>
        <Button
          label="Forgot password?"
          variant="link"
          onPress={() => navigation.navigate('PasswordReset', { email })}
        />
        <Button
          label="Need an account? Contact us"
          variant="link"
          onPress={() => navigation.navigate('SupportContact', { email })}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 24,
    backgroundColor: colors.card,
  },
  brand: { alignItems: 'center', gap: 4, marginBottom: 16 },
  logo: { width: 80, height: 80, marginBottom: 12 },
  submit: { marginTop: 8 },
});

export default SignInScreen;
