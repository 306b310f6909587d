import FullScreenState from '../components/Ui/FullScreenState';
import { AccountContext } from '../context/AccountContext';
import { UploadProvider } from '../context/UploadContext';
import CallOutcomePrompt from '../screens/main/Contacts/CallOutcomePrompt';
import NeedsAttentionScreen from '../screens/main/Sync/NeedsAttentionScreen';
import { useAccountRecord } from '../services/api/accountApi';
import { useRecordInvalidation } from '../services/api/recordQueries';
import { useSyncTriggers } from '../services/api/syncApi';
import MainTabs from './MainTabs';
import billingRoutes from './routes/billingRoutes';
import bookingRoutes from './routes/bookingRoutes';
import contactRoutes from './routes/contactRoutes';
import jobRoutes from './routes/jobRoutes';
import qualificationRoutes from './routes/qualificationRoutes';
import reviewRoutes from './routes/reviewRoutes';
import supportRoutes from './routes/supportRoutes';
import transferRoutes from './routes/transferRoutes';
import webPageRoutes from './routes/webPageRoutes';
import RouteStack from './RouteStack';

const ROUTES = [
  { name: 'Tabs', component: MainTabs },
  { name: 'NeedsAttention', component: NeedsAttentionScreen },
  ...billingRoutes,
  ...bookingRoutes,
  ...contactRoutes,
  ...jobRoutes,
  ...qualificationRoutes,
  ...reviewRoutes,
  ...supportRoutes,
  ...transferRoutes,
  ...webPageRoutes,
];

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
        <RouteStack routes={ROUTES} />
        <CallOutcomePrompt />
      </UploadProvider>
    </AccountContext>
  );
};

export default SignedInStack;
