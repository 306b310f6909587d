import { DAY_MS, HOUR_MS, addDays } from '../../functions/domain/dates.js';
import { attachDueSubmissions } from '../../functions/features/webRequests/attachSubmission.js';
import { HOURLY_LIMIT_PER_BUSINESS } from '../../functions/site/visitorForm.js';
import { countReads } from '../support/countReads.js';
import { listHtmlErrors } from '../support/htmlErrors.js';
import { buildRange, openMondayBookings } from '../support/schedule.js';
import { fetchPage } from '../support/siteClient.js';
import { setUpTestServer } from '../support/testServer.js';

const MONDAY = '2027-03-08';
const VISITOR = {
  name: 'Avery Sample',
  email: 'avery@example.com',
  message: 'Dripping <b>tap</b>',
};

const server = setUpTestServer();
let account;

beforeEach(async () => {
  server.now = Date.parse('2027-03-05T12:00Z');
  account = await server.createAccount();
  await openMondayBookings(account);
});

const getStart = hour => buildRange(account, MONDAY, hour).start;

const fetchBookingPage = (suffix = '', options = {}) =>
  fetchPage(`${server.siteUrl}/${account.slug}/book${suffix}`, {
    redirect: 'follow',
    ...options,
  });

const postBooking = fields =>
  fetchBookingPage('', {
    method: 'POST',
    body: new URLSearchParams({ ...VISITOR, start: getStart(12), ...fields }),
  });

const listBookedJobs = async () => {
  await attachDueSubmissions(server.context);
  return account.listRecordsBy('jobs', 'source', 'web_booking');
};

const blockAllSlots = () =>
  account.createRecord('jobs', {
    start: server.now - DAY_MS,
    end: server.now + 40 * DAY_MS,
  });

test('a booking makes a lead and a requested job', async () => {
  const { $ } = await postBooking();
  expect($('main').text()).toContain('Monday, March 8 at 12:00 PM MST');
  const [job] = await listBookedJobs();
  expect(job).toMatchObject({
    status: 'requested',
    title: VISITOR.message,
    ...buildRange(account, MONDAY, 12),
  });
  expect(await account.getRecord('contacts', job.contactId)).toMatchObject({
    name: VISITOR.name,
    kind: 'lead',
  });
});

test('a form sent twice makes one job', async () => {
  await Promise.all([postBooking(), postBooking()]);
  expect(await listBookedJobs()).toHaveLength(1);
});

test.each([
  ['2027-03-08', 'Mountain Standard Time'],
  ['2027-03-15', 'Mountain Daylight Time'],
])('the page for %s names %s', async (date, zoneName) => {
  const { $ } = await fetchBookingPage(`?date=${date}`);
  expect($('main').text()).toContain(`Times are in ${zoneName}.`);
});

test("another account's job blocks no slot", async () => {
  const otherAccount = await server.createAccount();
  await otherAccount.createRecord('jobs', buildRange(account, MONDAY, 12));
  const { $ } = await fetchBookingPage();
  expect($('.slots a')).toHaveLength(8);
});

test('case D4: a stale form is refused and keeps what was typed', async () => {
  await openMondayBookings(account, { bufferMin: 15 });
  await account.createRecord('jobs', buildRange(account, MONDAY, 11));
  const { status, $ } = await postBooking();
  expect(status).toBe(409);
  expect($('[role=alert]').text()).toContain('Slot no longer available');
  expect($('#message').val()).toBe(VISITOR.message);
  expect(await listBookedJobs()).toEqual([]);
});

test('a start that was never offered is refused', async () => {
  const starts = [
    getStart(12.5),
    getStart(17),
    getStart(12) - 7 * DAY_MS,
    getStart(12) + 70 * DAY_MS,
    'noon',
    '',
  ];
  for (const start of starts) {
    const { status } = await postBooking({ start });
    expect({ start, status }).toEqual({ start, status: 409 });
  }
});

test('a slot that is now under two hours away is refused', async () => {
  server.now = getStart(12) - 2 * HOUR_MS + 1;
  expect((await postBooking()).status).toBe(409);
});

test('an invalid form keeps its slot', async () => {
  const { status, $ } = await postBooking({ email: '' });
  expect(status).toBe(422);
  expect($('[name=start]').val()).toBe(String(getStart(12)));
});

test('with no slot left, a stale form can be sent as a request', async () => {
  await blockAllSlots();
  const { $ } = await postBooking();
  expect($('form').attr('action')).toContain(`/${account.slug}/request`);
  expect($('#name').val()).toBe(VISITOR.name);
});

test('a filled honeypot books nothing', async () => {
  expect((await postBooking({ referenceCode: 'x' })).status).toBe(200);
  expect(await listBookedJobs()).toEqual([]);
});

test("bookings have the request form's rate limit", async () => {
  for (let count = 0; count < HOURLY_LIMIT_PER_BUSINESS; count += 1) {
    await postBooking();
  }
  expect((await postBooking()).status).toBe(429);
});

test('the page is 404 without open hours', async () => {
  await openMondayBookings(account, { closed: true });
  expect((await fetchBookingPage()).status).toBe(404);
});

test.each(['?date=tomorrow', '?date=a&date=b', '/sent?start=1e99'])(
  '%s falls back to a usable page',
  async suffix => {
    const { status, body } = await fetchBookingPage(suffix);
    expect(status).toBe(200);
    expect(body).not.toContain('Invalid');
  },
);

test("the page's reads do not grow with the account's history", async () => {
  await account.createRecord('jobs', buildRange(account, MONDAY, 9));
  const expected = await countReads(fetchBookingPage);
  await account.createRecords(
    'jobs',
    Array.from({ length: 200 }, (_, index) =>
      buildRange(account, addDays('2027-03-01', -index), 9),
    ),
  );
  expect(await countReads(fetchBookingPage)).toBe(expected);
});

test('every state of the page is valid HTML', async () => {
  const pages = await Promise.all([
    fetchBookingPage(),
    fetchBookingPage('?date=2027-03-09'),
    fetchBookingPage(`?start=${getStart(12)}`),
    postBooking({ name: '' }),
    postBooking({ start: '' }),
    postBooking(),
  ]);
  await blockAllSlots();
  pages.push(await fetchBookingPage(), await postBooking());

  for (const { body } of pages) {
    expect(await listHtmlErrors(body)).toEqual([]);
  }
});
