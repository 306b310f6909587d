import {
  collection as getCollection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  startAfter,
  where,
} from 'firebase/firestore/lite';
import { callCommand } from './commands';
import { applyTimeout } from './network';
import { watchDocument } from './watchDocument';

const PAGE_TIMEOUT_MS = 60000;
const TRANSACTION_TIMEOUT_MS = 60000;

/** The server operations that the sync layer needs, for one account. */
export const createRemote = (firebase, accountId) => {
  const { firestore } = firebase;
  const headReference = doc(firestore, 'syncHeads', accountId);
  const readData = async snapshotPromise =>
    (await applyTimeout(snapshotPromise)).data() ?? null;

  const wrapTransaction = transaction => ({
    readHead: () => readData(transaction.get(headReference)),
    readDocument: (collection, id) =>
      readData(transaction.get(doc(firestore, collection, id))),
    writeBatch(head, writes) {
      transaction.set(headReference, head);
      for (const { collection, id, data } of writes) {
        transaction.set(doc(firestore, collection, id), {
          ...data,
          accountId,
          seq: head.seq,
        });
      }
    },
  });

  return {
    readHead: () => readData(getDoc(headReference)),

    watchHead: (onHead, onError) =>
      watchDocument(firebase, headReference.path, onHead, onError),

    async isAccountActive() {
      const account = await readData(
        getDoc(doc(firestore, 'accounts', accountId)),
      );
      return account?.status === 'active';
    },

    /** Returns `count` documents in order of `field`, then id, after the document `cursor`. */
    async fetchDocuments(collection, { field, direction, cursor, count }) {
      const pageQuery = query(
        getCollection(firestore, collection),
        where('accountId', '==', accountId),
        orderBy(field, direction),
        orderBy(documentId(), direction),
        ...(cursor ? [startAfter(cursor[field], cursor.id)] : []),
        limit(count),
      );
      const { docs } = await applyTimeout(getDocs(pageQuery), PAGE_TIMEOUT_MS);
      return docs.map(snapshot => ({ ...snapshot.data(), id: snapshot.id }));
    },

    /** Makes one attempt; the caller decides whether to retry. */
    runTransaction: callback =>
      applyTimeout(
        runTransaction(
          firestore,
          transaction => callback(wrapTransaction(transaction)),
          { maxAttempts: 1 },
        ),
        TRANSACTION_TIMEOUT_MS,
      ),

    callCommand: request => callCommand(firebase, request),
  };
};
