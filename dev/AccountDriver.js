import { randomUUID } from 'node:crypto';
import { AccountReader } from '../functions/db/AccountReader.js';
import { runAccountTransaction } from '../functions/db/accountTransaction.js';
import { splitIntoBatches } from '../functions/domain/arrays.js';
import { buildMediaKey } from '../functions/domain/media.js';
import { createAccount } from '../functions/features/accounts/createAccount.js';
import { runCommand } from '../functions/features/commands/runCommand.js';
import { storeImage } from '../functions/features/media/imageStorage.js';
import { HOST } from './addresses.js';

const BATCH_SIZE = 500;

/** Reads and writes one account through the server's own code, for seeds, tests and benchmarks. */
class AccountDriver extends AccountReader {
  constructor(context, { accountId, slug, email, password, timezone }) {
    super(context.firestore, accountId);
    Object.assign(this, { context, slug, email, password, timezone });
  }

  /** Filters in memory, so that a test's query needs no entry in firestore.indexes.json. */
  async listRecordsBy(collection, field, value) {
    const records = await this.queryRecords(collection);
    return records.filter(record => record[field] === value);
  }

  runTransaction(callback) {
    return runAccountTransaction(this.context, this.accountId, callback, {
      allowInactive: true,
    });
  }

  /** Returns the created records. An omitted `id` is generated. */
  async createRecords(collection, fieldsList) {
    const records = [];
    for (const fieldsBatch of splitIntoBatches(fieldsList, BATCH_SIZE)) {
      const batch = await this.runTransaction(transaction =>
        fieldsBatch.map(({ id = randomUUID(), ...fields }) =>
          transaction.createRecord(collection, id, fields),
        ),
      );
      records.push(...batch);
    }
    return records;
  }

  async createRecord(collection, fields) {
    const [record] = await this.createRecords(collection, [fields]);
    return record;
  }

  updateRecord(collection, id, fields) {
    return this.runTransaction(async transaction => {
      await transaction.getRecord(collection, id);
      return transaction.updateRecord(collection, id, fields);
    });
  }

  updateAccount(fields) {
    return this.updateRecord('accounts', this.accountId, fields);
  }

  /** Stores `buffer` under a new media key and returns `{key, width, height}`. */
  async storeImage(purpose, buffer) {
    const key = buildMediaKey(this.accountId, purpose, randomUUID());
    return { key, ...(await storeImage(this.context, key, buffer)) };
  }

  runCommand(name, input = {}, requestId = randomUUID()) {
    return runCommand(
      this.context,
      { accountId: this.accountId, clientAddress: HOST },
      { name, input, requestId },
    );
  }
}

/** Creates an active account. Omitted `fields` get unique sample values. */
export const createAccountDriver = async (context, fields = {}) => {
  const suffix = randomUUID().slice(0, 8);
  const input = {
    email: `pro-${suffix}@example.com`,
    password: randomUUID(),
    businessName: `Sample Trades ${suffix}`,
    timezone: 'America/Denver',
    ...fields,
  };
  return new AccountDriver(context, {
    ...input,
    ...(await createAccount(context, input)),
  });
};
