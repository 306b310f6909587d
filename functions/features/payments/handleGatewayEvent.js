import { hash } from 'node:crypto';
import * as yup from 'yup';
import { runAccountTransaction } from '../../db/accountTransaction.js';
import { formatDocumentName } from '../../domain/billing/documents.js';
import { isUnpaid } from '../../domain/billing/invoices.js';
import { SERVER_ID_PREFIX } from '../../domain/collections.js';
import { idField, parseInput } from '../../domain/fields.js';
import {
  computeBalance,
  computeOverpayment,
  formatMoney,
} from '../../domain/money.js';
import { CURRENCY, gatewayIdField } from '../../gateways/payments.js';
import { queueOwnerEmail } from '../messages/queueMessage.js';
import { applyPayment } from './applyPayment.js';
import { findGatewayAccountId, setGatewayAccount } from './paymentAccount.js';

const envelopeSchema = yup.object({
  type: yup.string().required(),
  data: yup.mixed(),
});

const accountEventSchema = yup.object({
  accountId: idField,
  gatewayAccountId: gatewayIdField,
});

const paymentEventSchema = yup.object({
  accountId: idField,
  invoiceId: idField,
  paymentId: gatewayIdField,
  amountCents: yup
    .number()
    .strict()
    .integer()
    .positive()
    .max(Number.MAX_SAFE_INTEGER)
    .required(),
  currency: yup.string().oneOf([CURRENCY]).required(),
});

const describeOutcome = invoice => {
  if (invoice.status === 'void') {
    return 'You had voided this invoice. If the money is not owed, refund it in your payment account.';
  }
  if (isUnpaid(invoice)) {
    return `${formatMoney(computeBalance(invoice))} is still due.`;
  }
  const overpaymentCents = computeOverpayment(invoice);
  return overpaymentCents > 0
    ? `The invoice is overpaid by ${formatMoney(overpaymentCents)}.`
    : 'The invoice is paid in full.';
};

/** The money has already moved, so it is recorded whatever the status of the invoice or account. */
const recordOnlinePayment = async (
  transaction,
  { accountId, invoiceId, paymentId, amountCents },
) => {
  const invoice = await transaction.getRecord('invoices', invoiceId);
  const digest = hash('sha256', paymentId);
  const id = `${SERVER_ID_PREFIX}online_${accountId}_${digest}`;
  if (await transaction.findRecord('payments', id)) {
    return;
  }
  const updatedInvoice = applyPayment(transaction, invoice, {
    id,
    amountCents,
    method: 'online',
    externalRef: paymentId,
  });
  const contact = await transaction.findRecord('contacts', invoice.contactId);
  const subject = `${contact?.name ?? 'A customer'} paid ${formatMoney(amountCents)}`;
  queueOwnerEmail(transaction, {
    id,
    content: {
      subject,
      paragraphs: [
        `${subject} online for ${formatDocumentName('invoice', invoice)}.`,
        describeOutcome(updatedInvoice),
      ],
    },
  });
};

const connectAccount = (transaction, { gatewayAccountId }) =>
  setGatewayAccount(transaction, gatewayAccountId);

const disconnectAccount = async (transaction, { gatewayAccountId }) => {
  if ((await findGatewayAccountId(transaction)) === gatewayAccountId) {
    setGatewayAccount(transaction, null);
  }
};

const EVENT_HANDLERS = new Map([
  ['account.connected', { schema: accountEventSchema, run: connectAccount }],
  [
    'account.disconnected',
    { schema: accountEventSchema, run: disconnectAccount },
  ],
  [
    'payment.succeeded',
    { schema: paymentEventSchema, run: recordOnlinePayment },
  ],
]);

/**
 * Applies an `event` whose signature has been verified, and ignores unknown types. Throws a
 * UserError: `invalid-argument` for malformed data, `not-found` for an unknown account or invoice.
 */
export const handleGatewayEvent = async (context, event) => {
  const { type, data } = parseInput(envelopeSchema, event);
  const handler = EVENT_HANDLERS.get(type);
  if (!handler) {
    return;
  }
  const input = parseInput(handler.schema, data);
  await runAccountTransaction(
    context,
    input.accountId,
    async transaction => {
      await transaction.getRecord('accounts', input.accountId);
      await handler.run(transaction, input);
    },
    { allowInactive: true },
  );
};
