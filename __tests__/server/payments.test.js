import express from 'express';
import { startHttpServer } from '../../dev/httpServer.js';
import {
  postGatewayEvent,
  startPaymentGateway,
} from '../../dev/standIns/servers/paymentGateway.js';
import { HOUR_MS } from '../../functions/domain/dates.js';
import { deliverDueMessages } from '../../functions/features/messages/deliverMessage.js';
import { createPaymentGateway } from '../../functions/gateways/payments.js';
import {
  buildPaymentEvent,
  connectPayments,
  createSentInvoice,
  fetchText,
  getPageUrl,
} from '../support/billing.js';
import { postForm } from '../support/siteClient.js';
import { setUpTestServer } from '../support/testServer.js';

const PAY_BUTTON_LABEL = 'Pay $266.00 online';

const server = setUpTestServer();
let account;
let invoice;
let invoiceUrl;
let gatewayServer;

const configureGateway = settings => {
  server.context.gateways.payments = createPaymentGateway({
    ...server.context.settings.payments,
    url: gatewayServer.url,
    ...settings,
  });
};

const confirmPayment = (fields, options) =>
  postGatewayEvent(server.siteUrl, buildPaymentEvent(invoice, fields), options);

const reloadInvoice = () => account.getRecord('invoices', invoice.id);

const isConnected = async () =>
  (await account.getRecord('accounts', account.accountId)).paymentsConnected;

const deactivateAccount = () => account.updateAccount({ status: 'inactive' });

const openCheckout = async () =>
  (await postForm(invoiceUrl)).headers.get('Location');

beforeEach(async () => {
  gatewayServer = await startPaymentGateway({
    port: 0,
    siteUrl: server.siteUrl,
  });
  configureGateway();
  account = await server.createAccount();
  invoice = await createSentInvoice(account);
  invoiceUrl = getPageUrl(account, 'invoice', invoice);
});

afterEach(() => gatewayServer.stop());

describe('connecting', () => {
  test("only the gateway's event connects the account", async () => {
    const { url } = await account.runCommand('connectPaymentAccount');
    expect(await isConnected()).toBe(false);
    await postForm(url);
    expect(await isConnected()).toBe(true);
  });

  test.each([
    ['acct_sample', false],
    ['acct_previous', true],
  ])(
    'after a disconnect event for %s, connected is %s',
    async (gatewayAccountId, expected) => {
      await connectPayments(account);
      await postGatewayEvent(server.siteUrl, {
        type: 'account.disconnected',
        data: { accountId: account.accountId, gatewayAccountId },
      });
      expect(await isConnected()).toBe(expected);
    },
  );

  test('the app learns that there is no gateway', async () => {
    server.context.gateways.payments = null;
    expect(await account.runCommand('getPaymentSetup')).toEqual({
      hasGateway: false,
    });
  });
});

describe('checkout', () => {
  beforeEach(() => connectPayments(account));

  test.each([
    [
      'the account is disconnected',
      () => account.runCommand('disconnectPaymentAccount'),
    ],
    [
      'there is no gateway',
      () => Object.assign(server.context.gateways, { payments: null }),
    ],
    ['the account is inactive', deactivateAccount],
    ['the invoice is paid', () => confirmPayment()],
  ])(
    'the invoice shows without online pay when %s',
    async (name, changeState) => {
      expect(await fetchText(invoiceUrl)).toContain(PAY_BUTTON_LABEL);
      await changeState();
      const html = await fetchText(invoiceUrl);
      expect(html).toContain('Invoice #1');
      expect(html).not.toContain('<form');
      expect(await openCheckout()).toBe(invoiceUrl);
    },
  );

  test('a checkout is for the balance', async () => {
    await account.runCommand('recordPayment', {
      invoiceId: invoice.id,
      amountCents: 6600,
      method: 'cash',
    });
    expect(await fetchText(await openCheckout())).toContain('$200.00');
  });

  test('two tabs share one checkout', async () => {
    const checkoutUrl = await openCheckout();
    expect(checkoutUrl).toContain(gatewayServer.url);
    expect(await openCheckout()).toBe(checkoutUrl);
  });

  test('returning from checkout records no payment', async () => {
    await openCheckout();
    expect(await fetchText(`${invoiceUrl}?checkout=26600`)).toContain(
      'waiting for your payment',
    );
    expect(await reloadInvoice()).toMatchObject({
      status: 'sent',
      amountPaidCents: 0,
    });
  });

  describe.each([
    ['down', request => request.socket.destroy()],
    ['slow', () => {}],
    ['failing', (request, response) => response.sendStatus(500)],
    [
      'returning an unsafe URL',
      (request, response) =>
        response.json({ id: 'checkout', url: 'data:text/html,' }),
    ],
  ])('while the gateway is %s', (name, handleRequest) => {
    beforeEach(async () => {
      await gatewayServer.stop();
      gatewayServer = await startHttpServer(express().use(handleRequest), 0);
      configureGateway({ timeoutMs: name === 'slow' ? 50 : undefined });
    });

    test('the customer is told that nothing was charged', async () => {
      const response = await postForm(invoiceUrl);
      expect(response.status).toBe(503);
      expect(response.body).toContain('You weren’t charged');
    });

    test('the Pro is told to connect later', () =>
      expect(account.runCommand('connectPaymentAccount')).rejects.toThrow(
        "The payment service isn't answering",
      ));
  });
});

describe('confirmations', () => {
  test('case M7: a confirmation delivered twice records one payment', async () => {
    const responses = await Promise.all([confirmPayment(), confirmPayment()]);
    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
    expect(await account.queryRecords('payments')).toMatchObject([
      { method: 'online', externalRef: 'pay_sample' },
    ]);
    expect(await reloadInvoice()).toMatchObject({
      status: 'paid',
      amountPaidCents: 26600,
    });
  });

  test('a payment emails the Pro', async () => {
    await confirmPayment();
    await deliverDueMessages(server.context);
    expect(
      server.messages.filter(({ to }) => to === account.email),
    ).toMatchObject([{ subject: 'Sample Lead paid $266.00' }]);
  });

  test.each([
    ['a wrong signature', {}, { secret: `whsec_${btoa('wrong secret')}` }, 401],
    ['an old timestamp', {}, { sentAt: Date.now() - HOUR_MS }, 401],
    ['an unknown invoice', { invoiceId: 'unknown' }, {}, 404],
    ['an unknown account', { accountId: 'unknown' }, {}, 404],
    ['a negative amount', { amountCents: -100 }, {}, 400],
    ['another currency', { currency: 'EUR' }, {}, 400],
  ])('%s records nothing', async (name, fields, options, expectedStatus) => {
    expect((await confirmPayment(fields, options)).status).toBe(expectedStatus);
    expect(await account.queryRecords('payments')).toEqual([]);
    expect(await reloadInvoice()).toEqual(invoice);
  });

  test('an unsigned request is refused', async () => {
    const response = await fetch(`${server.siteUrl}/webhooks/payments`, {
      method: 'POST',
    });
    expect(response.status).toBe(401);
  });

  test("a confirmation cannot pay another account's invoice", async () => {
    const { accountId } = await server.createAccount();
    expect((await confirmPayment({ accountId })).status).toBe(404);
  });

  test('an unknown event type is acknowledged', async () => {
    const response = await postGatewayEvent(server.siteUrl, {
      type: 'payout.sent',
    });
    expect(response.status).toBe(204);
  });

  test("an inactive account's payment is recorded", async () => {
    await deactivateAccount();
    await confirmPayment();
    expect((await reloadInvoice()).status).toBe('paid');
  });

  test('a payment that arrives after a void is recorded', async () => {
    await account.runCommand('voidInvoice', { invoiceId: invoice.id });
    await confirmPayment();
    expect(await reloadInvoice()).toMatchObject({
      status: 'void',
      amountPaidCents: 26600,
    });
  });
});
