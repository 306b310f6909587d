import {
  HOUR_MS,
  addDays,
  getLocalDate,
} from '../../functions/domain/dates.js';
import { getReviewRequestId } from '../../functions/domain/reviews.js';
import { submitReview } from '../../functions/features/reviews/saveReview.js';
import { renderPicture } from './pictures/renderPicture.js';

const REVIEWS_BY_SERVICE = {
  'Water heaters': {
    rating: 5,
    displayName: 'Avery S.',
    text: 'Called at seven with water on the floor and had a hot shower by one. The price was exactly what the quote said.',
  },
  'Faucets and sinks': {
    rating: 5,
    displayName: 'Blake E.',
    text: 'On time, tidy, and happy to explain the options. The new sink looks like it has always been there.',
  },
  'Leak repair': {
    rating: 5,
    displayName: 'Carmen D.',
    text: 'Talked me through shutting off the water on the phone, then came straight over. Very neat copper work.',
  },
  Toilets: {
    rating: 4,
    displayName: 'Devon P.',
    text: 'We waited two days for the part, but the install was quick and the old toilet was hauled away.',
  },
};

/** Saves a review of `job` as if its customer had answered a request, and returns the review's id. */
export const createReview = async (account, job, fields) => {
  const { id } = await account.createRecord('reviewRequests', {
    id: getReviewRequestId(job.id),
    jobId: job.id,
    contactId: job.contactId,
    status: 'sent',
    sentAt: job.completedAt + 2 * HOUR_MS,
  });
  await account.runTransaction(transaction =>
    submitReview(transaction, id, {
      createdAt: job.completedAt + 3 * HOUR_MS,
      ...fields,
    }),
  );
  return id;
};

const seedLicense = async account => {
  const { key: documentKey } = await account.storeImage(
    'qualification',
    await renderPicture('license'),
  );
  const today = getLocalDate(account.context.getNow(), account.timezone);
  await account.createRecord('qualifications', {
    title: 'Master Plumber',
    documentKey,
    expiresOn: addDays(today, 400),
    status: 'verified',
  });
};

/** Adds a review for each completed job of `seedContacts`, and a verified license. */
export const seedReviews = async account => {
  const jobs = await account.listRecordsBy('jobs', 'status', 'completed');
  for (const job of jobs) {
    if (job.service in REVIEWS_BY_SERVICE) {
      await createReview(account, job, REVIEWS_BY_SERVICE[job.service]);
    }
  }
  await seedLicense(account);
};
