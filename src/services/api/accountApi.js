import { useSyncExternalStore } from 'react';
import { buildUpdateChange } from '../../../functions/domain/sync/changes';
import { useAccount } from '../../context/AccountContext';
import { useAccountData } from '../../context/SessionContext';
import { StorageFullError } from '../../utils/jsonStorage';
import { createOfflineError } from '../firebase/network';
import { useSaveChanges } from './recordMutations';
import { useSyncStatus } from './syncApi';

/** `account` is null until the first pull, and `error` says why. Screens use `useAccount` instead. */
export const useAccountRecord = () => {
  const { accountId, records, engine } = useAccountData();
  const account = useSyncExternalStore(records.subscribe, () =>
    records.getRecord('accounts', accountId),
  );
  const isOffline = useSyncStatus(status => !account && status.isOffline);
  const isStorageFull = useSyncStatus(
    status => !account && status.isStorageFull,
  );
  return {
    account,
    error:
      (isOffline && createOfflineError()) ||
      (isStorageFull && new StorageFullError()),
    retry: () => engine.synchronize(),
  };
};

/** Takes `{values, baseValues}`, as `useForm` gives them. */
export const useUpdateAccount = () => {
  const account = useAccount();
  return useSaveChanges(({ values, baseValues }) => [
    buildUpdateChange('accounts', { ...account, ...baseValues }, values),
  ]);
};
