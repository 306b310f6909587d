import { SYNCED_COLLECTION_NAMES } from '../../../functions/domain/collections';
import { readAllJson, removeKeys, writeJson } from '../../utils/jsonStorage';

const FORMAT_VERSION = 1;
const META_KEY = 'meta';
// Android reads a row through a 2 MB window, and one character can take three bytes.
const MAX_CHUNK_LENGTH = 128 * 1024;

const createCollectionState = () => ({
  cursor: null,
  recordsById: new Map(),
  chunkIndexById: new Map(),
  chunksByIndex: new Map(),
  lastChunkIndex: 0,
});

/** Drops the fields that only the server and the replay use. */
export const convertToLocalRecord = ({
  accountId,
  editedAt,
  deleted,
  matchKeys,
  ...record
}) => record;

/**
 * Returns the chunks that `documents` change, by index. A changed record moves to
 * the last chunk, so no chunk outgrows `MAX_CHUNK_LENGTH` by more than one record.
 */
const planChunks = (state, documents) => {
  const changedIds = new Set(documents.map(({ id }) => id));
  const affectedIndexes = new Set([
    state.lastChunkIndex,
    ...documents.map(
      ({ id }) => state.chunkIndexById.get(id) ?? state.lastChunkIndex,
    ),
  ]);
  const chunks = new Map();
  for (const index of affectedIndexes) {
    const records = state.chunksByIndex.get(index) ?? [];
    chunks.set(
      index,
      records.filter(({ id }) => !changedIds.has(id)),
    );
  }

  let lastIndex = state.lastChunkIndex;
  let length = JSON.stringify(chunks.get(lastIndex)).length;
  for (const document of documents.filter(({ deleted }) => !deleted)) {
    if (length >= MAX_CHUNK_LENGTH) {
      lastIndex += 1;
      length = 0;
      chunks.set(lastIndex, []);
    }
    const record = convertToLocalRecord(document);
    chunks.get(lastIndex).push(record);
    length += JSON.stringify(record).length;
  }
  return chunks;
};

const registerChunk = (state, index, records) => {
  state.chunksByIndex.set(index, records);
  state.lastChunkIndex = Math.max(state.lastChunkIndex, index);
  for (const record of records) {
    state.recordsById.set(record.id, record);
    state.chunkIndexById.set(record.id, index);
  }
};

/**
 * The device's copy of the server's records, in memory and in one AsyncStorage database.
 * Keys: `meta`, `cursor:<collection>` and `chunk:<collection>:<index>`.
 */
export class LocalCopy {
  #storage;
  #meta;
  #collections;

  constructor(storage) {
    this.#storage = storage;
    this.#resetMemory();
  }

  get epoch() {
    return this.#meta.epoch;
  }

  /** Whether every collection has been pulled at least once. */
  get isFilled() {
    return this.#meta.isFilled;
  }

  /** An unreadable copy loads as empty with no epoch, so the next pull refills it. */
  async load() {
    try {
      const entries = new Map(await readAllJson(this.#storage));
      if (entries.get(META_KEY)?.formatVersion === FORMAT_VERSION) {
        entries.forEach((value, key) => this.#loadEntry(key, value));
      }
    } catch (error) {
      console.warn('The local copy is unreadable and will be refilled', error);
      this.#resetMemory();
    }
  }

  getRecords(collection) {
    return this.#collections[collection].recordsById;
  }

  getCursor(collection) {
    return this.#collections[collection].cursor;
  }

  /** Stores pulled `documents`, tombstones included, and their `cursor` in one transaction. */
  async storePage(collection, documents, cursor) {
    const state = this.#collections[collection];
    const chunks = planChunks(state, documents);
    const chunkEntries = [...chunks].map(([index, records]) => [
      `chunk:${collection}:${index}`,
      records,
    ]);
    await writeJson(this.#storage, [
      ...chunkEntries,
      [`cursor:${collection}`, cursor],
    ]);

    state.cursor = cursor;
    for (const { id } of documents) {
      state.recordsById.delete(id);
      state.chunkIndexById.delete(id);
    }
    chunks.forEach((records, index) => registerChunk(state, index, records));
  }

  /** Removes the chunks whose records have all moved or been deleted. */
  async removeEmptyChunks(collection) {
    const { chunksByIndex } = this.#collections[collection];
    const indexes = [...chunksByIndex.keys()].filter(
      index => chunksByIndex.get(index).length === 0,
    );
    await removeKeys(
      this.#storage,
      indexes.map(index => `chunk:${collection}:${index}`),
    );
    indexes.forEach(index => chunksByIndex.delete(index));
  }

  async updateMeta(fields) {
    const meta = { ...this.#meta, ...fields };
    await writeJson(this.#storage, [[META_KEY, meta]]);
    this.#meta = meta;
  }

  async clear() {
    await this.#storage.clear();
    this.#resetMemory();
  }

  #loadEntry(key, value) {
    const [type, collection, index] = key.split(':');
    if (type === 'chunk') {
      registerChunk(this.#collections[collection], Number(index), value);
    } else if (type === 'cursor') {
      this.#collections[collection].cursor = value;
    } else {
      this.#meta = value;
    }
  }

  #resetMemory() {
    this.#meta = {
      formatVersion: FORMAT_VERSION,
      epoch: null,
      isFilled: false,
    };
    this.#collections = Object.fromEntries(
      SYNCED_COLLECTION_NAMES.map(name => [name, createCollectionState()]),
    );
  }
}
