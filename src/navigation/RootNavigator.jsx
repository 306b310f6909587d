import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import FullScreenState from '../components/Ui/FullScreenState';
import { useSession } from '../context/SessionContext';
import { colors } from '../theme';
import SignedInStack from './SignedInStack';
import SignedOutStack from './SignedOutStack';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.page,
    border: colors.divider,
  },
};

const RootNavigator = () => {
  const { session, status, error } = useSession();
  if (status === 'loading' || status === 'failed') {
    return <FullScreenState error={error} onRetry={() => session.restore()} />;
  }
  return (
    <NavigationContainer
      key={status}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      {status === 'signedIn' ? <SignedInStack /> : <SignedOutStack />}
    </NavigationContainer>
  );
};

export default RootNavigator;
