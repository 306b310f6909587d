import { postGatewayEvent } from '../../dev/standIns/servers/paymentGateway.js';
import { buildPaymentEvent, createSentInvoice } from '../support/billing.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let account;
let invoice;

const recordCheck = async amountCents => {
  await account.runCommand('recordPayment', {
    invoiceId: invoice.id,
    amountCents,
    method: 'check',
  });
  const [payment] = await account.listRecordsBy(
    'payments',
    'amountCents',
    amountCents,
  );
  return payment;
};

const removePayment = (payment, caller = account) =>
  caller.runCommand('removePayment', { paymentId: payment.id });

const reloadInvoice = () => account.getRecord('invoices', invoice.id);

beforeEach(async () => {
  account = await server.createAccount();
  invoice = await createSentInvoice(account);
});

test('removing the only payment returns the invoice to sent', async () => {
  await removePayment(await recordCheck(26600));
  expect(await reloadInvoice()).toMatchObject({
    status: 'sent',
    amountPaidCents: 0,
  });
  expect(await account.queryRecords('payments')).toEqual([]);
});

test('a payment is subtracted once, and the other payments still count', async () => {
  await recordCheck(10000);
  const payment = await recordCheck(16600);
  await removePayment(payment);
  await expect(removePayment(payment)).rejects.toMatchObject({
    code: 'not-found',
  });
  expect(await reloadInvoice()).toMatchObject({
    status: 'partially_paid',
    amountPaidCents: 10000,
  });
});

test('an online payment cannot be removed', async () => {
  await postGatewayEvent(server.siteUrl, buildPaymentEvent(invoice));
  const [payment] = await account.queryRecords('payments');
  await expect(removePayment(payment)).rejects.toThrow('online payment');
});

test("removePayment refuses another account's payment", async () => {
  const payment = await recordCheck(100);
  await expect(
    removePayment(payment, await server.createAccount()),
  ).rejects.toMatchObject({ code: 'not-found' });
});
