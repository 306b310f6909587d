import { planReplay } from '../../../functions/domain/sync/planReplay';

const MAX_BATCH_SIZE = 200;
const MAX_ATTEMPTS = 40;
// The rules see a stale `seq` before Firestore sees the conflict, so a lost race
// is reported exactly like an invalid edit.
const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];
const CONTENTION_CODES = ['aborted', 'failed-precondition', 'already-exists'];

const advanceHead = (head, { deviceId, lastEdit, writes }) => {
  const seq = head.seq + 1;
  return {
    ...head,
    seq,
    collectionSeqs: {
      ...head.collectionSeqs,
      ...Object.fromEntries(writes.map(({ collection }) => [collection, seq])),
    },
    devices: {
      ...head.devices,
      [deviceId]: { editNumber: lastEdit.number, editId: lastEdit.id },
    },
  };
};

/** Plans the next edits, first parking those whose record is gone so that the head never passes them. */
const planBatch = async ({ queue, getNow }, transaction, head, batchSize) => {
  for (;;) {
    const edits = queue.getUnappliedEdits(head).slice(0, batchSize);
    const { writes, orphanedEdits } = await planReplay({
      edits,
      readDocument: transaction.readDocument,
      deviceId: queue.deviceId,
      now: getNow(),
    });
    if (orphanedEdits.length === 0) {
      return { edits, writes };
    }
    await queue.park(orphanedEdits, 'missing');
  }
};

/** Returns the resulting `head`, or the `error` of the commit with the `head` and `edits` it was based on. */
const attemptBatch = async (dependencies, batchSize) => {
  const { remote, queue } = dependencies;
  let attempt = null;
  try {
    return await remote.runTransaction(async transaction => {
      const head = await transaction.readHead();
      await queue.verifyDeviceId(head);
      const { edits, writes } = await planBatch(
        dependencies,
        transaction,
        head,
        batchSize,
      );
      attempt = { head, edits };
      if (edits.length === 0) {
        return { head };
      }
      const nextHead = advanceHead(head, {
        deviceId: queue.deviceId,
        lastEdit: edits[edits.length - 1],
        writes,
      });
      transaction.writeBatch(nextHead, writes);
      return { head: nextHead };
    });
  } catch (error) {
    if (
      !attempt ||
      ![...REFUSAL_CODES, ...CONTENTION_CODES].includes(error.code)
    ) {
      throw error;
    }
    return { ...attempt, error };
  }
};

/**
 * Commits the next batch of queued edits and returns the sync head after it.
 * A batch that is refused while the head is unchanged is halved until the
 * invalid edit is alone, and that edit is parked.
 */
export const pushNextBatch = async dependencies => {
  const { remote, queue } = dependencies;
  let batchSize = MAX_BATCH_SIZE;
  for (let attemptCount = 1; ; attemptCount += 1) {
    const { head, edits, error } = await attemptBatch(dependencies, batchSize);
    if (!error) {
      return head;
    }
    const isInvalid =
      REFUSAL_CODES.includes(error.code) &&
      (await remote.readHead()).seq === head.seq;
    if (isInvalid && edits.length === 1) {
      await queue.park(edits, 'refused');
      return head;
    }
    if (attemptCount === MAX_ATTEMPTS) {
      throw error;
    }
    if (isInvalid) {
      batchSize = Math.ceil(edits.length / 2);
    }
  }
};
