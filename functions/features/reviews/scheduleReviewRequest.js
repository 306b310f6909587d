import { HOUR_MS } from '../../domain/dates.js';
import { buildLinkUrl } from '../../domain/links.js';
import { getDefaultChannel } from '../../domain/messages.js';
import {
  getReviewRequestId,
  shouldRequestReview,
} from '../../domain/reviews.js';
import { createLink } from '../links/links.js';
import {
  cancelMessages,
  queueCustomerMessage,
} from '../messages/queueMessage.js';

const REQUEST_DELAY_MS = 2 * HOUR_MS;

const buildContent = (businessName, url) => ({
  subject: `How did ${businessName} do?`,
  paragraphs: [
    `Thank you for choosing ${businessName}. Would you take a minute to say how the job went?`,
    'Your review helps your neighbors choose who to call.',
  ],
  action: { label: 'Leave a review', url },
  smsText: `Thank you for choosing ${businessName}. How did we do? Leave a review:`,
});

/** A request that is being delivered, or waits as "Text this", may already have reached the customer. */
const isCertainlyUnsent = async (transaction, request) => {
  if (request.status !== 'scheduled') {
    return request.status === 'cancelled';
  }
  const messages = await transaction.listRecordsBy(
    'messages',
    'recordId',
    request.id,
  );
  const message = messages.find(({ status }) => status === 'queued');
  const entry = message && (await transaction.findRecord('outbox', message.id));
  return entry?.attemptCount === 0;
};

/** A job completion step. Completing the job again restarts the delay of an unsent request. */
export const scheduleReviewRequest = async (transaction, { job, contact }) => {
  const { account, now, settings } = transaction;
  const channel = getDefaultChannel(contact);
  if (!shouldRequestReview(account, job) || !channel) {
    return;
  }
  const requestId = getReviewRequestId(job.id);
  const request = await transaction.findRecord('reviewRequests', requestId);
  if (request) {
    if (!(await isCertainlyUnsent(transaction, request))) {
      return;
    }
    await cancelMessages(transaction, requestId);
  }

  transaction.createRecord('reviewRequests', requestId, {
    jobId: job.id,
    contactId: contact.id,
    channel,
  });
  const token = createLink(transaction, {
    kind: 'review',
    recordId: requestId,
    contactId: contact.id,
  });
  queueCustomerMessage(transaction, {
    id: `${requestId}_review_${job.completedAt}`,
    kind: 'reviewRequest',
    recordId: requestId,
    contact,
    channel,
    content: buildContent(
      account.businessName,
      buildLinkUrl(settings.siteUrl, 'review', token),
    ),
    // `completedAt` comes from the phone, whose clock may be ahead.
    dueAt: Math.min(job.completedAt, now) + REQUEST_DELAY_MS,
  });
};
