import { createContext, useContext, useEffect, useMemo } from 'react';
import { UploadQueue } from '../services/media/UploadQueue';
import { subscribeToForeground } from '../utils/subscribeToForeground';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

const UploadContext = createContext(null);

/** Runs the signed-in account's upload queue. */
export const UploadProvider = ({ children }) => {
  const { connectivity, createStorage, mediaStore, photoFiles } = useServices();
  const { session, accountData } = useSession();
  const { accountId } = accountData;
  const queue = useMemo(
    () =>
      new UploadQueue({
        storage: createStorage(`uploads-${accountId}`),
        photoFiles,
        mediaStore,
      }),
    [accountId, createStorage, mediaStore, photoFiles],
  );

  useEffect(() => {
    const unsubscribeFromConnectivity = connectivity.subscribe(isOnline =>
      queue.setOnline(isOnline),
    );
    const unsubscribeFromForeground = subscribeToForeground(() =>
      queue.retryFailed(),
    );
    return () => {
      unsubscribeFromConnectivity();
      unsubscribeFromForeground();
      queue.setOnline(false);
      if (session.state.status === 'signedOut') {
        queue.clearCache();
      }
    };
  }, [connectivity, queue, session]);

  return <UploadContext value={queue}>{children}</UploadContext>;
};

export const useUploadQueue = () => useContext(UploadContext);
