// What the public pages read. Each query has a limit, so a view's cost does not grow with the account.
import {
  EMPTY_REVIEW_SUMMARY,
  getReviewRequestId,
} from '../../domain/reviews.js';

const MAX_QUALIFICATION_COUNT = 100;

export const POST_LIST = {
  collection: 'publishedPosts',
  orderField: 'publishedAt',
};

export const REVIEW_LIST = {
  collection: 'reviews',
  orderField: 'createdAt',
  filter: query => query.where('hidden', '==', false),
};

export const buildServicePostList = serviceSlug => ({
  ...POST_LIST,
  filter: query => query.where('serviceSlug', '==', serviceSlug),
});

export const readSummaries = async reader => {
  const [posts, reviews] = await Promise.all([
    reader.findRecord('postSummaries', reader.accountId),
    reader.findRecord('reviewSummaries', reader.accountId),
  ]);
  return {
    posts: posts ?? { postCount: 0, services: [] },
    reviews: reviews ?? EMPTY_REVIEW_SUMMARY,
  };
};

export const findPost = async (reader, slug) => {
  const [post] = await reader.queryRecords('publishedPosts', query =>
    query.where('slug', '==', slug).limit(1),
  );
  return post ?? null;
};

export const findJobReview = async (reader, jobId) => {
  const review = await reader.findRecord('reviews', getReviewRequestId(jobId));
  return review?.hidden ? null : review;
};

/** The result includes expired qualifications. */
export const readVerifiedQualifications = reader =>
  reader.queryRecords('qualifications', query =>
    query.where('status', '==', 'verified').limit(MAX_QUALIFICATION_COUNT),
  );
