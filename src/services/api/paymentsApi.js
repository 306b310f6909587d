import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { createId } from '../../utils/createId';
import { callCommand } from '../firebase/commands';
import { queryKeys } from './queryKeys';
import { useCommand } from './recordMutations';
import { useRecordsBy } from './recordQueries';
import { useSyncStatus } from './syncApi';

export const useInvoicePayments = invoiceId =>
  useRecordsBy('payments', 'invoiceId', invoiceId);

export const useRecordPayment = () => useCommand('recordPayment');

/** Takes `{paymentId}`. */
export const useRemovePayment = () => useCommand('removePayment');

/** `data` is `{hasGateway}`, or undefined until the server has answered. */
export const usePaymentSetup = () => {
  const { firebase } = useServices();
  const isOffline = useSyncStatus(status => status.isOffline);
  return useQuery({
    queryKey: queryKeys.external('paymentSetup'),
    queryFn: () =>
      callCommand(firebase, { name: 'getPaymentSetup', requestId: createId() }),
    enabled: !isOffline,
  });
};

export const useConnectPaymentAccount = () =>
  useCommand('connectPaymentAccount');

export const useDisconnectPaymentAccount = () =>
  useCommand('disconnectPaymentAccount');
