import * as yup from 'yup';
import { SERVER_ID_PREFIX } from './collections.js';
import { createTextField } from './fields.js';
import { MAX_LENGTH } from './limits.js';

export const RATINGS = [1, 2, 3, 4, 5];
export const MAX_DISPLAY_NAME_LENGTH = 60;

const RATING_MESSAGE = 'Choose from 1 to 5 stars';

export const EMPTY_REVIEW_SUMMARY = {
  visibleCount: 0,
  ratingSum: 0,
  hiddenCount: 0,
};

export const reviewSchema = yup.object({
  rating: yup
    .number()
    .typeError(RATING_MESSAGE)
    .oneOf(RATINGS, RATING_MESSAGE)
    .required(RATING_MESSAGE),
  text: createTextField(MAX_LENGTH.description),
  displayName: createTextField(MAX_DISPLAY_NAME_LENGTH).required(
    'Add the name to show with your review',
  ),
});

/** A job has one review request, and its review has the same id. */
export const getReviewRequestId = jobId => `${SERVER_ID_PREFIX}${jobId}`;

export const shouldRequestReview = (account, job) =>
  account.status === 'active' &&
  account.autoReviewRequest &&
  job.status === 'completed' &&
  job.sendReviewRequest;

/** Returns "4.8" for a `summary` with at least one visible review. */
export const formatAverageRating = ({ ratingSum, visibleCount }) =>
  (Math.round((ratingSum * 10) / visibleCount) / 10).toFixed(1);

/** Returns `summary` with `review` added, or removed when `delta` is -1. */
export const tallyReview = (summary, { rating, hidden }, delta = 1) =>
  hidden
    ? { ...summary, hiddenCount: summary.hiddenCount + delta }
    : {
        ...summary,
        visibleCount: summary.visibleCount + delta,
        ratingSum: summary.ratingSum + rating * delta,
      };
