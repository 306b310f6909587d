import { isBookingRequest } from '../../../functions/domain/jobs/status';
import { compareByStart } from '../../../functions/domain/jobs/times';
import { useCommand } from './recordMutations';
import { useRecord, useRecordQuery } from './recordQueries';

/** `data` is the web bookings that await an answer, soonest first. */
export const useBookingRequests = () =>
  useRecordQuery({
    name: 'bookingRequests',
    collections: ['jobs'],
    select: records =>
      records
        .listRecordsBy('jobs', 'status', 'requested')
        .filter(isBookingRequest)
        .sort(compareByStart),
  });

/** `data` is what the visitor typed to book `job`, or null. */
export const useBookingWebRequest = job =>
  useRecord('webRequests', job.webRequestId);

/** Takes `{jobId}` and resolves to `{displacedCount}`. */
export const useConfirmBooking = () => useCommand('confirmBooking');

/** Takes `{jobId}`. */
export const useDeclineBooking = () => useCommand('declineBooking');
