import { foldText } from '../../../functions/domain/text';
import { convertToLocalRecord } from './LocalCopy';
import { SortedIndex } from './SortedIndex';

export const PAGE_SIZE = 50;

// `field` and `direction` order the Firestore query; `getKey` orders the local copy.
const NEWEST_FIRST = {
  field: 'createdAt',
  direction: 'desc',
  getKey: record => -record.createdAt,
};
const BY_NAME = {
  field: 'name',
  direction: 'asc',
  getKey: record => foldText(record.name),
};

/** The order of each paged collection. Each needs an index in firestore.indexes.json. */
export const LIST_ORDERS = {
  broadcasts: NEWEST_FIRST,
  contacts: BY_NAME,
  invoices: NEWEST_FIRST,
  jobs: NEWEST_FIRST,
  lineItems: BY_NAME,
  qualifications: NEWEST_FIRST,
  quotes: NEWEST_FIRST,
  reviews: NEWEST_FIRST,
  supportMessages: NEWEST_FIRST,
};

const buildPage = rows => ({ rows, nextCursor: rows[PAGE_SIZE - 1] ?? null });

const readLocalRows = (records, { collection, filter }, lastRow) => {
  const { getKey } = LIST_ORDERS[collection];
  const index = records.getIndex(
    `sorted ${collection}`,
    () => new SortedIndex(records, collection, getKey),
  );
  const cursor = lastRow && { key: getKey(lastRow), id: lastRow.id };
  return index
    .listEntriesAfter(cursor, PAGE_SIZE, filter)
    .map(({ record }) => record);
};

const fetchRemotePage = async (
  { remote, records },
  { collection, filter },
  lastRow,
) => {
  const rows = [];
  let cursor = lastRow;
  do {
    const documents = await remote.fetchDocuments(collection, {
      ...LIST_ORDERS[collection],
      cursor,
      count: PAGE_SIZE,
    });
    rows.push(
      ...documents
        .filter(({ deleted }) => !deleted)
        .map(convertToLocalRecord)
        .filter(filter),
    );
    cursor = documents[PAGE_SIZE - 1];
  } while (cursor && rows.length < PAGE_SIZE);

  const page = buildPage(rows.slice(0, PAGE_SIZE));
  const isPending = ({ id }) => records.getRecord(collection, id)?.pending;
  const pendingRows = lastRow
    ? []
    : records.listRecords(collection).filter(isPending).filter(filter);
  return {
    ...page,
    rows: [...pendingRows, ...page.rows.filter(row => !isPending(row))],
  };
};

/** Lists come from Firestore only while the first fill is running. */
export const shouldPageLocally = ({ engine }) =>
  engine.status.isFilled || engine.status.isOffline;

export const readLocalPage = ({ records }, list, cursor) =>
  buildPage(readLocalRows(records, list, cursor));

/** Returns `{rows, nextCursor}`: the 50 rows of `list`, `{collection, filter}`, after `cursor`. */
export const fetchPage = async (accountData, list, cursor) =>
  shouldPageLocally(accountData)
    ? readLocalPage(accountData, list, cursor)
    : fetchRemotePage(accountData, list, cursor);
