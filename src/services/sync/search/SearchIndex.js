import { HISTORY_COLLECTIONS } from '../../../../functions/domain/contacts/history';
import { foldText } from '../../../../functions/domain/text';
import { Emitter } from '../../../utils/Emitter';
import { SortedIndex } from '../SortedIndex';
import { buildSearchText } from './contactText';
import { rankContacts } from './rankContacts';

/** The collections whose changes can alter a result or its order. */
export const SEARCHED_COLLECTIONS = ['contacts', ...HISTORY_COLLECTIONS];

// One batch takes less than a frame on a slow phone.
const BATCH_SIZE = 100;

const acceptAll = () => true;

/** Every word of `nameText` follows a space. `text` covers only the name until the entry is indexed. */
const createEntry = contact => {
  const nameText = foldText(` ${contact.name}  ${contact.company}`);
  return {
    id: contact.id,
    contact,
    nameText,
    text: nameText,
    activityAt: null,
  };
};

/**
 * Holds one normalized string per contact and scans them. A change re-indexes only the contacts
 * that it touches. Large amounts are indexed in batches between frames; emits after each batch.
 */
class SearchIndex extends Emitter {
  #records;
  #entriesById = new Map();
  #changedIds = new Set();
  #unindexedEntries = [];
  #sortedIndexes;
  #entriesByOrder = {};
  #isBatchScheduled = false;

  constructor(records) {
    super();
    this.#records = records;
    const entrySource = {
      listRecords: () => Array.from(this.#entriesById.values()),
    };
    this.#sortedIndexes = {
      name: new SortedIndex(entrySource, 'entries', entry => entry.nameText),
      activity: new SortedIndex(
        entrySource,
        'entries',
        entry => -this.#getActivityAt(entry),
      ),
    };
    records.listRecords('contacts').forEach(contact => this.#addEntry(contact));
    this.#sortByName();
    this.#scheduleBatch();
  }

  /** False while some contacts can be found only by name. */
  get isComplete() {
    return (
      this.#unindexedEntries.length === 0 && this.#changedIds.size <= BATCH_SIZE
    );
  }

  /** Returns up to `limit` contacts that pass `filter` and have all `terms`. `order` is name or activity. */
  findContacts({ terms, limit, order = 'name', filter = acceptAll }) {
    this.#replaceChangedEntries();
    return rankContacts(this.#listEntries(order), { terms, filter, limit });
  }

  /** Only records the ids, because the store's other indexes may not have these changes yet. */
  applyChanges(collection, changes) {
    if (!SEARCHED_COLLECTIONS.includes(collection)) {
      return;
    }
    const idField = collection === 'contacts' ? 'id' : 'contactId';
    changes
      .flatMap(({ before, after }) => [before, after])
      .filter(Boolean)
      .forEach(record => this.#changedIds.add(record[idField]));
    this.#scheduleBatch();
  }

  #listEntries(order) {
    this.#entriesByOrder[order] ??= this.#sortedIndexes[order]
      .listEntriesAfter(null, Infinity, acceptAll)
      .map(({ record }) => record);
    return this.#entriesByOrder[order];
  }

  /** Sorts ahead of time, so that the next keystroke does not have to. */
  #sortByName() {
    this.#listEntries('name');
  }

  #addEntry(contact) {
    const entry = createEntry(contact);
    this.#entriesById.set(entry.id, entry);
    this.#unindexedEntries.push(entry);
    return entry;
  }

  #replaceChangedEntries() {
    if (this.#changedIds.size === 0) {
      return;
    }
    const changes = Array.from(this.#changedIds, id => {
      const before = this.#entriesById.get(id);
      const contact = this.#records.getRecord('contacts', id);
      this.#entriesById.delete(id);
      return { before, after: contact ? this.#addEntry(contact) : undefined };
    });
    this.#changedIds.clear();
    this.#entriesByOrder = {};
    Object.values(this.#sortedIndexes).forEach(index =>
      index.applyChanges('entries', changes),
    );
    this.#indexLatestEntries(Math.min(changes.length, BATCH_SIZE));
  }

  #indexLatestEntries(count) {
    const startIndex = Math.max(0, this.#unindexedEntries.length - count);
    for (const entry of this.#unindexedEntries.splice(startIndex)) {
      entry.text = buildSearchText(this.#records, entry.contact);
    }
  }

  #scheduleBatch() {
    if (!this.#isBatchScheduled) {
      this.#isBatchScheduled = true;
      setTimeout(() => this.#runBatch(), 0);
    }
  }

  #runBatch() {
    this.#isBatchScheduled = false;
    const hadBacklog = !this.isComplete;
    this.#replaceChangedEntries();
    this.#indexLatestEntries(BATCH_SIZE);
    if (!this.isComplete) {
      this.#scheduleBatch();
    } else if (hadBacklog) {
      this.#sortByName();
    }
    this.emit();
  }

  #getActivityAt(entry) {
    entry.activityAt ??= HISTORY_COLLECTIONS.flatMap(collection =>
      this.#records.listRecordsBy(collection, 'contactId', entry.id),
    ).reduce(
      (latest, { updatedAt }) => Math.max(latest, updatedAt),
      entry.contact.updatedAt,
    );
    return entry.activityAt;
  }
}

export const getSearchIndex = records =>
  records.getIndex('search', () => new SearchIndex(records));
