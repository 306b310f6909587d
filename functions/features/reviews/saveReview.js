import { EMPTY_REVIEW_SUMMARY, tallyReview } from '../../domain/reviews.js';

/** Keeps the totals that the site reads instead of every review. */
const updateSummary = async (transaction, review, replacedReview = null) => {
  const { accountId, now } = transaction;
  const summary =
    (await transaction.findRecord('reviewSummaries', accountId)) ??
    EMPTY_REVIEW_SUMMARY;
  const remainder = replacedReview
    ? tallyReview(summary, replacedReview, -1)
    : summary;
  transaction.createRecord('reviewSummaries', accountId, {
    ...tallyReview(remainder, review),
    updatedAt: now,
  });
};

/** Saves the review of a request from `fields`, valid by `reviewSchema`. A second review is ignored. */
export const submitReview = async (transaction, requestId, fields) => {
  const request = await transaction.getRecord('reviewRequests', requestId);
  if (request.status === 'completed') {
    return;
  }
  transaction.updateRecord('reviewRequests', requestId, {
    status: 'completed',
  });
  const review = transaction.createRecord('reviews', requestId, {
    ...fields,
    requestId,
    jobId: request.jobId,
  });
  await updateSummary(transaction, review);
};

export const setReviewHidden = async (transaction, { reviewId, hidden }) => {
  const review = await transaction.getRecord('reviews', reviewId);
  if (review.hidden !== hidden) {
    await updateSummary(
      transaction,
      transaction.updateRecord('reviews', reviewId, { hidden }),
      review,
    );
  }
};
