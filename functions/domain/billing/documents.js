// A billing document is a quote or an invoice. Its `kind` is quote or invoice.
import { UserError } from '../errors.js';
import {
  computeBalance,
  computeOverpayment,
  computeTotals,
  formatMoney,
} from '../money.js';

export const DOCUMENT_KINDS = {
  quote: {
    collection: 'quotes',
    idField: 'quoteId',
    label: 'Quote',
    dateField: 'validUntil',
    dateLabel: 'Valid until',
  },
  invoice: {
    collection: 'invoices',
    idField: 'invoiceId',
    label: 'Invoice',
    dateField: 'dueDate',
    dateLabel: 'Due date',
  },
};

/** The label and badge tone of each status that a quote or an invoice can show. */
export const STATUS_BADGES = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'blue' },
  accepted: { label: 'Accepted', tone: 'green' },
  declined: { label: 'Declined', tone: 'red' },
  expired: { label: 'Expired', tone: 'amber' },
  partially_paid: { label: 'Partially paid', tone: 'amber' },
  paid: { label: 'Paid', tone: 'green' },
  void: { label: 'Void', tone: 'neutral' },
};

/** Returns "Quote #12", or "Quote" before the first send. */
export const formatDocumentName = (kind, { number }) =>
  number === null
    ? DOCUMENT_KINDS[kind].label
    : `${DOCUMENT_KINDS[kind].label} #${number}`;

/** Returns "2 × $100.00". With `taxRatePct` above zero, an untaxed line says so. */
export const describeLine = ({ qty, unitPriceCents, taxable }, taxRatePct) =>
  `${qty} × ${formatMoney(unitPriceCents)}${taxRatePct > 0 && !taxable ? ' · No tax' : ''}`;

/** Returns `fields` with the totals of its `lines` at its `taxRatePct`. */
export const addTotals = fields => ({
  ...fields,
  ...computeTotals(fields.lines, fields.taxRatePct),
});

/** Returns the `{label, value, isTotal}` rows under the lines, in the app and on the customer's page. */
export const listTotalRows = record => {
  const buildRow = (label, cents, isTotal = false) => ({
    label,
    value: formatMoney(cents),
    isTotal,
  });
  const rows = [
    buildRow('Subtotal', record.subtotalCents),
    buildRow(`Tax (${record.taxRatePct}%)`, record.taxCents),
    buildRow('Total', record.totalCents, true),
  ];
  if (record.amountPaidCents > 0) {
    const overpaymentCents = computeOverpayment(record);
    rows.push(
      buildRow('Amount paid', record.amountPaidCents),
      overpaymentCents > 0
        ? buildRow('Overpaid by', overpaymentCents, true)
        : buildRow('Balance due', computeBalance(record), true),
    );
  }
  return rows;
};

/** Throws a UserError when `draft` can be saved but not yet sent. */
export const assertSendable = (kind, draft, today) => {
  const { dateField, dateLabel } = DOCUMENT_KINDS[kind];
  if (draft.lines.length === 0) {
    throw new UserError('Add at least one line before sending');
  }
  if (draft[dateField] < today) {
    throw new UserError(`Set "${dateLabel}" to today or later before sending`);
  }
};
