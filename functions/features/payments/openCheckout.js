import { AccountReader } from '../../db/AccountReader.js';
import { runAccountTransaction } from '../../db/accountTransaction.js';
import { formatDocumentName } from '../../domain/billing/documents.js';
import { isUnpaid } from '../../domain/billing/invoices.js';
import { computeBalance } from '../../domain/money.js';
import { findGatewayAccountId } from './paymentAccount.js';

export const canPayOnline = (context, { account, invoice }) =>
  Boolean(context.gateways.payments) &&
  account.status === 'active' &&
  account.paymentsConnected &&
  isUnpaid(invoice);

/** Opens a checkout for the balance of `invoice` and returns its URL. Records no payment. */
export const openCheckout = async (
  context,
  { account, invoice, successUrl, cancelUrl },
) => {
  const gatewayAccountId = await findGatewayAccountId(
    new AccountReader(context.firestore, account.id),
  );
  const amountCents = computeBalance(invoice);
  const checkout = await context.gateways.payments.createCheckout({
    // One checkout per balance, so that two open tabs cannot both be paid.
    idempotencyKey: `${gatewayAccountId}_${invoice.id}_${amountCents}`,
    gatewayAccountId,
    accountId: account.id,
    invoiceId: invoice.id,
    amountCents,
    description: `${formatDocumentName('invoice', invoice)} from ${account.businessName}`,
    successUrl,
    cancelUrl,
  });
  if (checkout.id !== invoice.paymentSessionId) {
    await runAccountTransaction(context, account.id, async transaction => {
      await transaction.getRecord('invoices', invoice.id);
      transaction.updateRecord('invoices', invoice.id, {
        paymentSessionId: checkout.id,
      });
    });
  }
  return checkout.url;
};
