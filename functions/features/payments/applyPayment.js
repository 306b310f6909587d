import { getPaymentStatus } from '../../domain/billing/invoices.js';

/** Creates the payment `id` and returns the updated `invoice`. A void invoice stays void. */
export const applyPayment = (transaction, invoice, { id, ...fields }) => {
  transaction.createRecord('payments', id, {
    ...fields,
    invoiceId: invoice.id,
    paidAt: transaction.now,
  });
  const amountPaidCents = invoice.amountPaidCents + fields.amountCents;
  return transaction.updateRecord('invoices', invoice.id, {
    amountPaidCents,
    status:
      invoice.status === 'void'
        ? 'void'
        : getPaymentStatus({ ...invoice, amountPaidCents }),
  });
};
