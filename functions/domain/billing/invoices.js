import { computeBalance } from '../money.js';

export const PAYMENT_METHOD_LABELS = {
  cash: 'Cash',
  check: 'Check',
  online: 'Online',
};

export const isUnpaid = invoice => computeBalance(invoice) > 0;

export const isOverdue = (invoice, today) =>
  isUnpaid(invoice) && invoice.dueDate < today;

/** A job with a live invoice gets no automatic one. */
export const isLiveInvoice = ({ status }) => status !== 'void';

export const canVoidInvoice = ({ status, amountPaidCents }) =>
  !['draft', 'void'].includes(status) && amountPaidCents === 0;

/** Returns the status of an invoice that has been sent. */
export const getPaymentStatus = ({ totalCents, amountPaidCents }) => {
  if (amountPaidCents >= totalCents) {
    return 'paid';
  }
  return amountPaidCents > 0 ? 'partially_paid' : 'sent';
};

/** Returns the owner fields, without totals, of a new invoice for `job`. `quote` may be null. */
export const buildInvoiceFields = ({ job, quote, account }) => ({
  contactId: job.contactId,
  jobId: job.id,
  title: job.title,
  notes: '',
  dueDate: null,
  lines: quote?.lines ?? [],
  taxRatePct: (quote ?? account).taxRatePct,
});
