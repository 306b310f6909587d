import { dequal } from 'dequal';
import { Emitter } from '../../utils/Emitter';
import { StorageFullError } from '../../utils/jsonStorage';
import { pullChanges } from './pull';
import { pushNextBatch } from './push';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15000;

/**
 * Runs sync cycles, one at a time: after an edit, when the head moves, on reconnect,
 * and with backoff after a failure. Emits each new `status`.
 */
export class SyncEngine extends Emitter {
  #dependencies;
  #abortController = new AbortController();
  #onInactive = null;
  #isOnline = true;
  #lastError = null;
  #syncedHead = null;
  #runningCycle = Promise.resolve();
  #nextCycle = null;
  #stopWatchingHead = null;
  #retryTimer = null;
  #retryDelayMs = FIRST_RETRY_DELAY_MS;

  /** `dependencies` is `{remote, copy, queue, records, getNow}`. */
  constructor(dependencies) {
    super();
    this.#dependencies = {
      ...dependencies,
      signal: this.#abortController.signal,
    };
    this.#updateStatus();
    dependencies.queue.subscribe(() => this.#updateStatus());
  }

  /** Call once Auth has the account's user. `onInactive` runs if the account is deactivated. */
  start(onInactive) {
    this.#onInactive = onInactive;
    return this.synchronize();
  }

  /** Stops permanently. The queue is closed and its edits are kept. */
  stop() {
    this.#abortController.abort();
    this.#dependencies.queue.close();
    this.#disconnect();
  }

  setOnline(isOnline) {
    if (isOnline !== this.#isOnline) {
      this.#isOnline = isOnline;
      this.#lastError = null;
      this.#retryDelayMs = FIRST_RETRY_DELAY_MS;
      this.#disconnect();
      this.#updateStatus();
      this.synchronize();
    }
  }

  /** Runs a cycle that starts after this call. Resolves to whether it pushed and pulled everything. */
  synchronize() {
    if (!this.#nextCycle) {
      this.#nextCycle = this.#runningCycle.then(() => {
        this.#nextCycle = null;
        return this.#runCycle();
      });
      this.#runningCycle = this.#nextCycle;
    }
    return this.#nextCycle;
  }

  #canConnect() {
    return (
      Boolean(this.#onInactive) &&
      this.#isOnline &&
      !this.#dependencies.signal.aborted
    );
  }

  async #runCycle() {
    if (!this.#canConnect()) {
      return false;
    }
    clearTimeout(this.#retryTimer);
    try {
      await this.#pushAndPull();
      this.#lastError = null;
      this.#retryDelayMs = FIRST_RETRY_DELAY_MS;
      this.#watchHead();
    } catch (error) {
      this.#lastError = error;
      await this.#handleFailure(error);
    }
    this.#updateStatus();
    return !this.#lastError;
  }

  /** An edit leaves the queue only after the copy holds its result, so no screen flickers. */
  async #pushAndPull() {
    const { remote, queue } = this.#dependencies;
    const hasPendingEdits = () => queue.getPendingEdits().length > 0;
    do {
      const head = hasPendingEdits()
        ? await pushNextBatch(this.#dependencies)
        : await remote.readHead();
      await pullChanges(this.#dependencies, head);
      await queue.acknowledge(head);
      this.#syncedHead = head;
    } while (hasPendingEdits());
  }

  async #handleFailure(error) {
    if (
      error.code === 'permission-denied' &&
      (await this.#isAccountInactive())
    ) {
      this.#onInactive();
    } else {
      this.#scheduleRetry();
    }
  }

  /** A failed read proves nothing, so it counts as active and the cycle is retried. */
  #isAccountInactive() {
    return this.#dependencies.remote.isAccountActive().then(
      isActive => !isActive && this.#canConnect(),
      () => false,
    );
  }

  #watchHead() {
    if (this.#canConnect()) {
      this.#stopWatchingHead ??= this.#dependencies.remote.watchHead(
        head => {
          if (
            head.seq > this.#syncedHead.seq ||
            head.epoch !== this.#syncedHead.epoch
          ) {
            this.synchronize();
          }
        },
        () => this.#scheduleRetry(),
      );
    }
  }

  #scheduleRetry() {
    this.#disconnect();
    if (this.#canConnect()) {
      this.#retryTimer = setTimeout(
        () => this.synchronize(),
        this.#retryDelayMs,
      );
      this.#retryDelayMs = Math.min(this.#retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  #disconnect() {
    clearTimeout(this.#retryTimer);
    this.#stopWatchingHead?.();
    this.#stopWatchingHead = null;
  }

  #updateStatus() {
    const { copy, queue } = this.#dependencies;
    const isStorageFull = this.#lastError instanceof StorageFullError;
    const status = {
      hasNetwork: this.#isOnline,
      isOffline:
        !this.#isOnline || (this.#lastError !== null && !isStorageFull),
      isStorageFull,
      isFilled: copy.isFilled,
      pendingCount: queue.getPendingEdits().length,
      parkedCount: queue.getParkedEdits().length,
    };
    if (!dequal(status, this.status)) {
      this.status = status;
      this.emit(status);
    }
  }
}
