import { isLiveInvoice } from '../billing/invoices.js';
import { INVOICE_TERM_DAYS } from '../dates.js';
import { getDefaultChannel } from '../messages.js';
import { formatMoney } from '../money.js';
import { formatPhone } from '../phones.js';

const offerStep = (label, detail) => ({ isOffered: true, label, detail });
const skipStep = (label, detail) => ({ isOffered: false, label, detail });

/** Returns "by email to name@example.com", or null when no channel reaches `contact`. */
const describeChannel = contact => {
  const channel = contact && getDefaultChannel(contact);
  if (!channel) {
    return null;
  }
  return channel === 'email'
    ? `by email to ${contact.email}`
    : `by text to ${formatPhone(contact.phone)}`;
};

const planInvoice = ({ job, account, contact, quote, invoices }) => {
  const liveInvoice = invoices.find(isLiveInvoice);
  if (liveInvoice) {
    return skipStep(
      'No new invoice',
      liveInvoice.status === 'draft'
        ? 'This job has a draft invoice for you to send.'
        : 'This job already has an invoice.',
    );
  }
  if (!account.autoInvoice) {
    return skipStep('No invoice', 'Automatic invoices are off in Settings.');
  }
  if (job.quoteId && !(quote && contact)) {
    return skipStep(
      'No invoice',
      'The quote is still downloading to this phone.',
    );
  }
  const delivery = describeChannel(contact);
  if (!quote || !delivery) {
    const reason = quote ? 'no email or phone to send to' : 'no quote';
    return offerStep(
      'Make a draft invoice',
      `There is ${reason}, so it waits for you to finish and send it.`,
    );
  }
  return offerStep(
    'Send the invoice',
    `${formatMoney(quote.totalCents)}, due in ${INVOICE_TERM_DAYS} days, ${delivery}`,
  );
};

const planReviewRequest = ({ account, contact, reviewRequest }) => {
  if (['sent', 'completed'].includes(reviewRequest?.status)) {
    return skipStep(
      'No new review request',
      'One was already sent for this job.',
    );
  }
  if (!account.autoReviewRequest) {
    return skipStep(
      'No review request',
      'Automatic review requests are off in Settings.',
    );
  }
  const delivery = describeChannel(contact);
  return delivery
    ? offerStep('Ask for a review', `In 2 hours, ${delivery}`)
    : skipStep('No review request', 'There is no email or phone to send to.');
};

/**
 * Describes what completing a job would send, given `{job, account, contact, quote, invoices,
 * reviewRequest}`. Each key is the job field that records the Pro's consent to that step.
 */
export const planCompletion = records => ({
  sendInvoice: planInvoice(records),
  sendReviewRequest: planReviewRequest(records),
});
