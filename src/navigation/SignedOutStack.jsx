import PasswordResetScreen from '../screens/auth/PasswordResetScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SupportContactScreen from '../screens/main/Support/SupportContactScreen';
import RouteStack from './RouteStack';

const ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'PasswordReset', component: PasswordResetScreen },
  { name: 'SupportContact', component: SupportContactScreen },
];

const SignedOutStack = () => <RouteStack routes={ROUTES} />;

export default SignedOutStack;
