// Above this many changes, sorting again is cheaper than inserting one by one.
const MAX_INCREMENTAL_CHANGES = 100;

const compareEntries = (first, second) => {
  if (first.key !== second.key) {
    return first.key < second.key ? -1 : 1;
  }
  if (first.id !== second.id) {
    return first.id < second.id ? -1 : 1;
  }
  return 0;
};

/** Keeps a collection as `{key, id, record}` entries in ascending order of `getKey(record)`, then id. */
export class SortedIndex {
  #records;
  #collection;
  #getKey;
  #entries = null;

  constructor(records, collection, getKey) {
    this.#records = records;
    this.#collection = collection;
    this.#getKey = getKey;
  }

  /** Returns up to `count` entries after `cursor`, an earlier entry or null, whose record passes `filter`. */
  listEntriesAfter(cursor, count, filter) {
    this.#entries ??= this.#records
      .listRecords(this.#collection)
      .map(record => this.#createEntry(record))
      .sort(compareEntries);

    const entries = this.#entries;
    const matches = [];
    const startIndex = cursor ? this.#findIndexAfter(cursor) : 0;
    for (
      let index = startIndex;
      index < entries.length && matches.length < count;
      index += 1
    ) {
      if (filter(entries[index].record)) {
        matches.push(entries[index]);
      }
    }
    return matches;
  }

  applyChanges(collection, changes) {
    if (collection !== this.#collection || !this.#entries) {
      return;
    }
    if (changes.length > MAX_INCREMENTAL_CHANGES) {
      this.#entries = null;
      return;
    }
    for (const { before, after } of changes) {
      if (before) {
        this.#entries.splice(
          this.#findIndexAfter(this.#createEntry(before)) - 1,
          1,
        );
      }
      if (after) {
        const entry = this.#createEntry(after);
        this.#entries.splice(this.#findIndexAfter(entry), 0, entry);
      }
    }
  }

  #createEntry(record) {
    return { key: this.#getKey(record), id: record.id, record };
  }

  #findIndexAfter(entry) {
    let low = 0;
    let high = this.#entries.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (compareEntries(this.#entries[middle], entry) <= 0) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
