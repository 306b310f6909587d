import { isValidTimezone } from '../domain/dates.js';
import { UserError } from '../domain/errors.js';
import { isValidId } from '../domain/fields.js';

const DETAIL_LIST_FIELDS = ['morePhones', 'moreEmails'];

/**
 * Reads the records of one account. The Admin SDK bypasses the security rules,
 * so server code follows every id through this class, which checks `accountId`.
 */
export class AccountReader {
  constructor(firestore, accountId) {
    this.firestore = firestore;
    this.accountId = accountId;
  }

  /** Returns the record or its tombstone, or null when it is missing or another account's. */
  async findDocument(collection, id) {
    if (!isValidId(id)) {
      return null;
    }
    const snapshot = await this.readSnapshot(
      this.firestore.collection(collection).doc(id),
    );
    return snapshot.get('accountId') === this.accountId
      ? this.convertSnapshot(snapshot)
      : null;
  }

  /** Returns the record, or null when it is missing, deleted or another account's. */
  async findRecord(collection, id) {
    const document = await this.findDocument(collection, id);
    return document && !document.deleted ? document : null;
  }

  /** Like `findRecord`, but throws a `not-found` UserError instead of returning null. */
  async getRecord(collection, id) {
    const record = await this.findRecord(collection, id);
    if (!record) {
      throw new UserError('This item no longer exists', 'not-found');
    }
    return record;
  }

  /**
   * Returns the account's records that match `refineQuery(query)`.
   * Tombstones are removed after any limit has applied.
   */
  async queryRecords(collection, refineQuery = query => query) {
    const { docs } = await this.readSnapshot(
      refineQuery(
        this.firestore
          .collection(collection)
          .where('accountId', '==', this.accountId),
      ),
    );
    return docs
      .map(snapshot => this.convertSnapshot(snapshot))
      .filter(record => !record.deleted);
  }

  /** Returns the account's records whose `field` equals `value`. */
  listRecordsBy(collection, field, value) {
    return this.queryRecords(collection, query =>
      query.where(field, '==', value),
    );
  }

  readSnapshot(referenceOrQuery) {
    return referenceOrQuery.get();
  }

  convertSnapshot(snapshot) {
    const record = { ...snapshot.data(), id: snapshot.id };
    // The rules can check only the form of a time zone's name.
    if (record.timezone && !isValidTimezone(record.timezone)) {
      record.timezone = 'UTC';
    }
    // The rules cannot check list items, and every write of a contact parses these.
    for (const field of DETAIL_LIST_FIELDS.filter(name => name in record)) {
      record[field] = record[field].filter(
        item => typeof item?.value === 'string',
      );
    }
    return record;
  }
}
