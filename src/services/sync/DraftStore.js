import pLimit from 'p-limit';
import { readAllJson, writeJson } from '../../utils/jsonStorage';

const FORMAT_VERSION = 1;

/** Unsaved form values by key, readable synchronously and kept across restarts. */
export class DraftStore {
  #storage;
  #runExclusive = pLimit(1);
  #draftsByKey = new Map();

  constructor(storage) {
    this.#storage = storage;
  }

  async load() {
    for (const [key, { draft }] of await readAllJson(this.#storage)) {
      this.#draftsByKey.set(key, draft);
    }
  }

  getDraft(key) {
    return this.#draftsByKey.get(key) ?? null;
  }

  saveDraft(key, draft) {
    this.#draftsByKey.set(key, draft);
    return this.#persist(key, () =>
      writeJson(this.#storage, [
        [key, { formatVersion: FORMAT_VERSION, draft }],
      ]),
    );
  }

  async removeDraft(key) {
    if (this.#draftsByKey.delete(key)) {
      await this.#persist(key, () => this.#storage.removeItem(key));
    }
  }

  /** A storage failure is not fatal here: the draft stays in memory, and saving the form reports it. */
  #persist(key, write) {
    return this.#runExclusive(write).catch(error =>
      console.warn(`Draft ${key} was not persisted`, error),
    );
  }
}
