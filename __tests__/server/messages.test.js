import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';
import { startHttpServer } from '../../dev/httpServer.js';
import { startSmtpServer } from '../../dev/standIns/servers/smtpServer.js';
import { HOUR_MS, MINUTE_MS } from '../../functions/domain/dates.js';
import {
  deliverDueMessages,
  deliverMessage,
} from '../../functions/features/messages/deliverMessage.js';
import {
  cancelMessages,
  queueCustomerMessage,
} from '../../functions/features/messages/queueMessage.js';
import { createEmailGateway } from '../../functions/gateways/email.js';
import { createSmsGateway } from '../../functions/gateways/sms.js';
import { setUpTestServer } from '../support/testServer.js';

const MESSAGE_ID = 'srv_message';
const CONTACT = {
  id: 'contact',
  name: 'Sample',
  email: 'customer@example.com',
  phone: '(303) 555-0142',
};
const CONTENT = {
  subject: 'Your quote',
  paragraphs: ['<b>Hello</b>'],
  smsText: 'Your quote:',
  action: { label: 'View', url: 'https://example.com/q' },
};

const server = setUpTestServer();
let account;

const queueMessage = fields =>
  account.runTransaction(transaction =>
    queueCustomerMessage(transaction, {
      id: MESSAGE_ID,
      kind: 'quote',
      recordId: 'quote',
      contact: CONTACT,
      channel: 'email',
      content: CONTENT,
      ...fields,
    }),
  );

const sendMessage = async fields => {
  await queueMessage(fields);
  await deliverDueMessages(server.context);
};

const cancelQuoteMessages = () =>
  account.runTransaction(transaction => cancelMessages(transaction, 'quote'));

const getMessage = () => account.getRecord('messages', MESSAGE_ID);

beforeEach(async () => {
  account = await server.createAccount();
});

test('an email has a text part and replies go to the Pro', async () => {
  await sendMessage();
  expect(server.messages).toMatchObject([
    {
      to: CONTACT.email,
      replyTo: account.email,
      text: expect.stringContaining('View: https://example.com/q'),
    },
  ]);
});

test('markup in an email stays text', async () => {
  await sendMessage();
  expect(server.messages[0].html).toContain('&lt;b&gt;Hello&lt;/b&gt;');
});

test('concurrent deliveries send one email', async () => {
  await queueMessage();
  await Promise.all([
    deliverMessage(server.context, MESSAGE_ID),
    deliverDueMessages(server.context),
  ]);
  expect(server.messages).toHaveLength(1);
});

test('a message sent while SMTP is down arrives after it returns', async () => {
  await server.smtpServer.stop();
  await sendMessage();
  expect((await getMessage()).status).toBe('retrying');

  server.smtpServer = await startSmtpServer({
    port: new URL(server.smtpServer.url).port,
    onMessage: message => server.messages.push(message),
  });
  server.now += MINUTE_MS;
  await deliverDueMessages(server.context);
  expect(server.messages).toHaveLength(1);
  expect((await getMessage()).status).toBe('sent');
});

test('a refused recipient marks the message as failed', async () => {
  await sendMessage({ contact: { ...CONTACT, email: 'nobody@mail.invalid' } });
  expect((await getMessage()).status).toBe('failed');
});

test('an SMS goes to the E.164 number with its link', async () => {
  await sendMessage({ channel: 'sms' });
  expect(server.messages).toEqual([
    {
      channel: 'sms',
      to: '+13035550142',
      text: 'Your quote: https://example.com/q',
    },
  ]);
});

test('with no SMS gateway the text waits for the Pro', async () => {
  server.context.gateways.sms = null;
  await sendMessage({ channel: 'sms' });
  expect(await getMessage()).toMatchObject({
    status: 'manual',
    manualText: 'Your quote: https://example.com/q',
  });
});

test('a cancelled message is never sent', async () => {
  await sendMessage({ dueAt: server.now + HOUR_MS });
  await cancelQuoteMessages();
  server.now += HOUR_MS;
  await deliverDueMessages(server.context);
  expect(server.messages).toEqual([]);
});

test('a message cancelled during a failing attempt stays cancelled', async () => {
  server.context.gateways.email.sendEmail = async () => {
    await cancelQuoteMessages();
    throw new Error('Connection closed');
  };
  await queueMessage();
  await deliverMessage(server.context, MESSAGE_ID);
  expect((await getMessage()).status).toBe('cancelled');
  expect(await account.queryRecords('outbox')).toEqual([]);
});

test('an email that SMTP confirms after the connection timeout is not retried', async () => {
  const timeoutMs = 2000;
  await server.smtpServer.stop();
  server.smtpServer = await startSmtpServer({
    port: 0,
    onMessage: () => sleep(timeoutMs + 500),
  });
  const { gateways, settings } = server.context;
  gateways.email = createEmailGateway({
    ...settings.email,
    url: server.smtpServer.url,
    timeoutMs,
  });
  await sendMessage();
  expect((await getMessage()).status).toBe('sent');
});

describe.each([
  ['SMTP never greets', 'email', () => {}],
  ['the SMS gateway never answers', 'sms', () => {}],
  [
    'the SMS gateway drops the connection',
    'sms',
    request => request.socket.destroy(),
  ],
  [
    'the SMS gateway answers 503',
    'sms',
    (request, response) => response.sendStatus(503),
  ],
])('while %s', (name, channel, handleRequest) => {
  let faultyServer;

  beforeEach(async () => {
    faultyServer = await startHttpServer(express().use(handleRequest), 0);
  });

  afterEach(() => faultyServer.stop());

  test('a message waits, and arrives once after the fault', async () => {
    const { url } = faultyServer;
    const { email, sms } = server.context.settings;
    const gateways = {
      email: createEmailGateway({
        ...email,
        url: url.replace('http', 'smtp'),
        timeoutMs: 50,
      }),
      sms: createSmsGateway({ ...sms, url, timeoutMs: 50 }),
    };
    await queueMessage({ channel });
    await deliverDueMessages({ ...server.context, gateways });
    expect((await getMessage()).status).toBe('retrying');

    server.now += MINUTE_MS;
    await deliverDueMessages(server.context);
    expect(server.messages).toHaveLength(1);
  });
});
