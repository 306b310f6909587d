/** Groups a collection's records by the value of one field. */
export class FieldIndex {
  #collection;
  #field;
  #recordsByValue = new Map();

  constructor(records, collection, field) {
    this.#collection = collection;
    this.#field = field;
    records.listRecords(collection).forEach(record => this.#addRecord(record));
  }

  listRecords(value) {
    return Array.from(this.#recordsByValue.get(value) ?? []);
  }

  applyChanges(collection, changes) {
    if (collection !== this.#collection) {
      return;
    }
    for (const { before, after } of changes) {
      if (before) {
        this.#recordsByValue.get(before[this.#field])?.delete(before);
      }
      if (after) {
        this.#addRecord(after);
      }
    }
  }

  #addRecord(record) {
    const value = record[this.#field];
    if (!this.#recordsByValue.has(value)) {
      this.#recordsByValue.set(value, new Set());
    }
    this.#recordsByValue.get(value).add(record);
  }
}
