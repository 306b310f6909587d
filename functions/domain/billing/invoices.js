import { dueDate } from '../dates.js';
import { computeBalance } from '../money.js';
import { addTotals } from './documents.js';

export const MANUAL_PAYMENT_METHODS = ['cash', 'check'];

export const PAYMENT_METHOD_LABELS = {
  cash: 'Cash',
  check: 'Check',
  online: 'Online',
};

export const isManualPayment = ({ method }) =>
  MANUAL_PAYMENT_METHODS.includes(method);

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

/** Returns the owner fields of an invoice for `job` issued at `issuedAt`. `quote` may be null. */
export const buildInvoiceFields = ({ job, quote, account, issuedAt }) =>
  addTotals({
    contactId: job.contactId,
    jobId: job.id,
    title: job.title,
    notes: '',
    dueDate: dueDate(issuedAt, account.timezone),
    lines: quote?.lines ?? [],
    taxRatePct: (quote ?? account).taxRatePct,
  });
