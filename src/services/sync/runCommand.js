import pTimeout from 'p-timeout';
import { UserError } from '../../../functions/domain/errors';
import { StorageFullError } from '../../utils/jsonStorage';
import { createOfflineError } from '../firebase/network';

// How long a server that was unreachable in the last cycle gets to answer again.
const RECONNECT_TIMEOUT_MS = 2000;

const listInputEditIds = (queue, input) =>
  queue
    .getPendingEdits()
    .filter(({ recordId }) => Object.values(input).includes(recordId))
    .map(({ id }) => id);

/**
 * Runs a server command. The sync before it sends the edits that the command depends
 * on and proves that the server is reachable; the sync after it pulls the result.
 * It does not run when that sync parks an edit of a record that its input names.
 */
export const runCommand = async ({ engine, queue, remote }, request) => {
  const inputEditIds = listInputEditIds(queue, request.input);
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
  if (queue.getParkedEdits().some(({ id }) => inputEditIds.includes(id))) {
    throw new UserError(
      "Your latest change didn't sync, so this wasn't done. See Needs attention.",
    );
  }
  const result = await remote.callCommand(request);
  await engine.synchronize();
  return result;
};
