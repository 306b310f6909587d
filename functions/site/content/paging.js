// Lists are paged by cursor, because Firestore bills every document that an offset skips.
import { FieldPath } from 'firebase-admin/firestore';
import { isValidId } from '../../domain/fields.js';
import { PageError } from '../errors.js';

const PAGE_SIZE = 9;

// The `page` parameter is the page number, then the instant and id of the preceding record.
const PAGE_PARAMETER_PATTERN = /^([1-9]\d{0,5})-(\d{1,15})-(.+)$/;

const parsePageParameter = parameter => {
  if (parameter === undefined) {
    return { number: 1, cursor: null };
  }
  const [, number, instant, id] = PAGE_PARAMETER_PATTERN.exec(parameter) ?? [];
  if (!isValidId(id)) {
    throw new PageError(404);
  }
  return { number: Number(number), cursor: [Number(instant), id] };
};

/** Returns the newest `limit` records of `list`, `{collection, orderField, filter?}`, after `cursor`. */
export const readNewest = (reader, list, limit, cursor = null) =>
  reader.queryRecords(list.collection, accountQuery => {
    const query = (list.filter?.(accountQuery) ?? accountQuery)
      .orderBy(list.orderField, 'desc')
      .orderBy(FieldPath.documentId(), 'desc')
      .limit(limit);
    return cursor ? query.startAfter(...cursor) : query;
  });

/**
 * Returns the page of `list` that `parameter` names: `{records, number, search, nextSearch}`.
 * `search` is its own query string, and `nextSearch` that of the next page or null.
 */
export const readListPage = async (reader, list, parameter) => {
  const { number, cursor } = parsePageParameter(parameter);
  const records = await readNewest(reader, list, PAGE_SIZE + 1, cursor);
  if (cursor && records.length === 0) {
    throw new PageError(404);
  }
  const last = records[PAGE_SIZE - 1];
  return {
    records: records.slice(0, PAGE_SIZE),
    number,
    search: cursor ? `?page=${parameter}` : '',
    nextSearch:
      records.length > PAGE_SIZE
        ? `?page=${number + 1}-${last[list.orderField]}-${last.id}`
        : null,
  };
};
