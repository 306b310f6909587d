import { sumBy } from '../arrays.js';
import { computeBalance } from '../money.js';

const getCreatedAt = record => record.createdAt;
const getSentAt = record => record.sentAt ?? record.createdAt;

const INSTANT_GETTERS = {
  notes: getCreatedAt,
  jobs: job => job.start ?? job.completedAt ?? job.createdAt,
  quotes: getSentAt,
  invoices: getSentAt,
  webRequests: getCreatedAt,
};

/** The collections whose records belong to a contact's timeline. */
export const HISTORY_COLLECTIONS = Object.keys(INSTANT_GETTERS);

/** A version whose note has been deleted is an ordinary note. */
const listNoteConflicts = notes =>
  notes
    .filter(version => version.versionOf !== null)
    .map(version => ({
      version,
      note: notes.find(({ id }) => id === version.versionOf),
    }))
    .filter(({ note }) => note);

/**
 * Builds a contact's page from `listRecords(collection)`, their records. `timeline` is
 * `{id, collection, record, instant}`, newest first, without the pinned notes.
 */
export const buildHistory = listRecords => {
  const timeline = HISTORY_COLLECTIONS.flatMap(collection =>
    listRecords(collection)
      .filter(record => !record.pinned)
      .map(record => ({
        id: `${collection}/${record.id}`,
        collection,
        record,
        instant: INSTANT_GETTERS[collection](record),
      })),
  ).sort((first, second) => second.instant - first.instant);
  const invoices = listRecords('invoices');
  return {
    timeline,
    lastJobAt:
      timeline.find(
        ({ collection, record }) =>
          collection === 'jobs' && record.status === 'completed',
      )?.instant ?? null,
    paidCents: sumBy(invoices, invoice => invoice.amountPaidCents),
    balanceCents: sumBy(invoices, computeBalance),
    noteConflicts: listNoteConflicts(listRecords('notes')),
  };
};
