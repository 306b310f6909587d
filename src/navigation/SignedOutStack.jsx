import PasswordResetScreen from '../screens/auth/PasswordResetScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignedOutContactScreen from '../screens/auth/SignedOutContactScreen';
import RouteStack from './RouteStack';

const ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'PasswordReset', component: PasswordResetScreen },
  { name: 'SupportContact', component: SignedOutContactScreen },
];

const SignedOutStack = () => <RouteStack routes={ROUTES} />;

export default SignedOutStack;
