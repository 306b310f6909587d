import { buildRecord } from '../../../functions/domain/collections.js';
import { buildHistory } from '../../../functions/domain/contacts/history.js';

const getHistory = fieldsByCollection =>
  buildHistory(collection =>
    (fieldsByCollection[collection] ?? []).map(fields =>
      buildRecord(collection, fields, 100),
    ),
  );

test('the timeline orders every kind by when it happened, newest first', () => {
  const { timeline } = getHistory({
    notes: [{ createdAt: 3 }],
    jobs: [{ start: 1 }],
    quotes: [{ sentAt: 4 }],
    invoices: [{ sentAt: 5 }],
    webRequests: [{ createdAt: 2 }],
  });
  expect(timeline.map(({ collection }) => collection)).toEqual([
    'invoices',
    'quotes',
    'notes',
    'webRequests',
    'jobs',
  ]);
});

test('the last job is the latest completed one', () => {
  const jobs = [
    { status: 'completed', start: 1 },
    { status: 'completed', start: 2 },
    { status: 'cancelled', start: 3 },
    { status: 'scheduled', start: 4 },
  ];
  expect(getHistory({ jobs }).lastJobAt).toBe(2);
});

test('drafts, voids and overpayments do not change the balance', () => {
  const invoices = [
    { status: 'paid', totalCents: 27671, amountPaidCents: 30000 },
    { status: 'partially_paid', totalCents: 11091, amountPaidCents: 1000 },
    { status: 'draft', totalCents: 500 },
    { status: 'void', totalCents: 700 },
  ];
  expect(getHistory({ invoices })).toMatchObject({
    paidCents: 31000,
    balanceCents: 10091,
  });
});

test('a version of a deleted note is not a conflict', () => {
  expect(
    getHistory({ notes: [{ id: 'version', versionOf: 'deleted' }] })
      .noteConflicts,
  ).toEqual([]);
});
