import { randomUUID } from 'node:crypto';
import {
  SYNCED_COLLECTIONS,
  addDerivedFields,
  buildRecord,
  buildTombstone,
} from '../domain/collections.js';
import { getLocalDate } from '../domain/dates.js';
import { INACTIVE_ACCOUNT_MESSAGE, UserError } from '../domain/errors.js';
import { AccountReader } from './AccountReader.js';

// All writes of an account contend for its sync head.
const MAX_ATTEMPTS = 10;

/**
 * Writes are buffered until the callback returns, so reads may follow writes.
 * A read by id sees the buffered writes; a query does not.
 */
class AccountTransaction extends AccountReader {
  #transaction;
  #recordsByPath = new Map();
  #writtenPaths = new Set();

  constructor(context, accountId, transaction) {
    super(context.firestore, accountId);
    this.#transaction = transaction;
    this.now = context.getNow();
    this.settings = context.settings;
    this.account = null;
  }

  /** The date of `now` in the account's time zone. */
  get today() {
    return getLocalDate(this.now, this.account.timezone);
  }

  readSnapshot(referenceOrQuery) {
    return this.#transaction.get(referenceOrQuery);
  }

  convertSnapshot(snapshot) {
    const record = super.convertSnapshot(snapshot);
    if (!this.#recordsByPath.has(snapshot.ref.path)) {
      this.#recordsByPath.set(snapshot.ref.path, record);
    }
    return record;
  }

  async findDocument(collection, id) {
    const path = `${collection}/${id}`;
    return this.#recordsByPath.has(path)
      ? this.#recordsByPath.get(path)
      : super.findDocument(collection, id);
  }

  /** Creates or replaces a record. A synced record gets its collection's defaults. */
  createRecord(collection, id, fields) {
    const record = SYNCED_COLLECTIONS[collection]
      ? buildRecord(collection, fields, this.now)
      : fields;
    return this.#stageWrite(collection, id, record);
  }

  /** Updates a record that this transaction has read or created. */
  updateRecord(collection, id, fields) {
    const record = { ...this.#getLoadedRecord(collection, id), ...fields };
    const definition = SYNCED_COLLECTIONS[collection];
    if (definition) {
      const editTimes = Object.keys(fields)
        .filter(field => field in (definition.ownerFields ?? {}))
        .map(field => [field, this.now]);
      record.editedAt = {
        ...record.editedAt,
        ...Object.fromEntries(editTimes),
      };
      record.updatedAt = this.now;
    }
    return this.#stageWrite(collection, id, record);
  }

  /** Deletes a record that this transaction has read. A synced record leaves a tombstone. */
  deleteRecord(collection, id, tombstoneFields = {}) {
    const record = this.#getLoadedRecord(collection, id);
    this.#stageWrite(
      collection,
      id,
      SYNCED_COLLECTIONS[collection]
        ? { ...buildTombstone(record, this.now), ...tombstoneFields }
        : null,
    );
  }

  async flushWrites() {
    const syncedCollections = [...this.#writtenPaths]
      .map(path => path.split('/')[0])
      .filter(collection => SYNCED_COLLECTIONS[collection]);
    const seq =
      syncedCollections.length > 0
        ? await this.#advanceHead(syncedCollections)
        : null;

    for (const path of this.#writtenPaths) {
      const reference = this.firestore.doc(path);
      const record = this.#recordsByPath.get(path);
      if (record) {
        const { id, ...data } = record;
        this.#transaction.set(
          reference,
          SYNCED_COLLECTIONS[reference.parent.id] ? { ...data, seq } : data,
        );
      } else {
        this.#transaction.delete(reference);
      }
    }
  }

  async #advanceHead(collections) {
    const reference = this.firestore
      .collection('syncHeads')
      .doc(this.accountId);
    const head = (await this.#transaction.get(reference)).data() ?? {
      seq: 0,
      epoch: randomUUID(),
      collectionSeqs: {},
      devices: {},
    };
    head.seq += 1;
    for (const collection of collections) {
      head.collectionSeqs[collection] = head.seq;
    }
    this.#transaction.set(reference, head);
    return head.seq;
  }

  #getLoadedRecord(collection, id) {
    const record = this.#recordsByPath.get(`${collection}/${id}`);
    if (!record) {
      throw new Error(`${collection}/${id} was not read in this transaction`);
    }
    return record;
  }

  #stageWrite(collection, id, fields) {
    const path = `${collection}/${id}`;
    const record = fields && {
      ...addDerivedFields(collection, fields),
      id,
      accountId: this.accountId,
    };
    this.#recordsByPath.set(path, record);
    this.#writtenPaths.add(path);
    return record;
  }
}

/**
 * The server's only way to write an account's records. Runs `callback(transaction)`,
 * raises the account's `seq` once and stamps it on every synced record written.
 * `callback` may run again on contention, so it must have no other side effects.
 *
 * `transaction` also exposes `account`, `accountId`, `now`, `today` and `settings`.
 * Throws `permission-denied` for an inactive or missing account unless `allowInactive` is set.
 */
export const runAccountTransaction = (
  context,
  accountId,
  callback,
  { allowInactive = false } = {},
) =>
  context.firestore.runTransaction(
    async firestoreTransaction => {
      const transaction = new AccountTransaction(
        context,
        accountId,
        firestoreTransaction,
      );
      transaction.account = await transaction.findRecord('accounts', accountId);
      if (!allowInactive) {
        assertActiveAccount(transaction.account);
      }
      const result = await callback(transaction);
      await transaction.flushWrites();
      return result;
    },
    { maxAttempts: MAX_ATTEMPTS },
  );

export const assertActiveAccount = account => {
  if (account?.status !== 'active') {
    throw new UserError(INACTIVE_ACCOUNT_MESSAGE, 'permission-denied');
  }
};
