import { randomUUID } from 'node:crypto';

export const getSubmissions = context =>
  context.firestore.collection('webSubmissions');

/**
 * Saves a visitor's form and returns its id. The write is outside the account's
 * sequence, so it cannot fail on contention with the owner's edits.
 */
export const saveSubmission = async (context, fields) => {
  const id = randomUUID();
  const now = context.getNow();
  await getSubmissions(context)
    .doc(id)
    .set({ start: null, end: null, ...fields, createdAt: now, dueAt: now });
  return id;
};
