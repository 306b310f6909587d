import { groupBy } from '../../../functions/domain/arrays';
import { buildRecord } from '../../../functions/domain/collections';
import { getChangedValues } from '../../../functions/domain/sync/changes';
import { Emitter } from '../../utils/Emitter';
import { FieldIndex } from './FieldIndex';
import { convertToLocalRecord } from './LocalCopy';

const applyPendingEdit = (record, edit) => {
  if (edit.type === 'delete') {
    return undefined;
  }
  if (edit.type === 'update') {
    return (
      record && {
        ...record,
        ...getChangedValues(edit),
        updatedAt: edit.time,
        pending: true,
      }
    );
  }
  const created =
    record ??
    convertToLocalRecord(buildRecord(edit.collection, edit.values, edit.time));
  return { ...created, id: edit.recordId, pending: true };
};

/**
 * What screens read: the local copy with the pending edits applied. A record
 * with a pending edit has `pending: true`. Records are immutable, so an unchanged
 * record keeps its identity. Emits the name of each collection that changes.
 */
export class RecordStore extends Emitter {
  #copy;
  #queue;
  #viewsByCollection = new Map();
  #indexesByName = new Map();

  constructor(copy, queue) {
    super();
    this.#copy = copy;
    this.#queue = queue;
    queue.subscribe(edits => {
      groupBy(edits, edit => edit.collection).forEach((group, collection) =>
        this.refreshRecords(
          collection,
          group.map(edit => edit.recordId),
        ),
      );
    });
  }

  getRecord(collection, id) {
    return this.#getView(collection).get(id) ?? null;
  }

  countRecords(collection) {
    return this.#getView(collection).size;
  }

  /** Returns a new array of all records, in no particular order. */
  listRecords(collection) {
    return Array.from(this.#getView(collection).values());
  }

  /** Returns a new array of the records whose `field` equals `value`, from an index. */
  listRecordsBy(collection, field, value) {
    const index = this.getIndex(
      `${collection}.${field}`,
      () => new FieldIndex(this, collection, field),
    );
    return index.listRecords(value);
  }

  /**
   * Returns the index called `name`, built by `createIndex()` on first use. The store then calls
   * its `applyChanges(collection, changes)`; each change is `{before, after}`, either undefined.
   */
  getIndex(name, createIndex) {
    if (!this.#indexesByName.has(name)) {
      this.#indexesByName.set(name, createIndex());
    }
    return this.#indexesByName.get(name);
  }

  /** Recomputes the records with `ids` after the copy or the queue has changed. */
  refreshRecords(collection, ids) {
    const view = this.#viewsByCollection.get(collection);
    if (view) {
      const changes = this.#updateView(view, collection, ids);
      this.#indexesByName.forEach(index =>
        index.applyChanges(collection, changes),
      );
    }
    this.emit(collection);
  }

  #getView(collection) {
    let view = this.#viewsByCollection.get(collection);
    if (!view) {
      view = new Map(this.#copy.getRecords(collection));
      this.#updateView(
        view,
        collection,
        this.#groupPendingEdits(collection).keys(),
      );
      this.#viewsByCollection.set(collection, view);
    }
    return view;
  }

  #updateView(view, collection, ids) {
    const editsById = this.#groupPendingEdits(collection);
    const copiedRecords = this.#copy.getRecords(collection);
    return Array.from(new Set(ids), id => {
      const before = view.get(id);
      const after = (editsById.get(id) ?? []).reduce(
        applyPendingEdit,
        copiedRecords.get(id),
      );
      if (after) {
        view.set(id, after);
      } else {
        view.delete(id);
      }
      return { before, after };
    }).filter(({ before, after }) => before !== after);
  }

  #groupPendingEdits(collection) {
    return groupBy(
      this.#queue
        .getPendingEdits()
        .filter(edit => edit.collection === collection),
      edit => edit.recordId,
    );
  }
}
