import { SYNCED_COLLECTION_NAMES } from '../../../functions/domain/collections.js';
import { LIST_ORDERS } from '../../../src/services/sync/paging.js';
import { DECLARED_INDEXES, describeIndex } from '../../support/indexUsage.js';

const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

test.each([
  ...SYNCED_COLLECTION_NAMES.map(collection => [collection, 'seq', 'asc']),
  ...Object.entries(LIST_ORDERS).map(([collection, { field, direction }]) => [
    collection,
    field,
    direction,
  ]),
])('%s has an index by %s %s', (collection, field, direction) => {
  expect(DECLARED_INDEXES).toContain(
    describeIndex(collection, [
      { fieldPath: 'accountId', order: 'ASCENDING' },
      { fieldPath: field, order: ORDERS[direction] },
    ]),
  );
});
