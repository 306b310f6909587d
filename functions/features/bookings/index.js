import * as yup from 'yup';
import { getLocalDate, getWeekday } from '../../domain/dates.js';
import { UserError } from '../../domain/errors.js';
import { idField } from '../../domain/fields.js';
import { isBlockingJob, isBookingRequest } from '../../domain/jobs/status.js';
import { SLOT_UNAVAILABLE_MESSAGE, addBuffer } from '../../domain/slots.js';
import { advanceContactStage } from '../contacts/advanceContactStage.js';
import { queueBookingMessage } from './bookingMessages.js';
import { queryOverlappingJobs } from './queryJobs.js';

const schema = yup.object({ jobId: idField });

const getBookingJob = async (transaction, jobId) => {
  const job = await transaction.getRecord('jobs', jobId);
  if (job.source !== 'web_booking') {
    throw new UserError('This job is not a booking request');
  }
  return job;
};

/** Returns the other jobs, of any status, that overlap `job` or its buffers. */
const queryCompetingJobs = async (transaction, job) => {
  const { timezone } = transaction.account;
  const weekday = getWeekday(getLocalDate(job.start, timezone));
  const { bufferMin } = await transaction.getRecord(
    'availability',
    `${transaction.accountId}_${weekday}`,
  );
  const jobs = await queryOverlappingJobs(
    transaction,
    addBuffer(job, bufferMin),
  );
  return jobs.filter(({ id }) => id !== job.id);
};

const answerRequest = (transaction, job, outcome) => {
  transaction.updateRecord('jobs', job.id, {
    status: outcome === 'confirmed' ? 'scheduled' : 'cancelled',
  });
  return queueBookingMessage(transaction, job, outcome);
};

/** Schedules a request and cancels those that competed for its slot. Returns `{displacedCount}`. */
const confirmBooking = {
  schema,
  async run(transaction, { jobId }) {
    const job = await getBookingJob(transaction, jobId);
    if (job.status === 'cancelled') {
      throw new UserError(SLOT_UNAVAILABLE_MESSAGE);
    }
    if (!isBookingRequest(job)) {
      return { displacedCount: 0 };
    }
    if (job.end <= transaction.now) {
      throw new UserError('That time has passed. Move the job or decline it.');
    }
    const competingJobs = await queryCompetingJobs(transaction, job);
    if (competingJobs.some(isBlockingJob)) {
      throw new UserError(SLOT_UNAVAILABLE_MESSAGE);
    }
    await answerRequest(transaction, job, 'confirmed');
    await advanceContactStage(transaction, job.contactId, 'won');

    const displacedRequests = competingJobs.filter(isBookingRequest);
    for (const request of displacedRequests) {
      await answerRequest(transaction, request, 'unavailable');
    }
    return { displacedCount: displacedRequests.length };
  },
};

const declineBooking = {
  schema,
  async run(transaction, { jobId }) {
    const job = await getBookingJob(transaction, jobId);
    if (job.status === 'cancelled') {
      return;
    }
    if (!isBookingRequest(job)) {
      throw new UserError('This booking is already confirmed');
    }
    const competingJobs = await queryCompetingJobs(transaction, job);
    const outcome = competingJobs.some(isBlockingJob)
      ? 'unavailable'
      : 'declined';
    await answerRequest(transaction, job, outcome);
  },
};

export default { commands: { confirmBooking, declineBooking } };
