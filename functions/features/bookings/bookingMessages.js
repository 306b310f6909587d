import { SERVER_ID_PREFIX } from '../../domain/collections.js';
import { getDefaultChannel } from '../../domain/messages.js';
import {
  SLOT_UNAVAILABLE_MESSAGE,
  formatSlotStart,
} from '../../domain/slots.js';
import { queueCustomerMessage } from '../messages/queueMessage.js';

// The address is whatever a visitor typed, so a message repeats none of
// the visitor's text and nothing from the contact or the job but its time.
const TEXT_BUILDERS = {
  confirmed: (businessName, time) => ({
    subject: `Booking confirmed: ${time}`,
    text: `${businessName} has confirmed your booking for ${time}.`,
  }),
  declined: (businessName, time) => ({
    subject: `${businessName} can’t make that time`,
    text: `Sorry, ${businessName} can’t make ${time}.`,
  }),
  unavailable: (businessName, time) => ({
    subject: SLOT_UNAVAILABLE_MESSAGE,
    text: `${SLOT_UNAVAILABLE_MESSAGE}: sorry, ${businessName} is now booked on ${time}.`,
  }),
};

/** Returns the link to choose another time, or null when the booking page would answer 404. */
const buildRebookAction = async transaction => {
  const page = await transaction.getRecord(
    'businessPages',
    transaction.accountId,
  );
  return page.published
    ? {
        label: 'Choose another time',
        url: `${transaction.settings.siteUrl}/${page.slug}/book`,
      }
    : null;
};

/**
 * Tells the customer the `outcome` of `job` (confirmed, declined or unavailable) at the phone
 * or email that they booked with, or at the contact's when the web request has been deleted.
 */
export const queueBookingMessage = async (transaction, job, outcome) => {
  const webRequest = await transaction.findRecord(
    'webRequests',
    job.webRequestId,
  );
  const contact = webRequest
    ? { ...webRequest, id: job.contactId }
    : await transaction.getRecord('contacts', job.contactId);
  const channel = getDefaultChannel(contact);
  if (!channel) {
    return;
  }
  const { account } = transaction;
  // The Pro may have moved the job to a time that the customer has never seen.
  const { start } = outcome === 'confirmed' ? job : (webRequest ?? job);
  const { subject, text } = TEXT_BUILDERS[outcome](
    account.businessName,
    formatSlotStart(start, account.timezone),
  );
  const action =
    outcome === 'confirmed' ? null : await buildRebookAction(transaction);
  queueCustomerMessage(transaction, {
    id: `${SERVER_ID_PREFIX}answer_${job.id}`,
    kind: 'booking',
    recordId: job.id,
    contact,
    channel,
    content: {
      subject,
      paragraphs: [text, 'Questions? Reply to this email.'],
      smsText: action ? `${text} ${action.label}:` : text,
      action,
    },
  });
};
