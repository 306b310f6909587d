import { Firestore, Query, Transaction } from 'firebase-admin/firestore';

// DocumentReference.get also goes through Firestore.getAll.
const READ_METHODS = [
  [Firestore.prototype, 'getAll'],
  [Query.prototype, 'get'],
  [Transaction.prototype, 'get'],
  [Transaction.prototype, 'getAll'],
].map(([prototype, name]) => ({ prototype, name, method: prototype[name] }));

/** Returns the billable document reads that this process makes during `task`. An empty query costs one. */
export const countReads = async task => {
  let readCount = 0;
  for (const { prototype, name, method } of READ_METHODS) {
    prototype[name] = async function (...args) {
      const result = await method.apply(this, args);
      readCount += Math.max(1, result.length ?? result.size ?? 1);
      return result;
    };
  }
  try {
    await task();
    return readCount;
  } finally {
    for (const { prototype, name, method } of READ_METHODS) {
      prototype[name] = method;
    }
  }
};
