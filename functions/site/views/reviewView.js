import { formatDate, getLocalDate } from '../../domain/dates.js';

const ANONYMOUS_NAME = 'A customer';

/** The allow-list of a visible review. */
export const buildReviewView = ({ account }, review) => {
  const date = getLocalDate(review.createdAt, account.timezone);
  return {
    rating: review.rating,
    text: review.text,
    name: review.displayName || ANONYMOUS_NAME,
    date,
    dateText: formatDate(date),
  };
};
