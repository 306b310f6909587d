import { buildLinkUrl } from '../../functions/domain/links.js';
import { handleJobChange } from '../../functions/features/jobs/handleJobChange.js';
import { createFinishedJob } from './finishedJobs.js';

/** Completes a job with a review request and returns the URL that its customer gets. */
export const createReviewUrl = async account => {
  const job = await createFinishedJob(account, { sendReviewRequest: true });
  await handleJobChange(account.context, job.id, job);
  const [link] = await account.listRecordsBy(
    'links',
    'contactId',
    job.contactId,
  );
  return buildLinkUrl(account.context.settings.siteUrl, 'review', link.id);
};
