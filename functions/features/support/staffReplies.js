import { randomUUID } from 'node:crypto';
import { AccountReader } from '../../db/AccountReader.js';
import { runAccountTransaction } from '../../db/accountTransaction.js';
import { SERVER_ID_PREFIX } from '../../domain/collections.js';
import { UserError } from '../../domain/errors.js';
import { parseInput } from '../../domain/fields.js';
import { chatMessageSchema } from '../../domain/support.js';
import { findAccountIdByEmail } from '../accounts/manageAccount.js';
import { buildOutboxEntry } from '../messages/queueMessage.js';

const MAX_LISTED_COUNT = 200;

/** Returns the oldest unanswered messages of all senders. */
export const listUnansweredRequests = async ({ firestore }) => {
  const { docs } = await firestore
    .collection('supportRequests')
    .orderBy('sentAt')
    .limit(MAX_LISTED_COUNT)
    .get();
  return docs.map(snapshot => snapshot.data());
};

const loadSender = async (context, email) => {
  const accountId = await findAccountIdByEmail(context, email);
  const { docs } = await context.firestore
    .collection('supportRequests')
    .where('email', '==', email)
    .get();
  if (!accountId && docs.length === 0) {
    throw new UserError(
      `${email} has no account and no unanswered message`,
      'not-found',
    );
  }
  return { accountId, requestSnapshots: docs };
};

/** Returns the latest chat messages of `email` and its unanswered signed-out ones, oldest first. */
export const readThread = async (context, email) => {
  const { accountId, requestSnapshots } = await loadSender(context, email);
  const chatMessages = accountId
    ? await new AccountReader(context.firestore, accountId).queryRecords(
        'supportMessages',
        query => query.orderBy('createdAt', 'desc').limit(MAX_LISTED_COUNT),
      )
    : [];
  const signedOutRequests = requestSnapshots
    .map(snapshot => snapshot.data())
    .filter(request => !request.accountId);
  return [...chatMessages, ...signedOutRequests].sort(
    (first, second) => first.sentAt - second.sentAt,
  );
};

/** Emails `text` to `email`, adds it to that account's chat, and marks the sender as answered. */
export const sendReply = async (context, email, text) => {
  const { body } = parseInput(chatMessageSchema, { body: text });
  const { accountId, requestSnapshots } = await loadSender(context, email);
  const id = `${SERVER_ID_PREFIX}${randomUUID()}`;
  const now = context.getNow();
  if (accountId) {
    await runAccountTransaction(
      context,
      accountId,
      transaction =>
        transaction.createRecord('supportMessages', id, {
          fromSupport: true,
          body,
          sentAt: now,
        }),
      { allowInactive: true },
    );
  }

  const batch = context.firestore.batch();
  batch.create(
    context.firestore.collection('outbox').doc(id),
    buildOutboxEntry({
      to: email,
      replyTo: context.settings.supportEmail,
      dueAt: now,
      content: { subject: 'A reply from Curbcard support', paragraphs: [body] },
    }),
  );
  requestSnapshots.forEach(snapshot => batch.delete(snapshot.ref));
  await batch.commit();
};
