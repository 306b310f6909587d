import { formatDate, getLocalDate } from '../../domain/dates.js';
import { truncateText } from '../../domain/text.js';

const ANONYMOUS_NAME = 'A customer';
const MAX_EXCERPT_LENGTH = 280;

/** The allow-list of a visible review. */
export const buildReviewView = ({ account }, review) => {
  const date = getLocalDate(review.createdAt, account.timezone);
  return {
    rating: review.rating,
    text: review.text,
    excerpt: truncateText(review.text, MAX_EXCERPT_LENGTH),
    name: review.displayName || ANONYMOUS_NAME,
    date,
    dateText: formatDate(date),
  };
};
