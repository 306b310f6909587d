// Fills an AccountDriver's public site in bulk, without a contact and a job for each post.
import { randomUUID } from 'node:crypto';
import { renderPicture } from '../../dev/seed/pictures/renderPicture.js';
import { openWeekdays } from '../../dev/seed/seedSchedule.js';
import { DAY_MS, getLocalDate } from '../../functions/domain/dates.js';
import {
  EMPTY_REVIEW_SUMMARY,
  getReviewRequestId,
  tallyReview,
} from '../../functions/domain/reviews.js';
import { buildSlug } from '../../functions/domain/text.js';
import { updatePostSummary } from '../../functions/features/broadcasts/postSummary.js';

const FIRST_INSTANT = Date.UTC(2020, 0, 1, 18);

export const PAGE_FIELDS = {
  phone: '(303) 555-0100',
  town: 'Golden',
  region: 'CO',
  trades: ['plumbing'],
  serviceArea: 'Golden, Arvada, Lakewood',
  about: 'One plumber, one van, and a price agreed before the work starts.',
};

export const publishPage = async (account, fields = {}) => {
  await account.updateRecord('businessPages', account.accountId, fields);
  await account.runCommand('publishPage');
};

/** Returns `{key, width, height}`. The default image is a sample picture. */
export const storeSiteImage = async (account, purpose, buffer) =>
  account.storeImage(purpose, buffer ?? (await renderPicture('sink')));

/** Publishes one post for each item of `fieldsList`, oldest first, and returns them. */
export const createPosts = (account, fieldsList) =>
  account.runTransaction(async transaction => {
    const posts = [];
    for (const [index, fields] of fieldsList.entries()) {
      const publishedAt = FIRST_INSTANT + index * DAY_MS;
      const { service = 'Water heaters', photos = [] } = fields;
      const post = transaction.createRecord('publishedPosts', randomUUID(), {
        slug: `sample-job-${index + 1}`,
        jobId: randomUUID(),
        title: `Sample job ${index + 1}`,
        body: 'The old tank had rusted through. Hot water was back by lunchtime.',
        service,
        serviceSlug: buildSlug(service),
        areaLabel: 'Arvada',
        approxLat: 39.8,
        approxLng: -105.09,
        photos,
        photoKeys: photos.map(({ key }) => key),
        completedOn: getLocalDate(publishedAt, account.timezone),
        publishedAt,
        updatedAt: publishedAt,
        ...fields,
      });
      await updatePostSummary(transaction, {
        removedPost: null,
        addedPost: post,
      });
      posts.push(post);
    }
    return posts;
  });

/** Creates all the reviews of `account`, oldest first, and returns them. */
export const createReviews = (account, fieldsList) =>
  account.runTransaction(transaction => {
    const reviews = fieldsList.map(
      ({ jobId = randomUUID(), ...fields }, index) =>
        transaction.createRecord('reviews', getReviewRequestId(jobId), {
          jobId,
          displayName: `Sample Reviewer ${index + 1}`,
          text: 'On time, tidy, and the price was the one we agreed.',
          createdAt: FIRST_INSTANT + index * DAY_MS,
          ...fields,
        }),
    );
    transaction.createRecord('reviewSummaries', account.accountId, {
      ...reviews.reduce(
        (summary, review) => tallyReview(summary, review),
        EMPTY_REVIEW_SUMMARY,
      ),
      updatedAt: transaction.now,
    });
    return reviews;
  });

/**
 * Publishes a site with every section, and `postCount` posts that each have a review.
 * `images` may hold the buffers of a `cover` and of an even number of `photos`.
 */
export const createFullSite = async (account, postCount, images = {}) => {
  const [logo, cover, ...photos] = await Promise.all([
    storeSiteImage(account, 'logo', await renderPicture('logo')),
    storeSiteImage(account, 'cover', images.cover),
    ...(images.photos ?? [null, null]).map(buffer =>
      storeSiteImage(account, 'photo', buffer),
    ),
  ]);
  await publishPage(account, {
    ...PAGE_FIELDS,
    logoKey: logo.key,
    coverKey: cover.key,
  });
  await openWeekdays(account, [1, 2, 3, 4, 5]);
  await account.createRecord('qualifications', {
    title: 'Sample master plumber license',
    status: 'verified',
  });
  const posts = await createPosts(
    account,
    Array.from({ length: postCount }, (value, postIndex) => ({
      photos: ['before', 'after'].map((kind, index) => ({
        kind,
        ...photos[(postIndex * 2 + index) % photos.length],
      })),
    })),
  );
  await createReviews(
    account,
    posts.map(({ jobId }) => ({ jobId })),
  );
};
