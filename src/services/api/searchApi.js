import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { getSourceKey } from '../../../functions/domain/contacts/sources';
import { useAccountData } from '../../context/SessionContext';
import { buildContactIndexes } from '../sync/buildContactIndexes';
import { PAGE_SIZE } from '../sync/paging';
import { findExcerpt } from '../sync/search/contactText';
import { findSimilarContacts } from '../sync/search/findSimilarContacts';
import {
  SEARCHED_COLLECTIONS,
  getSearchIndex,
} from '../sync/search/SearchIndex';
import { parseTerms } from '../sync/search/terms';
import {
  useFocusedRecordQuery,
  useRecordPages,
  useRecordQuery,
} from './recordQueries';
import { useIsFilled } from './syncApi';

const WARM_UP_DELAY_MS = 1000;

const subscribeToNothing = () => () => {};

/** Builds the contact indexes shortly after the first screen is drawn. */
export const useSearchWarmUp = () => {
  const { records } = useAccountData();
  useEffect(() => {
    const timer = setTimeout(
      () => buildContactIndexes(records),
      WARM_UP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [records]);
};

/** Does not build the index unless `isNeeded`. */
const useIsIndexing = isNeeded => {
  const { records } = useAccountData();
  const index = isNeeded ? getSearchIndex(records) : null;
  return useSyncExternalStore(
    index?.subscribe ?? subscribeToNothing,
    () => index !== null && !index.isComplete,
  );
};

/**
 * Returns the `list` of contacts that `PagedList` takes, plus `isPartial` while some contacts cannot
 * be searched yet. `order` is name or activity; a null `kind`, `stage` or `source` accepts any.
 */
export const useContactSearch = ({
  query,
  order = 'name',
  kind = null,
  stage = null,
  source = null,
  archived = false,
}) => {
  const filterParams = { kind, stage, source, archived };
  const filter = contact =>
    contact.archived === archived &&
    (kind === null || contact.kind === kind) &&
    (stage === null || contact.stage === stage) &&
    (source === null || getSourceKey(contact.source) === getSourceKey(source));
  const terms = parseTerms(query);
  const usesIndex = terms.length > 0 || order !== 'name';
  const isIndexing = useIsIndexing(terms.length > 0);
  const isFilled = useIsFilled();

  const searchKey = JSON.stringify({ terms, order, filterParams });
  const [paging, setPaging] = useState(null);
  const rowCount =
    paging?.searchKey === searchKey ? paging.rowCount : PAGE_SIZE;

  const alphabeticalList = useRecordPages({
    name: 'contacts',
    params: filterParams,
    collection: 'contacts',
    filter,
  });
  const { data: results } = useFocusedRecordQuery({
    name: 'contactSearch',
    params: { searchKey, rowCount, isIndexing },
    collections: usesIndex ? SEARCHED_COLLECTIONS : [],
    select: records => {
      if (!usesIndex) {
        return null;
      }
      const contacts = getSearchIndex(records).findContacts({
        terms,
        order,
        filter,
        limit: rowCount + 1,
      });
      return {
        rows: contacts.slice(0, rowCount),
        hasMore: contacts.length > rowCount,
      };
    },
  });

  if (!results) {
    return { ...alphabeticalList, isPartial: false };
  }
  return {
    ...results,
    isPartial: isIndexing || !isFilled,
    loadMore: () => setPaging({ searchKey, rowCount: rowCount + PAGE_SIZE }),
  };
};

/** Returns `getExcerpt(contact)`: the line of a note, job or detail that `query` matched, or ''. */
export const useExcerptFinder = query => {
  const { records } = useAccountData();
  return useMemo(() => {
    const terms = parseTerms(query);
    return contact => findExcerpt(records, contact, terms);
  }, [records, query]);
};

/** Returns up to three contacts who may be the person being typed. */
export const useSimilarContacts = ({ name, phone, email }) => {
  const isIndexing = useIsIndexing(Boolean(name || phone || email));
  return useRecordQuery({
    name: 'similarContacts',
    params: { name, phone, email, isIndexing },
    collections: ['contacts'],
    select: records => findSimilarContacts(records, { name, phone, email }),
  }).data;
};
