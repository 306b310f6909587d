import { SERVER_ID_PREFIX } from '../../domain/collections.js';

const DEFAULT_TITLE = 'Online booking';
// In code points, so that the title also fits MAX_LENGTH.title in UTF-16 units.
const MAX_TITLE_LENGTH = 59;

const buildTitle = message => {
  const characters = Array.from(message.trim().split(/\s*\n/)[0]);
  return characters.length > MAX_TITLE_LENGTH
    ? `${characters.slice(0, MAX_TITLE_LENGTH).join('').trimEnd()}…`
    : characters.join('') || DEFAULT_TITLE;
};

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
      title: buildTitle(submission.message),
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
