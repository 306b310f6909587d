import { SYNCED_COLLECTION_NAMES } from '../../../functions/domain/collections';

const PULL_PAGE_SIZE = 500;

/** Nothing may be stored after sign-out has cleared the copy. */
const assertNotAborted = signal => {
  if (signal.aborted) {
    throw new Error('The pull was aborted');
  }
};

/** A cursor holds the `position` of the last stored document and the last `pulledSeq` fully reached. */
const pullCollection = async (
  { remote, copy, records, signal },
  collection,
  targetSeq,
) => {
  let { position = null, pulledSeq = 0 } = copy.getCursor(collection) ?? {};
  while (pulledSeq < targetSeq) {
    const documents = await remote.fetchDocuments(collection, {
      field: 'seq',
      direction: 'asc',
      cursor: position,
      count: PULL_PAGE_SIZE,
    });
    assertNotAborted(signal);
    if (documents.length > 0) {
      const { seq, id } = documents[documents.length - 1];
      position = { seq, id };
    }
    if (documents.length < PULL_PAGE_SIZE) {
      pulledSeq = targetSeq;
    }
    await copy.storePage(collection, documents, { position, pulledSeq });
    records.refreshRecords(
      collection,
      documents.map(({ id }) => id),
    );
  }
  await copy.removeEmptyChunks(collection);
};

const resetCopy = async ({ copy, records }, epoch) => {
  const idsByCollection = SYNCED_COLLECTION_NAMES.map(name => [
    name,
    [...copy.getRecords(name).keys()],
  ]);
  await copy.clear();
  idsByCollection.forEach(([name, ids]) => records.refreshRecords(name, ids));
  await copy.updateMeta({ epoch });
};

/** Brings the local copy up to `head`, or past it. */
export const pullChanges = async (dependencies, head) => {
  const { copy, signal } = dependencies;
  assertNotAborted(signal);
  if (copy.epoch !== head.epoch) {
    await resetCopy(dependencies, head.epoch);
  }
  // allSettled keeps a failed pull from overlapping the next one.
  const results = await Promise.allSettled(
    SYNCED_COLLECTION_NAMES.map(name =>
      pullCollection(dependencies, name, head.collectionSeqs[name] ?? 0),
    ),
  );
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
  assertNotAborted(signal);
  if (!copy.isFilled) {
    await copy.updateMeta({ isFilled: true });
  }
};
