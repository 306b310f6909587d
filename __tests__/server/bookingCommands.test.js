import { requestBooking } from '../../dev/seed/seedSchedule.js';
import { deliverDueMessages } from '../../functions/features/messages/deliverMessage.js';
import { buildRange, openMondayBookings } from '../support/schedule.js';
import { setUpTestServer } from '../support/testServer.js';

const MONDAY = '2027-03-08';
const AVERY = { name: 'Avery Sample', email: 'avery@example.com' };
const BLAKE = { name: 'Blake Example', email: 'blake@example.com' };

const server = setUpTestServer();
let account;

beforeEach(async () => {
  server.now = Date.parse('2027-03-05T12:00Z');
  account = await server.createAccount();
  await openMondayBookings(account);
});

const requestHour = (visitor, hour) =>
  requestBooking(account, { ...visitor, ...buildRange(account, MONDAY, hour) });

const confirmBooking = job =>
  account.runCommand('confirmBooking', { jobId: job.id });
const declineBooking = job =>
  account.runCommand('declineBooking', { jobId: job.id });
const readStatus = async job =>
  (await account.getRecord('jobs', job.id)).status;
const readContact = job => account.getRecord('contacts', job.contactId);

const deliverMessagesTo = async recipient => {
  await deliverDueMessages(server.context);
  return server.messages.filter(({ to }) => to === recipient);
};

const expectRebookMessage = async ({ email }, text) => {
  const messages = await deliverMessagesTo(email);
  expect(messages).toHaveLength(1);
  expect(messages[0].text).toContain(text);
  expect(messages[0].text).toContain(`${server.siteUrl}/${account.slug}/book`);
};

test('confirming schedules the job and wins the lead', async () => {
  const job = await requestHour(AVERY, 14);
  await confirmBooking(job);
  expect(await readStatus(job)).toBe('scheduled');
  expect(await readContact(job)).toMatchObject({
    kind: 'customer',
    stage: 'won',
  });
});

test('confirming twice tells the customer once', async () => {
  const job = await requestHour(AVERY, 14);
  await confirmBooking(job);
  await deliverDueMessages(server.context);
  await confirmBooking(job);
  expect(await deliverMessagesTo(AVERY.email)).toMatchObject([
    { subject: 'Booking confirmed: Monday, March 8 at 2:00 PM MST' },
  ]);
});

test('a customer who gave only a phone gets a text', async () => {
  await confirmBooking(
    await requestHour({ name: AVERY.name, phone: '303 555 0142' }, 14),
  );
  expect(await deliverMessagesTo('+13035550142')).toMatchObject([
    { text: expect.stringContaining('has confirmed your booking') },
  ]);
});

test("the answer goes to the typed email and omits a known contact's address", async () => {
  const phone = '(303) 555-0142';
  const contact = await account.createRecord('contacts', {
    ...AVERY,
    phone,
    address: '12 Example Court',
  });
  const job = await requestHour(
    { ...AVERY, phone, email: 'new@example.com' },
    14,
  );
  await confirmBooking(job);
  const [message] = await deliverMessagesTo('new@example.com');
  expect(job).toMatchObject({
    contactId: contact.id,
    address: contact.address,
  });
  expect(JSON.stringify(message)).not.toContain(contact.address);
});

test('case D6: of two overlapping requests confirmed at once, exactly one is scheduled', async () => {
  const jobs = [await requestHour(AVERY, 14), await requestHour(BLAKE, 14.5)];
  const results = await Promise.allSettled(jobs.map(confirmBooking));
  const statuses = await Promise.all(jobs.map(readStatus));
  expect(statuses.sort()).toEqual(['cancelled', 'scheduled']);
  expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    'Slot no longer available',
  ]);
});

test('the request that loses a slot is told, and stays a lead', async () => {
  const winner = await requestHour(AVERY, 14);
  const loser = await requestHour(BLAKE, 14);
  expect(await confirmBooking(winner)).toEqual({ displacedCount: 1 });
  await expectRebookMessage(BLAKE, 'Slot no longer available');
  expect(await readContact(loser)).toMatchObject({
    kind: 'lead',
    stage: 'new',
  });
});

test.each([
  [0, 'requested'],
  [15, 'cancelled'],
])(
  'with a buffer of %i, a request for the next slot is left %s',
  async (bufferMin, expected) => {
    await openMondayBookings(account, { bufferMin });
    const nextJob = await requestHour(BLAKE, 15);
    await confirmBooking(await requestHour(AVERY, 14));
    expect(await readStatus(nextJob)).toBe(expected);
  },
);

test("confirming over the Pro's own job is refused and keeps the request", async () => {
  const job = await requestHour(AVERY, 14);
  await account.createRecord('jobs', buildRange(account, MONDAY, 13, 14.5));
  await expect(confirmBooking(job)).rejects.toThrow('Slot no longer available');
  expect(await readStatus(job)).toBe('requested');
});

test('a request whose time has passed cannot be confirmed', async () => {
  const job = await requestHour(AVERY, 14);
  server.now = job.end;
  await expect(confirmBooking(job)).rejects.toThrow('That time has passed');
});

test('declining cancels the job and sends a link to choose again', async () => {
  const job = await requestHour(AVERY, 14);
  await declineBooking(job);
  expect(await readStatus(job)).toBe('cancelled');
  await expectRebookMessage(AVERY, 'can’t make Monday, March 8');
});

test('declining a request whose slot is taken says so', async () => {
  const job = await requestHour(AVERY, 14);
  await account.createRecord('jobs', buildRange(account, MONDAY, 14));
  await declineBooking(job);
  await expectRebookMessage(AVERY, 'Slot no longer available');
});

test('a confirmed booking cannot be declined', async () => {
  const job = await requestHour(AVERY, 14);
  await confirmBooking(job);
  await expect(declineBooking(job)).rejects.toThrow('already confirmed');
});

describe.each(['confirmBooking', 'declineBooking'])('%s', name => {
  test("refuses another account's job", async () => {
    const job = await requestHour(AVERY, 14);
    const otherAccount = await server.createAccount();
    await expect(
      otherAccount.runCommand(name, { jobId: job.id }),
    ).rejects.toMatchObject({ code: 'not-found' });
    expect(await readStatus(job)).toBe('requested');
  });

  test("refuses an accepted quote's job", async () => {
    const job = await account.createRecord('jobs', { status: 'requested' });
    await expect(account.runCommand(name, { jobId: job.id })).rejects.toThrow(
      'not a booking request',
    );
  });
});

test('a decline names the time that the customer asked for, although the job was moved', async () => {
  const job = await requestHour(AVERY, 14);
  await account.updateRecord('jobs', job.id, buildRange(account, MONDAY, 9));
  await declineBooking(job);
  await expectRebookMessage(AVERY, 'March 8 at 2:00 PM');
});

test("a request moved to a known customer is confirmed to them after the visitor's lead is deleted", async () => {
  const job = await requestHour(AVERY, 14);
  const customer = await account.createRecord('contacts', BLAKE);
  await account.updateRecord('jobs', job.id, { contactId: customer.id });
  await account.runCommand('deleteContact', { contactId: job.contactId });
  await confirmBooking(job);
  expect(await deliverMessagesTo(BLAKE.email)).toHaveLength(1);
});
