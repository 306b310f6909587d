import { getDefaultChannel, getRecipient } from '../../domain/messages.js';
import { shouldRequestReview } from '../../domain/reviews.js';

// A request that failed never reached the customer, so the next completion may send it.
const REQUEST_STATUS_BY_MESSAGE_STATUS = {
  sent: 'sent',
  cancelled: 'cancelled',
  failed: 'cancelled',
};

export const reviewRequestHooks = {
  /** Reads the contact again, because the Pro may have corrected it during the delay. */
  async findRecipient(transaction, { recordId }) {
    const request = await transaction.findRecord('reviewRequests', recordId);
    if (request?.status !== 'scheduled') {
      return null;
    }
    const job = await transaction.findRecord('jobs', request.jobId);
    if (
      job?.contactId !== request.contactId ||
      !shouldRequestReview(transaction.account, job)
    ) {
      return null;
    }
    const contact = await transaction.findRecord('contacts', job.contactId);
    const channel = contact && getDefaultChannel(contact);
    return channel && { channel, to: getRecipient(contact, channel) };
  },

  async onStatusChange(transaction, { recordId, status, channel, sentAt }) {
    const request = await transaction.findRecord('reviewRequests', recordId);
    const requestStatus = REQUEST_STATUS_BY_MESSAGE_STATUS[status];
    if (request?.status === 'scheduled' && requestStatus) {
      transaction.updateRecord('reviewRequests', recordId, {
        status: requestStatus,
        channel,
        sentAt,
      });
    }
  },
};
