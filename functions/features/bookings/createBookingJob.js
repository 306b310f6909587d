import { SERVER_ID_PREFIX } from '../../domain/collections.js';
import { truncateText } from '../../domain/text.js';

const DEFAULT_TITLE = 'Online booking';
const MAX_TITLE_LENGTH = 60;

/** Creates and returns the requested job of a booking `submission`. It holds no slot until confirmed. */
export const createBookingJob = (
  transaction,
  { submission, contact, webRequestId },
) => {
  const { address, town } =
    submission.address || submission.town ? submission : contact;
  return transaction.createRecord(
    'jobs',
    `${SERVER_ID_PREFIX}booking_${webRequestId}`,
    {
      contactId: contact.id,
      title:
        truncateText(submission.message, MAX_TITLE_LENGTH) || DEFAULT_TITLE,
      address,
      town,
      start: submission.start,
      end: submission.end,
      status: 'requested',
      source: 'web_booking',
      webRequestId,
    },
  );
};
