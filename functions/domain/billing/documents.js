// A billing document is a quote or an invoice. Its `kind` is quote or invoice.

export const DOCUMENT_KINDS = {
  quote: { collection: 'quotes', label: 'Quote' },
  invoice: { collection: 'invoices', label: 'Invoice' },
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
