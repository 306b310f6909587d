import pTimeout from 'p-timeout';
import { StorageFullError } from '../../utils/jsonStorage';
import { createOfflineError } from '../firebase/network';

// How long a server that was unreachable in the last cycle gets to answer again.
const RECONNECT_TIMEOUT_MS = 2000;

/**
 * Runs a server command. The sync before it sends the edits that the command depends
 * on and proves that the server is reachable; the sync after it pulls the result.
 */
export const runCommand = async ({ engine, remote }, request) => {
  const isSynced =
    engine.status.hasNetwork &&
    (await pTimeout(engine.synchronize(), {
      milliseconds: engine.status.isOffline ? RECONNECT_TIMEOUT_MS : Infinity,
      fallback: () => false,
    }));
  if (!isSynced) {
    throw engine.status.isStorageFull
      ? new StorageFullError()
      : createOfflineError();
  }
  const result = await remote.callCommand(request);
  await engine.synchronize();
  return result;
};
