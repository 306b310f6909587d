import FullScreenState from '../components/Ui/FullScreenState';
import { AccountContext } from '../context/AccountContext';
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
      <UploadProvider>
        <RouteStack routes={SIGNED_IN_ROUTES} />
        <CallOutcomePrompt />
      </UploadProvider>
    </AccountContext>
  );
};

export default SignedInStack;
