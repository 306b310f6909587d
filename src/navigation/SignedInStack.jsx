import FullScreenState from '../components/Ui/FullScreenState';
import { AccountContext } from '../context/AccountContext';
import { TodayProvider } from '../context/TodayContext';
import { UploadProvider } from '../context/UploadContext';
import CallOutcomePrompt from '../screens/main/Contacts/CallOutcomePrompt';
import { useAccountRecord } from '../services/api/accountApi';
import { useRecordInvalidation } from '../services/api/recordQueries';
import { useSyncTriggers } from '../services/api/syncApi';
import RouteStack from './RouteStack';
import { SIGNED_IN_ROUTES } from './signedInRoutes';

const SignedInStack = () => {
  useSyncTriggers();
  useRecordInvalidation();
  const { account, error, retry } = useAccountRecord();

  if (!account) {
    return <FullScreenState error={error} onRetry={retry} />;
  }
  return (
    <AccountContext value={account}>
      <TodayProvider>
        <UploadProvider>
          <RouteStack routes={SIGNED_IN_ROUTES} />
          <CallOutcomePrompt />
        </UploadProvider>
      </TodayProvider>
    </AccountContext>
  );
};

export default SignedInStack;
