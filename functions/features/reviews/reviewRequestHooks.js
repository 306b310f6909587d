import { shouldRequestReview } from '../../domain/reviews.js';

// A request that failed never reached the customer, so the next completion may send it.
const REQUEST_STATUS_BY_MESSAGE_STATUS = {
  sent: 'sent',
  cancelled: 'cancelled',
  failed: 'cancelled',
};

export const reviewRequestHooks = {
  async isDeliverable(transaction, { recordId }) {
    const request = await transaction.findRecord('reviewRequests', recordId);
    if (request?.status !== 'scheduled') {
      return false;
    }
    const job = await transaction.findRecord('jobs', request.jobId);
    return job !== null && shouldRequestReview(transaction.account, job);
  },

  async onStatusChange(transaction, { recordId, status, sentAt }) {
    const request = await transaction.findRecord('reviewRequests', recordId);
    const requestStatus = REQUEST_STATUS_BY_MESSAGE_STATUS[status];
    if (request?.status === 'scheduled' && requestStatus) {
      transaction.updateRecord('reviewRequests', recordId, {
        status: requestStatus,
        sentAt,
      });
    }
  },
};
