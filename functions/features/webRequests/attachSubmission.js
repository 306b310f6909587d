import { runAccountTransaction } from '../../db/accountTransaction.js';
import { SERVER_ID_PREFIX } from '../../domain/collections.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/dates.js';
import { isSameRequest } from '../../domain/webRequests.js';
import { createBookingJob } from '../bookings/createBookingJob.js';
import { queueOwnerEmail } from '../messages/queueMessage.js';
import { buildOwnerEmail } from './ownerEmail.js';
import { getSubmissions } from './submissions.js';
import { findVisitorContact, saveVisitorContact } from './visitorContact.js';

const DUPLICATE_WINDOW_MS = HOUR_MS;
const DUPLICATE_CANDIDATE_LIMIT = 30;
const SWEEP_BATCH_SIZE = 50;
const RETRY_DELAY_MS = 5 * MINUTE_MS;

const isDuplicate = async (transaction, submission, contact) => {
  const recentRequests = await transaction.queryRecords('webRequests', query =>
    query
      .where('contactId', '==', contact.id)
      .where('createdAt', '>', submission.createdAt - DUPLICATE_WINDOW_MS)
      .orderBy('createdAt', 'desc')
      .limit(DUPLICATE_CANDIDATE_LIMIT),
  );
  return recentRequests.some(request => isSameRequest(request, submission));
};

const createWebRequest = async (transaction, submission, knownContact) => {
  const { id, dueAt, ...fields } = submission;
  const webRequestId = `${SERVER_ID_PREFIX}${id}`;
  const contact = saveVisitorContact(transaction, submission, knownContact);
  const job =
    submission.kind === 'booking'
      ? await createBookingJob(transaction, {
          submission,
          contact,
          webRequestId,
        })
      : null;
  transaction.createRecord('webRequests', webRequestId, {
    ...fields,
    contactId: contact.id,
    jobId: job?.id ?? null,
  });
  queueOwnerEmail(transaction, {
    id: `${webRequestId}_owner`,
    replyTo: submission.email,
    content: buildOwnerEmail(transaction, submission, knownContact),
  });
};

/**
 * Turns a saved submission into a web request on a new or known contact, and emails the Pro.
 * The submission is deleted in the same transaction, so a second call does nothing.
 */
export const attachSubmission = async (context, submissionId) => {
  const snapshot = await getSubmissions(context).doc(submissionId).get();
  if (!snapshot.exists) {
    return;
  }
  await runAccountTransaction(
    context,
    snapshot.get('accountId'),
    async transaction => {
      const submission = await transaction.findRecord(
        'webSubmissions',
        submissionId,
      );
      if (!submission) {
        return;
      }
      transaction.deleteRecord('webSubmissions', submissionId);
      const contact = await findVisitorContact(transaction, submission);
      if (!contact || !(await isDuplicate(transaction, submission, contact))) {
        await createWebRequest(transaction, submission, contact);
      }
    },
    // The account was active when the visitor was told that the form had been sent.
    { allowInactive: true },
  );
};

/** Attaches what the trigger has not. A failure is postponed, so that it blocks no other. */
export const attachDueSubmissions = async context => {
  const { docs } = await getSubmissions(context)
    .where('dueAt', '<=', context.getNow())
    .orderBy('dueAt')
    .limit(SWEEP_BATCH_SIZE)
    .get();
  const errors = [];
  for (const { id, ref } of docs) {
    try {
      await attachSubmission(context, id);
    } catch (error) {
      errors.push(error);
      await ref
        .update({ dueAt: context.getNow() + RETRY_DELAY_MS })
        .catch(updateError => errors.push(updateError));
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, 'Attaching web submissions failed');
  }
};
