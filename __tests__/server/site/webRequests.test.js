import { DAY_MS } from '../../../functions/domain/dates.js';
import { MAX_LENGTH } from '../../../functions/domain/limits.js';
import { deliverDueMessages } from '../../../functions/features/messages/deliverMessage.js';
import { runSweep } from '../../../functions/features/sweep.js';
import {
  attachDueSubmissions,
  attachSubmission,
} from '../../../functions/features/webRequests/attachSubmission.js';
import { fetchPage, postForm } from '../../support/siteClient.js';
import { publishPage } from '../../support/siteContent.js';
import { setUpTestServer } from '../../support/testServer.js';

const OTTO = {
  name: 'Otto Vale',
  phone: '(303) 555-0177',
  email: 'otto@example.com',
  address: '4 Elm Row',
  town: 'Golden',
  message: 'The kitchen faucet drips.',
};
const INES = {
  kind: 'customer',
  name: 'Ines Vale',
  phone: '(303) 555-0142',
  email: 'ines@example.com',
  address: '9 Oak Lane',
  stage: 'won',
  archived: true,
};

const server = setUpTestServer();
let account;

beforeEach(async () => {
  account = await server.createAccount();
  await publishPage(account);
});

const sendForm = fields =>
  postForm(`${server.siteUrl}/${account.slug}/request`, fields);

const sendAndAttach = async fields => {
  const page = await sendForm(fields);
  await attachDueSubmissions(server.context);
  await deliverDueMessages(server.context);
  return page;
};

const countRecords = async collection =>
  (await account.queryRecords(collection)).length;

test('the sweep makes a request into a lead who is waiting for a call', async () => {
  await sendForm(OTTO);

  await runSweep(server.context);

  const { message, ...details } = OTTO;
  const contacts = await account.queryRecords('contacts');
  expect(contacts).toMatchObject([
    {
      ...details,
      kind: 'lead',
      source: 'Web page',
      need: message,
      stage: 'new',
      waitingSince: server.now,
    },
  ]);
  expect(await account.queryRecords('webRequests')).toMatchObject([
    { ...OTTO, kind: 'request', contactId: contacts[0].id },
  ]);
  expect(await countRecords('webSubmissions')).toBe(0);
});

test('the Pro gets an email that can be answered directly', async () => {
  await sendAndAttach(OTTO);

  expect(server.messages).toMatchObject([
    {
      to: account.email,
      replyTo: OTTO.email,
      subject: 'New lead: Otto Vale',
      text: expect.stringMatching(/faucet drips.*555-0177.*4 Elm Row/s),
    },
  ]);
});

test('markup and line breaks in a name stay text in the email', async () => {
  await sendAndAttach({
    ...OTTO,
    name: '<u>Otto</u>\r\nBcc: other@example.com',
  });

  expect(server.messages).toMatchObject([
    {
      to: account.email,
      subject: 'New lead: <u>Otto</u> Bcc: other@example.com',
      html: expect.not.stringContaining('<u>'),
    },
  ]);
});

test('a long message is kept whole, and shortened for the lead’s need', async () => {
  const message = '🔧'.repeat(1000);

  await sendAndAttach({ ...OTTO, message });

  const [{ need }] = await account.queryRecords('contacts');
  expect(need.length).toBeLessThanOrEqual(MAX_LENGTH.need);
  expect(need).toMatch(/^🔧+…$/u);
  expect(await account.queryRecords('webRequests')).toMatchObject([
    { message },
  ]);
});

test('a form sent twice makes one lead, one request and one email, also when triggers race and repeat', async () => {
  await Promise.all([sendForm(OTTO), sendForm(OTTO)]);
  const submissions = await account.queryRecords('webSubmissions');

  await Promise.all(
    [...submissions, submissions[0]].map(({ id }) =>
      attachSubmission(server.context, id),
    ),
  );

  expect(
    await Promise.all(
      ['contacts', 'webRequests', 'outbox', 'webSubmissions'].map(countRecords),
    ),
  ).toEqual([1, 1, 1, 0]);
});

test.each([
  ['a different message', { message: 'The toilet too.' }, 0],
  ['the same message a day later', {}, DAY_MS],
])(
  '%s is a second request from the same lead',
  async (name, changes, delay) => {
    await sendAndAttach(OTTO);
    server.now += delay;

    await sendAndAttach({ ...OTTO, ...changes });

    expect(await countRecords('contacts')).toBe(1);
    expect(await countRecords('webRequests')).toBe(2);
    expect(server.messages).toHaveLength(2);
  },
);

test('case C4: a visitor who gives a customer’s email is a new lead and learns nothing of her', async () => {
  const { id } = await account.createRecord('contacts', INES);
  const originalContact = await account.getRecord('contacts', id);

  const { headers } = await sendAndAttach({ ...OTTO, email: INES.email });
  const confirmation = await fetchPage(headers.get('Location'));

  expect(await account.getRecord('contacts', id)).toEqual(originalContact);
  expect(await account.listRecordsBy('contacts', 'kind', 'lead')).toMatchObject(
    [{ name: OTTO.name, phone: OTTO.phone, email: INES.email }],
  );
  expect(confirmation.$('h1').text()).toBe('Request sent');
  expect(confirmation.body).not.toMatch(/Ines|555-0142|Oak Lane/);
});

test('a known customer returns to Call back with her details unchanged', async () => {
  const { id } = await account.createRecord('contacts', INES);
  const typedFields = { ...OTTO, name: 'VALE, Inés', phone: '+1 303.555.0142' };

  await sendAndAttach(typedFields);

  expect(await account.queryRecords('contacts')).toMatchObject([
    { ...INES, stage: 'new', archived: false, waitingSince: server.now },
  ]);
  expect(await account.queryRecords('webRequests')).toMatchObject([
    { ...typedFields, contactId: id },
  ]);
});

test('a matching name alone makes a new lead', async () => {
  await account.createRecord('contacts', INES);

  await sendAndAttach({ ...OTTO, name: INES.name });

  expect(await countRecords('contacts')).toBe(2);
});

test('another account’s contact is never matched', async () => {
  const otherAccount = await server.createAccount();
  await otherAccount.createRecord('contacts', INES);

  await sendAndAttach({ name: INES.name, phone: INES.phone });

  expect(await countRecords('contacts')).toBe(1);
  expect(await otherAccount.queryRecords('contacts')).toMatchObject([INES]);
});

test('a request is kept when the account goes inactive before it is attached', async () => {
  await sendForm(OTTO);
  await account.updateAccount({
    status: 'inactive',
  });

  await attachDueSubmissions(server.context);

  expect(await countRecords('contacts')).toBe(1);
});

test('a submission that fails to attach blocks no other and is retried later', async () => {
  await sendForm(OTTO);
  await sendForm({ name: INES.name, phone: INES.phone });
  jest
    .spyOn(server.context.firestore, 'runTransaction')
    .mockRejectedValueOnce(new Error('10 ABORTED'));

  await expect(attachDueSubmissions(server.context)).rejects.toThrow(
    'Attaching web submissions failed',
  );
  expect(await countRecords('contacts')).toBe(1);

  server.now += DAY_MS;
  await attachDueSubmissions(server.context);
  expect(await countRecords('contacts')).toBe(2);
});

test('a known contact with malformed list items still gets the request', async () => {
  const { id } = await account.createRecord('contacts', INES);
  await server.context.firestore
    .doc(`contacts/${id}`)
    .update({ morePhones: [null, 7], moreEmails: [{ value: 7 }] });
  await sendAndAttach({ name: INES.name, phone: INES.phone });
  expect(await account.queryRecords('webRequests')).toMatchObject([
    { contactId: id },
  ]);
});
