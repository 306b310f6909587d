import { isEmptyChange } from '../../../functions/domain/sync/changes';
import { DraftStore } from './DraftStore';
import { EditQueue } from './EditQueue';
import { LocalCopy } from './LocalCopy';
import { RecordStore } from './RecordStore';
import { SyncEngine } from './SyncEngine';

/** Loads everything that this device stores for one account. Needs no network. */
export const openAccountData = async ({
  accountId,
  remote,
  createStorage,
  getNow = Date.now,
}) => {
  const copy = new LocalCopy(createStorage(`copy-${accountId}`));
  const queue = new EditQueue(createStorage(`edits-${accountId}`), getNow);
  const drafts = new DraftStore(createStorage(`drafts-${accountId}`));
  await Promise.all([copy.load(), queue.load(), drafts.load()]);

  const records = new RecordStore(copy, queue);
  const engine = new SyncEngine({ remote, copy, queue, records, getNow });

  /** Resolves once `changes` are stored on the device; they reach the server later. */
  const saveChanges = async changes => {
    await queue.append(changes.filter(change => !isEmptyChange(change)));
    engine.synchronize();
  };

  return {
    accountId,
    remote,
    copy,
    queue,
    drafts,
    records,
    engine,
    saveChanges,
  };
};
