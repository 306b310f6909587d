import { startSmtpServer } from '../../dev/standIns/servers/smtpServer.js';
import { HOUR_MS, MINUTE_MS } from '../../functions/domain/dates.js';
import {
  deliverDueMessages,
  deliverMessage,
} from '../../functions/features/messages/deliverMessage.js';
import {
  cancelMessagesBy,
  queueCustomerMessage,
} from '../../functions/features/messages/queueMessage.js';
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
  await account.runTransaction(transaction =>
    cancelMessagesBy(transaction, 'contactId', CONTACT.id),
  );
  server.now += HOUR_MS;
  await deliverDueMessages(server.context);
  expect(server.messages).toEqual([]);
});
