import pRetry from 'p-retry';
import { UserError } from '../../../functions/domain/errors';
import { Emitter } from '../../utils/Emitter';
import { readAllJson, writeJson } from '../../utils/jsonStorage';
import { createOfflineError } from '../firebase/network';
import { assertMediaStore } from './MediaStore';

export const UPLOAD_FAILED_MESSAGE = 'Upload failed – retry';

const FORMAT_VERSION = 1;
const RETRY_COUNT = 3;
const DEFAULT_OPTIONS = { firstRetryDelayMs: 1000, maxCachedCount: 100 };

/**
 * Keeps one account's photos on the device and uploads them one at a time, oldest first.
 * An entry's status is waiting, failed or uploaded. Failed is not persisted, so a restart
 * tries again. The newest uploaded files stay, to be viewed offline. Emits on each change.
 */
export class UploadQueue extends Emitter {
  #options;
  #loading = null;
  #entriesByKey = new Map();
  #isOnline = false;
  #isRunning = false;

  /** `options` is `{storage, photoFiles, mediaStore}` and any of `DEFAULT_OPTIONS`. */
  constructor(options) {
    super();
    assertMediaStore(options.mediaStore);
    this.#options = { ...DEFAULT_OPTIONS, ...options };
  }

  /** The queue is paused until this is called with true. No retry is counted while offline. */
  async setOnline(isOnline) {
    this.#isOnline = isOnline;
    await this.retryFailed();
  }

  /** A key with no entry was uploaded earlier or from another device. */
  getStatus(key) {
    return this.#entriesByKey.get(key)?.status ?? 'uploaded';
  }

  countPhotos(status) {
    return this.#listKeys(status).length;
  }

  /** Resolves once the photo is stored on the device. */
  async addPhoto(key, base64) {
    await this.#load();
    const { photoFiles } = this.#options;
    const entry = { status: 'waiting', addedAt: Date.now() };
    try {
      await photoFiles.saveFile(key, base64);
      await this.#persistEntry(key, entry);
    } catch (error) {
      await photoFiles.removeFile(key);
      throw error;
    }
    this.#entriesByKey.set(key, entry);
    this.#resume();
  }

  /** Cancels the upload of `key` and removes its file from the device. */
  async discardPhoto(key) {
    await this.#load();
    this.#entriesByKey.delete(key);
    this.emit();
    await this.#options.storage.removeItem(key);
    await this.#options.photoFiles.removeFile(key);
  }

  /** Removes the files that are already uploaded. The others wait for the account's next sign-in. */
  async clearCache() {
    await this.#load();
    await this.#discardPhotos(this.#listKeys('uploaded'));
  }

  /** Returns the URI of the photo's file on the device, or null. */
  async findLocalUri(key) {
    await this.#load();
    return this.#entriesByKey.has(key)
      ? this.#options.photoFiles.getFileUri(key)
      : null;
  }

  async retryFailed() {
    await this.#load();
    for (const key of this.#listKeys('failed')) {
      this.#entriesByKey.get(key).status = 'waiting';
    }
    this.#resume();
  }

  /** Resolves once all `keys` are uploaded. Throws a UserError offline or when one fails. */
  async waitForUploads(keys) {
    await this.retryFailed();
    const hasStatus = status =>
      keys.some(key => this.getStatus(key) === status);
    while (!hasStatus('failed')) {
      if (!hasStatus('waiting')) {
        return;
      }
      if (!this.#isOnline) {
        throw createOfflineError();
      }
      await this.#waitForChange();
    }
    throw new UserError(UPLOAD_FAILED_MESSAGE, 'aborted');
  }

  #waitForChange() {
    return new Promise(resolve => {
      const unsubscribe = this.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  #load() {
    this.#loading ??= readAllJson(this.#options.storage).then(entries => {
      entries.sort(([, first], [, second]) => first.addedAt - second.addedAt);
      this.#entriesByKey = new Map(entries);
    });
    return this.#loading;
  }

  #persistEntry(key, entry) {
    return writeJson(this.#options.storage, [
      [key, { ...entry, formatVersion: FORMAT_VERSION }],
    ]);
  }

  #listKeys(status) {
    return Array.from(this.#entriesByKey.keys()).filter(
      key => this.getStatus(key) === status,
    );
  }

  async #resume() {
    this.emit();
    const [key] = this.#listKeys('waiting');
    if (this.#isRunning || !this.#isOnline || !key) {
      return;
    }
    this.#isRunning = true;
    const entry = this.#entriesByKey.get(key);
    const status = await this.#upload(key);
    if (status === 'uploaded' && this.#entriesByKey.has(key)) {
      await this.#recordUpload(key, { ...entry, status });
    }
    entry.status = status;
    this.#isRunning = false;
    this.#resume();
  }

  /** Returns the entry's next status. */
  async #upload(key) {
    const { photoFiles, mediaStore, firstRetryDelayMs } = this.#options;
    const isInterrupted = () => !this.#isOnline || !this.#entriesByKey.has(key);
    const attemptUpload = async () => {
      if (isInterrupted()) {
        return 'waiting';
      }
      await mediaStore.put({ base64: await photoFiles.readFile(key) }, key);
      return 'uploaded';
    };
    try {
      return await pRetry(attemptUpload, {
        retries: RETRY_COUNT,
        minTimeout: firstRetryDelayMs,
      });
    } catch {
      return isInterrupted() ? 'waiting' : 'failed';
    }
  }

  /** A storage failure is not fatal here: the next start repeats the upload, which is safe. */
  async #recordUpload(key, entry) {
    const expiredKeys = [...this.#listKeys('uploaded'), key].slice(
      0,
      -this.#options.maxCachedCount,
    );
    try {
      await this.#persistEntry(key, entry);
      await this.#discardPhotos(expiredKeys);
    } catch (error) {
      console.warn(`The upload of ${key} was not recorded`, error);
    }
  }

  #discardPhotos(keys) {
    return Promise.all(keys.map(key => this.discardPhoto(key)));
  }
}
