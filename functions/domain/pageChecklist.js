import { listTrades } from './trades.js';

/**
 * Returns the "Get found" steps as `{id, isDone}`, most useful first.
 * `posts`, `reviews` and `qualifications` are those that the page shows.
 */
export const listChecklistSteps = (page, { posts, reviews, qualifications }) =>
  Object.entries({
    headline: listTrades(page.trades).length > 0 && page.town,
    phone: page.phone,
    about: page.about,
    pictures: page.coverKey,
    publish: page.published,
    post: posts.length > 0,
    review: reviews.length > 0,
    qualification: qualifications.length > 0,
    google: page.googleReviewUrl,
  }).map(([id, value]) => ({ id, isDone: Boolean(value) }));
