// Each function returns the fields to write for one action of the Pro.
import { getStageFields } from '../contacts/stages.js';
import { HOUR_MS, MINUTE_MS } from '../dates.js';
import { isBookingRequest } from './status.js';

export const CANCELLED_FIELDS = { status: 'cancelled' };

export const REOPENED_FIELDS = {
  status: 'scheduled',
  completedAt: null,
  sendInvoice: false,
  sendReviewRequest: false,
};

/** A job that needs scheduling gets the hour from `now`, so that it is on the calendar. */
export const getStartedFields = (job, now) => {
  const start = now - (now % MINUTE_MS);
  return {
    status: 'in_progress',
    ...(job.start === null && { start, end: start + HOUR_MS }),
  };
};

/** A past job leaves `sendInvoice` and `sendReviewRequest` false, so it sends nothing. */
export const getPastJobFields = (fields, now) => ({
  ...fields,
  status: 'completed',
  completedAt: Math.min(fields.end, now),
});

/** Returns the edited `fields` of `job` with the status change that they imply. */
export const getEditedFields = (job, fields, now) => {
  if (fields.start === null) {
    return fields;
  }
  if (job.status === 'requested' && !isBookingRequest(job)) {
    return { ...fields, status: 'scheduled' };
  }
  // The server runs its automation once per `completedAt`, so that follows
  // the job's date only when there is nothing to send.
  const isRedatedPastJob =
    job.status === 'completed' &&
    fields.end !== job.end &&
    !job.sendInvoice &&
    !job.sendReviewRequest;
  return isRedatedPastJob ? getPastJobFields(fields, now) : fields;
};

/**
 * Returns the contact fields for a job completed at `completedAt`. A customer's open
 * inquiry, or a lead's that is newer than the job, is about other work and keeps its reminder.
 */
export const getCompletionStageFields = (contact, completedAt, clock) => {
  const inquiredAt = contact.waitingSince ?? contact.createdAt;
  return contact.kind === 'customer' || inquiredAt > completedAt
    ? { kind: 'customer' }
    : getStageFields(contact, 'won', clock);
};
