import { HOUR_MS } from '../../functions/domain/dates.js';
import { REOPENED_FIELDS } from '../../functions/domain/jobs/transitions.js';
import { getReviewRequestId } from '../../functions/domain/reviews.js';
import { handleJobChange } from '../../functions/features/jobs/handleJobChange.js';
import { deliverDueMessages } from '../../functions/features/messages/deliverMessage.js';
import { createFinishedJob } from '../support/finishedJobs.js';
import { setUpTestServer } from '../support/testServer.js';

const PHONE_ONLY = { email: '', phone: '(303) 555-0142' };

const server = setUpTestServer();
let account;
let job;

const completeJob = async fields => {
  job = await account.updateRecord('jobs', job.id, {
    status: 'completed',
    completedAt: server.now,
    sendReviewRequest: true,
    ...fields,
  });
  await handleJobChange(server.context, job.id, job);
};

const reopenJob = () => account.updateRecord('jobs', job.id, REOPENED_FIELDS);

const updateContact = fields =>
  account.updateRecord('contacts', job.contactId, fields);

const advanceHours = hourCount => {
  server.now += hourCount * HOUR_MS;
  return deliverDueMessages(server.context);
};

const completeAndDeliver = async fields => {
  await completeJob(fields);
  await advanceHours(2);
};

const getRequest = () =>
  account.getRecord('reviewRequests', getReviewRequestId(job.id));

beforeEach(async () => {
  account = await server.createAccount();
  job = await createFinishedJob(account, REOPENED_FIELDS);
});

test('the request is emailed two hours after completion', async () => {
  await completeJob();
  await advanceHours(1.75);
  expect(server.messages).toEqual([]);
  await advanceHours(0.25);
  expect(server.messages).toMatchObject([
    { to: 'customer@example.com', text: expect.stringMatching(/\/r\/\w{32}/) },
  ]);
  expect(await getRequest()).toMatchObject({
    status: 'sent',
    sentAt: server.now,
  });
});

test('a customer with no email gets an SMS', async () => {
  await updateContact(PHONE_ONLY);
  await completeAndDeliver();
  expect(server.messages).toMatchObject([
    { to: '+13035550142', text: expect.stringContaining('/r/') },
  ]);
});

test('a waiting request goes to an email that was corrected meanwhile', async () => {
  await completeJob();
  await updateContact({ email: 'corrected@example.com' });
  await advanceHours(2);
  const expectedMessages = [{ to: 'corrected@example.com' }];
  expect(server.messages).toMatchObject(expectedMessages);
  expect(await account.queryRecords('messages')).toMatchObject(
    expectedMessages,
  );
});

test('a waiting request is cancelled when the job moves to another customer', async () => {
  await completeJob();
  const { id: contactId } = await account.createRecord('contacts', {
    name: 'Blake Example',
    ...PHONE_ONLY,
  });
  await account.updateRecord('jobs', job.id, { contactId });
  await advanceHours(2);
  expect(server.messages).toEqual([]);
});

test('acceptance check 10: completing a reopened job sends no second request', async () => {
  await completeAndDeliver();
  await reopenJob();
  await completeAndDeliver();
  expect(server.messages).toHaveLength(1);
});

test('completing again during delivery sends no second request', async () => {
  const { email } = server.context.gateways;
  server.context.gateways.email = {
    async sendEmail(message) {
      await email.sendEmail(message);
      await completeJob();
    },
  };
  await completeAndDeliver();
  await advanceHours(2);
  expect(server.messages).toHaveLength(1);
});

test('completing again before it is due restarts the two hours', async () => {
  await completeJob();
  await advanceHours(1);
  await reopenJob();
  await completeJob();
  await advanceHours(1);
  expect(server.messages).toEqual([]);
  await advanceHours(1);
  expect(server.messages).toHaveLength(1);
});

test.each([
  ['the job is reopened', reopenJob],
  [
    'the job is completed again without a request',
    () => completeJob({ sendReviewRequest: false }),
  ],
  ...[
    ['requests are turned off', { autoReviewRequest: false }],
    ['the account is deactivated', { status: 'inactive' }],
  ].map(([name, fields]) => [name, () => account.updateAccount(fields)]),
])('a waiting request is cancelled when %s', async (name, change) => {
  await completeJob();
  await change();
  await advanceHours(2);
  expect(server.messages).toEqual([]);
  expect((await getRequest()).status).toBe('cancelled');
});

test('a request cancelled by reopening is sent after the next completion', async () => {
  await completeJob();
  await reopenJob();
  await advanceHours(2);
  await completeAndDeliver();
  expect(server.messages).toHaveLength(1);
});

test('a refused request goes to the corrected email after the next completion', async () => {
  await updateContact({ email: 'nobody@mail.invalid' });
  await completeAndDeliver();
  await updateContact({ email: 'corrected@example.com' });
  await completeAndDeliver();
  expect(server.messages).toMatchObject([{ to: 'corrected@example.com' }]);
});

test('a completion that agreed only to an invoice makes no request', async () => {
  await completeJob({ sendInvoice: true, sendReviewRequest: false });
  expect(await account.queryRecords('reviewRequests')).toEqual([]);
});

test('a completion that syncs after two hours sends at once', async () => {
  await completeJob({ completedAt: server.now - 3 * HOUR_MS });
  await advanceHours(0);
  expect(server.messages).toHaveLength(1);
});

test('a phone clock that is ahead does not delay the request', async () => {
  await completeAndDeliver({ completedAt: server.now + 100 * HOUR_MS });
  expect(server.messages).toHaveLength(1);
});

test('no record that the Pro can read holds the link', async () => {
  await completeAndDeliver();
  const [{ id: token }] = await account.queryRecords('links');
  const records = [await getRequest(), await account.queryRecords('messages')];
  expect(JSON.stringify(records)).not.toContain(token);
});

describe('with no SMS gateway', () => {
  const listManualTexts = () =>
    account.listRecordsBy('messages', 'status', 'manual');

  beforeEach(async () => {
    server.context.gateways.sms = null;
    await updateContact(PHONE_ONLY);
    await completeAndDeliver();
  });

  test('"Text this" marks the request as sent', async () => {
    const [{ id }] = await listManualTexts();
    await account.runCommand('resolveManualMessage', {
      messageId: id,
      status: 'sent',
    });
    expect((await getRequest()).status).toBe('sent');
  });

  test('completing again leaves one text to send', async () => {
    await completeAndDeliver();
    expect(await listManualTexts()).toHaveLength(1);
  });
});
