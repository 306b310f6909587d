import { runAccountTransaction } from '../../db/accountTransaction.js';
import { JOB_COMPLETION_STEPS } from '../index.js';

const needsAutomation = job =>
  job?.status === 'completed' && (job.sendInvoice || job.sendReviewRequest);

/**
 * Runs each `step(transaction, {job, contact})` once per completion of a job.
 * Trigger events can repeat or arrive late, so the job is read again and a
 * `jobCompletions` document records the `completedAt` that was handled.
 */
export const handleJobChange = async (context, jobId, changedJob) => {
  if (!needsAutomation(changedJob)) {
    return;
  }
  await runAccountTransaction(
    context,
    changedJob.accountId,
    async transaction => {
      const job = await transaction.findRecord('jobs', jobId);
      const completion = await transaction.findRecord('jobCompletions', jobId);
      if (
        transaction.account.status !== 'active' ||
        !needsAutomation(job) ||
        completion?.completedAt === job.completedAt
      ) {
        return;
      }
      const contact = await transaction.findRecord('contacts', job.contactId);
      if (!contact) {
        return;
      }
      transaction.createRecord('jobCompletions', jobId, {
        completedAt: job.completedAt,
      });
      for (const runStep of JOB_COMPLETION_STEPS) {
        await runStep(transaction, { job, contact });
      }
    },
    { allowInactive: true },
  );
};
