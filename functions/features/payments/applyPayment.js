import { getPaymentStatus } from '../../domain/billing/invoices.js';

/** Returns the updated `invoice`. A void invoice stays void. */
const changeAmountPaid = (transaction, invoice, deltaCents) => {
  const amountPaidCents = invoice.amountPaidCents + deltaCents;
  return transaction.updateRecord('invoices', invoice.id, {
    amountPaidCents,
    status:
      invoice.status === 'void'
        ? 'void'
        : getPaymentStatus({ ...invoice, amountPaidCents }),
  });
};

/** Creates the payment `id` and returns the updated `invoice`. */
export const applyPayment = (transaction, invoice, { id, ...fields }) => {
  transaction.createRecord('payments', id, {
    ...fields,
    invoiceId: invoice.id,
    paidAt: transaction.now,
  });
  return changeAmountPaid(transaction, invoice, fields.amountCents);
};

/** Deletes `payment` and subtracts its amount from `invoice`. */
export const revertPayment = (transaction, invoice, payment) => {
  transaction.deleteRecord('payments', payment.id);
  changeAmountPaid(transaction, invoice, -payment.amountCents);
};
