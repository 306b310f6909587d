// A message's `content` is `{subject, paragraphs, action?: {label, url}, smsText?}`.
// An SMS is `smsText` followed by `action.url`.
import { UserError } from '../../domain/errors.js';
import { getRecipient } from '../../domain/messages.js';

const PRODUCT_NAME = 'Curbcard';

/** Returns an outbox document, without `accountId`. Only a non-null `kind` has a `messages` record. */
export const buildOutboxEntry = fields => ({
  kind: null,
  contactId: null,
  channel: 'email',
  replyTo: '',
  senderName: PRODUCT_NAME,
  attemptCount: 0,
  sentAt: null,
  ...fields,
});

/** Queues an email to the account holder. `id` must be derived from its cause. */
export const queueOwnerEmail = (transaction, { id, content, replyTo = '' }) => {
  transaction.createRecord(
    'outbox',
    id,
    buildOutboxEntry({
      to: transaction.account.email,
      replyTo,
      content,
      dueAt: transaction.now,
    }),
  );
};

/**
 * Queues a message to `contact` and returns its `messages` record, which shows the
 * delivery state in the app. `id` must start with `srv_` and be derived from its cause.
 */
export const queueCustomerMessage = (
  transaction,
  { id, kind, recordId, contact, channel, content, dueAt = transaction.now },
) => {
  const to = getRecipient(contact, channel);
  if (!to) {
    throw new UserError(
      `Add ${channel === 'sms' ? 'a phone' : 'an email'} for ${contact.name} first`,
    );
  }
  const { account } = transaction;
  const fields = { kind, contactId: contact.id, channel, to, dueAt };
  transaction.createRecord(
    'outbox',
    id,
    buildOutboxEntry({
      ...fields,
      content,
      replyTo: account.email,
      senderName: account.businessName,
    }),
  );
  return transaction.createRecord('messages', id, { ...fields, recordId });
};

const UNSENT_STATUSES = ['queued', 'retrying', 'manual'];

/** Cancels the unsent customer messages about the record with `recordId`. */
export const cancelMessages = async (transaction, recordId) => {
  const messages = await transaction.listRecordsBy(
    'messages',
    'recordId',
    recordId,
  );
  for (const { id, status } of messages) {
    if (UNSENT_STATUSES.includes(status)) {
      transaction.updateRecord('messages', id, {
        status: 'cancelled',
        manualText: '',
      });
      if (await transaction.findRecord('outbox', id)) {
        transaction.deleteRecord('outbox', id);
      }
    }
  }
};
