import {
  SYNCED_COLLECTIONS,
  addDerivedFields,
  buildRecord,
  buildTombstone,
} from '../collections.js';
import { mergeFields } from './mergeFields.js';
import { replayMergedContactUpdate } from './replayMergedContact.js';
import { replayNoteEdit } from './replayNote.js';

class MissingRecordError extends Error {}

/** The server's records, with the writes planned so far applied. */
class ReplayBatch {
  #readDocument;
  #documentsByPath = new Map();
  writesByPath = new Map();

  constructor({ readDocument, deviceId, now }) {
    this.#readDocument = readDocument;
    this.deviceId = deviceId;
    this.now = now;
  }

  read(collection, id) {
    const path = `${collection}/${id}`;
    if (!this.#documentsByPath.has(path)) {
      this.#documentsByPath.set(path, this.#readDocument(collection, id));
    }
    return this.#documentsByPath.get(path);
  }

  markAbsent(collection, id) {
    this.#documentsByPath.set(`${collection}/${id}`, null);
  }

  write(collection, id, data) {
    const path = `${collection}/${id}`;
    this.#documentsByPath.set(path, data);
    this.writesByPath.set(path, {
      collection,
      id,
      data: addDerivedFields(collection, data),
    });
  }

  /** Returns the id of the live record, following `mergedInto`. */
  async resolveId(collection, id) {
    const document = id && (await this.read(collection, id));
    if (document?.mergedInto) {
      return this.resolveId(collection, document.mergedInto);
    }
    if (!document || document.deleted) {
      throw new MissingRecordError(`${collection}/${id} is missing or deleted`);
    }
    return id;
  }
}

/** Starts the reads of all `edits` together. A new record is read only if it may have been applied. */
const prefetchDocuments = (batch, edits) => {
  const reads = [];
  for (const { type, collection, recordId, values, mayBeApplied } of edits) {
    const { parent } = SYNCED_COLLECTIONS[collection];
    if (type === 'create' && !mayBeApplied) {
      batch.markAbsent(collection, recordId);
    }
    reads.push(batch.read(collection, recordId));
    if (type === 'create' && parent && values[parent.field]) {
      reads.push(batch.read(parent.collection, values[parent.field]));
    }
  }
  return Promise.all(reads);
};

/** Returns `record` pointing at its live parent. */
const resolveParent = async (batch, collection, record) => {
  const { parent } = SYNCED_COLLECTIONS[collection];
  if (!parent) {
    return record;
  }
  const parentId = await batch.resolveId(
    parent.collection,
    record[parent.field],
  );
  return { ...record, [parent.field]: parentId };
};

const replayCreate = async (batch, { collection, recordId, values, time }) => {
  if (await batch.read(collection, recordId)) {
    return;
  }
  const record = buildRecord(collection, values, time);
  batch.write(
    collection,
    recordId,
    await resolveParent(batch, collection, record),
  );
};

const replayUpdate = async (batch, edit) => {
  const { collection, recordId, fields } = edit;
  const liveId = await batch.resolveId(collection, recordId);
  if (liveId !== recordId) {
    await replayMergedContactUpdate(batch, edit, liveId);
    return;
  }
  const record = mergeFields(
    await batch.read(collection, recordId),
    edit,
    batch.now,
  );
  const { parent } = SYNCED_COLLECTIONS[collection];
  const hasNewParent = parent && parent.field in fields;
  batch.write(
    collection,
    recordId,
    hasNewParent ? await resolveParent(batch, collection, record) : record,
  );
};

const replayDelete = async (batch, { collection, recordId }) => {
  const record = await batch.read(collection, recordId);
  if (record && !record.deleted) {
    batch.write(collection, recordId, buildTombstone(record, batch.now));
  }
};

const replayEdit = (batch, edit) => {
  if (edit.type === 'create') {
    return replayCreate(batch, edit);
  }
  if (edit.collection === 'notes') {
    return replayNoteEdit(batch, edit);
  }
  return edit.type === 'update'
    ? replayUpdate(batch, edit)
    : replayDelete(batch, edit);
};

/**
 * Merges `edits`, in order, into the documents that `readDocument(collection, id)` returns.
 * Returns the `writes` to commit, and the `orphanedEdits` whose record or parent is gone.
 */
export const planReplay = async ({ edits, readDocument, deviceId, now }) => {
  const batch = new ReplayBatch({ readDocument, deviceId, now });
  await prefetchDocuments(batch, edits);

  const orphanedEdits = [];
  for (const edit of edits) {
    try {
      await replayEdit(batch, edit);
    } catch (error) {
      if (!(error instanceof MissingRecordError)) {
        throw error;
      }
      orphanedEdits.push(edit);
    }
  }
  return { writes: [...batch.writesByPath.values()], orphanedEdits };
};
