import CreditCard from 'lucide-react-native/icons/credit-card';
import Unplug from 'lucide-react-native/icons/unplug';
import ConfirmButton from '../../../components/Modal/ConfirmButton';
import AppText from '../../../components/Ui/AppText';
import Banner from '../../../components/Ui/Banner';
import Button from '../../../components/Ui/Button';
import Card from '../../../components/Ui/Card';
import { useAccount } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import {
  useConnectPaymentAccount,
  useDisconnectPaymentAccount,
  usePaymentSetup,
} from '../../../services/api/paymentsApi';
import { showErrorToast } from '../../../utils/toast';

const ConnectedState = () => {
  const disconnect = useDisconnectPaymentAccount();
  return (
    <>
      <Banner
        tone="green"
        text="Connected. Customers can pay your invoices online."
      />
      <ConfirmButton
        isDestructive
        label="Disconnect"
        variant="outline"
        icon={Unplug}
        title="Turn off online payments?"
        message="Your invoices will no longer offer online pay. You can connect again at any time."
        confirmLabel="Turn off"
        onConfirm={disconnect.mutateAsync}
      />
    </>
  );
};

const DisconnectedState = () => {
  const { links } = useServices();
  const connect = useConnectPaymentAccount();
  const openOnboarding = async () => {
    const { url } = await connect.mutateAsync();
    await links.openUrl(url);
  };
  return (
    <>
      <AppText variant="secondary">
        Connect a payment account, and your invoices get a Pay button. Setup
        opens in your browser.
      </AppText>
      <Button
        label="Connect payment account"
        icon={CreditCard}
        isBusy={connect.isPending}
        onPress={() => openOnboarding().catch(showErrorToast)}
      />
    </>
  );
};

const PaymentAccountSection = () => {
  const { paymentsConnected } = useAccount();
  const { data: setup } = usePaymentSetup();
  const ConnectionState = paymentsConnected
    ? ConnectedState
    : DisconnectedState;
  return (
    <Card title="Online payments">
      {setup?.hasGateway === false ? (
        <AppText variant="secondary">
          Online payments aren't set up on this service. You can still record
          cash and checks.
        </AppText>
      ) : (
        <ConnectionState />
      )}
    </Card>
  );
};

export default PaymentAccountSection;
