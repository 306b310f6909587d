import { formatAverageRating } from '../../domain/reviews.js';
import { formatCount } from '../../domain/text.js';

const buildRatingView = ({ visibleCount, ratingSum, hiddenCount }) =>
  visibleCount > 0
    ? {
        average: formatAverageRating({ ratingSum, visibleCount }),
        countText: formatCount(visibleCount, 'review'),
        // The average must not imply that it covers every review (16 CFR 465.7).
        hiddenText:
          hiddenCount > 0
            ? `${formatCount(hiddenCount, 'review')} hidden by the business`
            : '',
      }
    : null;

/** Returns the counts, services and navigation that the content pages share. */
export const buildSummaryView = ({ business }, { posts, reviews }) => ({
  postCount: posts.postCount,
  services: posts.services.map(({ slug, name, postCount }) => ({
    slug,
    name,
    postCount,
    countText: formatCount(postCount, 'finished job'),
    url: `${business.url}/services/${slug}`,
  })),
  rating: buildRatingView(reviews),
  navigationLinks: [
    posts.postCount > 0 && { name: 'Our work', path: '/projects' },
    reviews.visibleCount > 0 && { name: 'Reviews', path: '/reviews' },
    business.isBookable && { name: 'Book', path: '/book' },
  ].filter(Boolean),
});
