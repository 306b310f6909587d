import pLimit from 'p-limit';
import {
  SIGNED_OUT_MESSAGE,
  UserError,
} from '../../../functions/domain/errors';
import { createId } from '../../utils/createId';
import { Emitter } from '../../utils/Emitter';
import { readAllJson, removeKeys, writeJson } from '../../utils/jsonStorage';

const FORMAT_VERSION = 1;
const META_KEY = 'meta';

const getEditKey = edit => `edit:${edit.id}`;

/**
 * The edits that the server has not acknowledged, in one AsyncStorage database.
 * Memory changes only after storage has, and each change emits the affected edits.
 * An edit with a `parkedReason` is kept for the user but not replayed.
 */
export class EditQueue extends Emitter {
  #storage;
  #getNow;
  #runExclusive = pLimit(1);
  #meta = {
    formatVersion: FORMAT_VERSION,
    deviceId: createId(),
    lastNumber: 0,
    acknowledgedEditId: null,
  };
  #edits = [];
  #isClosed = false;

  constructor(storage, getNow) {
    super();
    this.#storage = storage;
    this.#getNow = getNow;
  }

  get deviceId() {
    return this.#meta.deviceId;
  }

  async load() {
    const entries = new Map(await readAllJson(this.#storage));
    this.#meta = entries.get(META_KEY) ?? this.#meta;
    if (this.#meta.formatVersion !== FORMAT_VERSION) {
      throw new UserError('Update Curbcard to open your unsent changes');
    }
    entries.delete(META_KEY);
    this.#replaceInMemory([], [...entries.values()]);
  }

  /** Refuses later writes, which would overwrite those of the account's next session. */
  close() {
    this.#isClosed = true;
  }

  getPendingEdits() {
    return this.#edits.filter(edit => !edit.parkedReason);
  }

  getParkedEdits() {
    return this.#edits.filter(edit => edit.parkedReason);
  }

  /** Returns the pending edits that `head` does not show as applied. */
  getUnappliedEdits(head) {
    const appliedNumber = this.#findLastAppliedEdit(head)?.number ?? 0;
    return this.getPendingEdits().filter(edit => edit.number > appliedNumber);
  }

  /** Stores all `changes` or none. */
  append(changes) {
    const time = this.#getNow();
    return this.#runExclusive(() =>
      this.#storeAtEnd(
        changes.map(change => ({ ...change, id: createId(), time })),
      ),
    );
  }

  park(edits, parkedReason) {
    return this.#runExclusive(() =>
      this.#store(edits.map(edit => ({ ...edit, parkedReason }))),
    );
  }

  /** Queues every parked edit again, in order, under new numbers. */
  retryParkedEdits() {
    return this.#runExclusive(() =>
      this.#storeAtEnd(
        this.getParkedEdits().map(({ parkedReason, ...edit }) => ({
          ...edit,
          mayBeApplied: true,
        })),
      ),
    );
  }

  discardParkedEdit(editId) {
    return this.#runExclusive(() =>
      this.#remove(this.getParkedEdits().filter(({ id }) => id === editId)),
    );
  }

  /**
   * Takes a new device id when `head` names an edit that this queue never held,
   * which means that the device or the server was restored from a backup.
   */
  verifyDeviceId(head) {
    return this.#runExclusive(async () => {
      const editId = head.devices[this.deviceId]?.editId;
      const isKnownEdit =
        editId === this.#meta.acknowledgedEditId ||
        this.#edits.some(({ id }) => id === editId);
      if (editId && !isKnownEdit) {
        await this.#store(
          this.#edits.map(edit => ({ ...edit, mayBeApplied: true })),
          { deviceId: createId(), acknowledgedEditId: null },
        );
      }
    });
  }

  /** Removes the edits that `head` shows as applied. */
  acknowledge(head) {
    return this.#runExclusive(async () => {
      const lastApplied = this.#findLastAppliedEdit(head);
      if (lastApplied) {
        await this.#store([], { acknowledgedEditId: lastApplied.id });
        await this.#remove(
          this.getPendingEdits().filter(
            edit => edit.number <= lastApplied.number,
          ),
        );
      }
    });
  }

  #findLastAppliedEdit(head) {
    const entry = head.devices[this.deviceId];
    return this.#edits.find(
      ({ id, number }) => id === entry?.editId && number === entry.editNumber,
    );
  }

  #storeAtEnd(edits) {
    const { lastNumber } = this.#meta;
    return this.#store(
      edits.map((edit, index) => ({ ...edit, number: lastNumber + index + 1 })),
      { lastNumber: lastNumber + edits.length },
    );
  }

  async #store(edits, metaFields = {}) {
    if (this.#isClosed) {
      throw new UserError(SIGNED_OUT_MESSAGE, 'unauthenticated');
    }
    const meta = { ...this.#meta, ...metaFields };
    await writeJson(this.#storage, [
      [META_KEY, meta],
      ...edits.map(edit => [getEditKey(edit), edit]),
    ]);
    this.#meta = meta;
    this.#replaceInMemory(edits, edits);
  }

  async #remove(edits) {
    await removeKeys(this.#storage, edits.map(getEditKey));
    this.#replaceInMemory(edits, []);
  }

  #replaceInMemory(oldEdits, newEdits) {
    const oldIds = new Set(oldEdits.map(({ id }) => id));
    this.#edits = this.#edits
      .filter(({ id }) => !oldIds.has(id))
      .concat(newEdits)
      .sort((first, second) => first.number - second.number);
    this.emit(oldEdits);
  }
}
