const CLOSED_STATUSES = ['completed', 'cancelled'];
const NON_BLOCKING_STATUSES = ['requested', 'cancelled'];

export const isOpenJob = job => !CLOSED_STATUSES.includes(job.status);

/** Returns whether `job` is a web booking that the Pro has yet to confirm or decline. */
export const isBookingRequest = job =>
  job.source === 'web_booking' && job.status === 'requested';

export const needsScheduling = job => job.start === null && isOpenJob(job);

/** Returns whether `job` makes its time unavailable to other jobs and bookings. */
export const isBlockingJob = job => !NON_BLOCKING_STATUSES.includes(job.status);
