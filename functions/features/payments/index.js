import * as logger from 'firebase-functions/logger';
import * as yup from 'yup';
import { AccountReader } from '../../db/AccountReader.js';
import { isManualPayment, isUnpaid } from '../../domain/billing/invoices.js';
import { paymentSchema } from '../../domain/billing/schemas.js';
import { SERVER_ID_PREFIX } from '../../domain/collections.js';
import { UserError } from '../../domain/errors.js';
import { idField } from '../../domain/fields.js';
import { applyPayment, revertPayment } from './applyPayment.js';
import { setGatewayAccount } from './paymentAccount.js';

/** Records cash or a check. The amount may exceed the balance. */
const recordPayment = {
  schema: paymentSchema,
  async run(transaction, { invoiceId, ...fields }, { requestKey }) {
    const invoice = await transaction.getRecord('invoices', invoiceId);
    if (!isUnpaid(invoice)) {
      throw new UserError('Nothing is due on this invoice');
    }
    applyPayment(transaction, invoice, {
      id: `${SERVER_ID_PREFIX}${requestKey}`,
      ...fields,
    });
  },
};

/** Removes cash or a check that was recorded by mistake. */
const removePayment = {
  schema: yup.object({ paymentId: idField }),
  async run(transaction, { paymentId }) {
    const payment = await transaction.getRecord('payments', paymentId);
    if (!isManualPayment(payment)) {
      throw new UserError("An online payment can't be removed");
    }
    const invoice = await transaction.getRecord('invoices', payment.invoiceId);
    revertPayment(transaction, invoice, payment);
  },
};

const getPaymentSetup = {
  schema: yup.object(),
  runInSteps: ({ gateways }) => ({ hasGateway: Boolean(gateways.payments) }),
};

/** Returns the `url` of the gateway's onboarding page. Only its signed event connects the account. */
const connectPaymentAccount = {
  schema: yup.object(),
  async runInSteps({ firestore, gateways }, input, { accountId, requestKey }) {
    if (!gateways.payments) {
      throw new UserError("Online payments aren't set up on this service");
    }
    const reader = new AccountReader(firestore, accountId);
    const { email, businessName } = await reader.getRecord(
      'accounts',
      accountId,
    );
    try {
      return await gateways.payments.createConnection({
        idempotencyKey: requestKey,
        accountId,
        email,
        businessName,
      });
    } catch (error) {
      logger.warn(error.message);
      throw new UserError(
        "The payment service isn't answering. Try again in a few minutes.",
        'unavailable',
      );
    }
  },
};

const disconnectPaymentAccount = {
  schema: yup.object(),
  run: transaction => setGatewayAccount(transaction, null),
};

export default {
  commands: {
    recordPayment,
    removePayment,
    getPaymentSetup,
    connectPaymentAccount,
    disconnectPaymentAccount,
  },
};
