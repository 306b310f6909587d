import { buildRecord } from '../../functions/domain/collections.js';
import { HOUR_MS, getInstant } from '../../functions/domain/dates.js';
import {
  buildAgenda,
  listOverlappingJobs,
  listOverdueJobs,
  listTodayJobs,
  listWeekDates,
} from '../../functions/domain/jobs/agenda.js';
import { planCompletion } from '../../functions/domain/jobs/completion.js';
import { formatRange } from '../../functions/domain/jobs/times.js';
import {
  getCompletionStageFields,
  getEditedFields,
  getStartedFields,
} from '../../functions/domain/jobs/transitions.js';

const TIMEZONE = 'America/Denver';

const getMarchTime = (day, hour) =>
  getInstant(`2027-03-${day}`, hour * 60, TIMEZONE);
const buildJob = fields => buildRecord('jobs', fields, 0);
const buildContact = fields => buildRecord('contacts', fields, 0);

const MORNING = { start: getMarchTime(15, 9), end: getMarchTime(15, 11) };

describe('the agenda', () => {
  const listAgendaDates = job =>
    buildAgenda([buildJob(job)], listWeekDates('2027-03-17'), TIMEZONE)
      .filter(day => day.jobs.length > 0)
      .map(day => day.date);

  test('lists a job on each day that it spans', () => {
    const job = { start: getMarchTime(13, 15), end: getMarchTime(15, 10) };
    expect(listAgendaDates(job)).toEqual(['2027-03-14', '2027-03-15']);
  });

  test("keeps a job that ends at the account's midnight on one day", () => {
    const job = { start: getMarchTime(15, 22), end: getMarchTime(16, 0) };
    expect(listAgendaDates(job)).toEqual(['2027-03-15']);
  });

  test('omits a cancelled job', () => {
    expect(listAgendaDates({ ...MORNING, status: 'cancelled' })).toEqual([]);
  });

  test("keeps yesterday's job in today's while it is in progress", () => {
    const started = buildJob({ ...MORNING, status: 'in_progress' });
    expect(
      listTodayJobs([started, buildJob(MORNING)], '2027-03-16', TIMEZONE),
    ).toEqual([started]);
  });

  test('finds no overlap between a job and itself or the next one', () => {
    const job = buildJob({ ...MORNING, id: 'first' });
    const nextJob = buildJob({
      id: 'next',
      start: job.end,
      end: job.end + HOUR_MS,
    });
    expect(listOverlappingJobs([job, nextJob], job)).toEqual([]);
  });

  const formatTimes = (range, options) =>
    formatRange(range, {
      timezone: TIMEZONE,
      today: '2027-01-01',
      ...options,
    }).replace(/\s/g, ' ');

  test.each([
    [{}, 'Mon, Mar 15, 9:00 AM – 11:00 AM'],
    [{ today: '2027-03-15' }, 'Today, 9:00 AM – 11:00 AM'],
    [{ today: '2028-01-01' }, 'Mar 15, 2027, 9:00 AM – 11:00 AM'],
    [{ impliedDate: '2027-03-15' }, '9:00 AM – 11:00 AM'],
  ])('formats a time given %j', (options, expected) => {
    expect(formatTimes(MORNING, options)).toBe(expected);
  });

  test.each([
    ['2027-03-15', '9:00 AM – Tue, Mar 16, 12:00 PM'],
    ['2027-03-16', 'Until 12:00 PM'],
  ])('formats a two-day job under %s', (impliedDate, expected) => {
    const range = { ...MORNING, end: getMarchTime(16, 12) };
    expect(formatTimes(range, { impliedDate })).toBe(expected);
  });
});

describe('status changes', () => {
  const now = getMarchTime(20, 12);
  const clock = { now, today: '2027-03-20' };

  test("a date schedules an accepted quote's job", () => {
    const job = buildJob({ status: 'requested' });
    expect(getEditedFields(job, MORNING, now).status).toBe('scheduled');
  });

  test('moving a booking request does not confirm it', () => {
    const job = buildJob({ status: 'requested', source: 'web_booking' });
    expect(getEditedFields(job, MORNING, now)).toEqual(MORNING);
  });

  test("a logged job's completion follows its date", () => {
    const job = buildJob({ status: 'completed', completedAt: 1 });
    expect(getEditedFields(job, MORNING, now).completedAt).toBe(MORNING.end);
  });

  test('moving an invoiced job does not complete it again', () => {
    const job = buildJob({
      status: 'completed',
      completedAt: 1,
      sendInvoice: true,
    });
    expect(getEditedFields(job, MORNING, now)).toEqual(MORNING);
  });

  test('starting a job with no date gives it the current hour', () => {
    expect(getStartedFields(buildJob(), now + 999)).toEqual({
      status: 'in_progress',
      start: now,
      end: now + HOUR_MS,
    });
  });

  test('completing a job wins the lead', () => {
    const lead = buildContact({ stage: 'new', waitingSince: 1 });
    expect(getCompletionStageFields(lead, now, clock)).toEqual({
      kind: 'customer',
      stage: 'won',
      waitingSince: null,
    });
  });

  test('logging an older job leaves a new inquiry on Call back', () => {
    const lead = buildContact({ stage: 'new', waitingSince: now });
    expect(getCompletionStageFields(lead, MORNING.end, clock)).toEqual({
      kind: 'customer',
    });
  });
});

describe('the completion plan', () => {
  const buildPlan = records =>
    planCompletion({
      job: buildJob(),
      account: { autoInvoice: true, autoReviewRequest: true },
      contact: buildContact({ email: 'avery@example.com' }),
      quote: { totalCents: 26600 },
      invoices: [],
      ...records,
    });

  test('names the amount and the recipient', () => {
    expect(buildPlan()).toMatchObject({
      sendInvoice: {
        detail: '$266.00, due in 14 days, by email to avery@example.com',
      },
      sendReviewRequest: {
        detail: 'In 2 hours, by email to avery@example.com',
      },
    });
  });

  test('uses a text for a contact with no email', () => {
    const plan = buildPlan({ contact: buildContact({ phone: '3035550142' }) });
    expect(plan.sendReviewRequest.detail).toBe(
      'In 2 hours, by text to (303) 555-0142',
    );
  });

  test.each([
    [{ quote: null }, 'Make a draft invoice', true],
    [{ job: { quoteId: 'undownloaded' }, quote: null }, 'No invoice', false],
    [{ invoices: [{ status: 'void' }] }, 'Send the invoice', true],
    [{ invoices: [{ status: 'draft' }] }, 'No new invoice', false],
    [{ invoices: [{ status: 'paid' }] }, 'No new invoice', false],
    [{ account: { autoInvoice: false } }, 'No invoice', false],
  ])('given %j says "%s"', (records, label, isOffered) => {
    expect(buildPlan(records).sendInvoice).toMatchObject({ label, isOffered });
  });

  test.each([
    [{ reviewRequest: { status: 'cancelled' } }, true],
    [{ reviewRequest: { status: 'sent' } }, false],
    [{ reviewRequest: { status: 'completed' } }, false],
    [{ account: { autoReviewRequest: false } }, false],
  ])('given %j offers a review request: %s', (records, expected) => {
    expect(buildPlan(records).sendReviewRequest.isOffered).toBe(expected);
  });
});

test('only a scheduled job that ended before today is overdue', () => {
  const midnight = Date.parse('2027-03-05T07:00:00Z');
  const overdueJob = { status: 'scheduled', start: 0, end: midnight };
  const jobs = [
    overdueJob,
    { ...overdueJob, end: midnight + 1 },
    { ...overdueJob, status: 'completed' },
    { ...overdueJob, start: null, end: null },
  ];
  expect(listOverdueJobs(jobs, '2027-03-05', 'America/Denver')).toEqual([
    overdueJob,
  ]);
});
