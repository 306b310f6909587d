import { DOCUMENT_KINDS, addTotals } from '../../domain/billing/documents.js';
import { getPaymentStatus } from '../../domain/billing/invoices.js';
import { DOCUMENT_SCHEMAS } from '../../domain/billing/schemas.js';
import { parseInput } from '../../domain/fields.js';
import { createLink } from '../links/links.js';

const allocateNumber = async (transaction, kind) => {
  const { accountId } = transaction;
  const counters =
    (await transaction.findRecord('counters', accountId)) ??
    transaction.createRecord('counters', accountId, { quote: 0, invoice: 0 });
  const number = counters[kind] + 1;
  transaction.updateRecord('counters', accountId, { [kind]: number });
  return number;
};

/**
 * Turns `draft` into a sent document with a number and a link, and returns it. The rules
 * cannot check `lines`, so they are validated here and the totals are recomputed.
 * A revised quote keeps its number.
 */
export const issueDocument = async (transaction, kind, draft) => {
  const fields = addTotals(parseInput(DOCUMENT_SCHEMAS[kind], draft));
  return transaction.updateRecord(DOCUMENT_KINDS[kind].collection, draft.id, {
    ...fields,
    status:
      kind === 'invoice' ? getPaymentStatus({ ...draft, ...fields }) : 'sent',
    number: draft.number ?? (await allocateNumber(transaction, kind)),
    publicToken: createLink(transaction, {
      kind,
      recordId: draft.id,
      contactId: draft.contactId,
    }),
    sentAt: transaction.now,
  });
};
