import {
  EMPTY_REVIEW_SUMMARY,
  getReviewRequestId,
  tallyReview,
} from '../../../functions/domain/reviews';
import { useCommand } from './recordMutations';
import { useRecord, useRecordPages, useRecordQuery } from './recordQueries';

export const useReviewPages = () =>
  useRecordPages({ name: 'reviews', collection: 'reviews' });

/** `data` is `{visibleCount, ratingSum, hiddenCount}`. */
export const useReviewSummary = () =>
  useRecordQuery({
    name: 'reviewSummary',
    collections: ['reviews'],
    select: records =>
      records
        .listRecords('reviews')
        .reduce(
          (summary, review) => tallyReview(summary, review),
          EMPTY_REVIEW_SUMMARY,
        ),
  });

export const useJobReview = jobId =>
  useRecord('reviews', getReviewRequestId(jobId));

/** Takes `{reviewId, hidden}`. */
export const useSetReviewHidden = () => useCommand('setReviewHidden');
