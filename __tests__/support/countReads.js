import { Firestore, Query } from 'firebase-admin/firestore';

/** Returns the billable document reads that this process makes, outside transactions, during `task`. */
export const countReads = async task => {
  const { getAll } = Firestore.prototype;
  const { get } = Query.prototype;
  let readCount = 0;
  // DocumentReference.get also goes through getAll.
  Firestore.prototype.getAll = async function (...args) {
    const snapshots = await getAll.apply(this, args);
    readCount += snapshots.length;
    return snapshots;
  };
  Query.prototype.get = async function () {
    const snapshot = await get.call(this);
    readCount += Math.max(1, snapshot.size);
    return snapshot;
  };
  try {
    await task();
    return readCount;
  } finally {
    Firestore.prototype.getAll = getAll;
    Query.prototype.get = get;
  }
};
