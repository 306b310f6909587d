// The building blocks of each feature's query hooks. Screens use the features' named hooks.
import { useNavigation } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { compareNewestFirst } from '../../../functions/domain/arrays';
import { useAccountData } from '../../context/SessionContext';
import { fetchPage, readLocalPage, shouldPageLocally } from '../sync/paging';
import { UNCACHED_QUERY_OPTIONS } from './queryClient';
import { dependsOnCollections, queryKeys } from './queryKeys';
import { useSyncStatus } from './syncApi';

const acceptAll = () => true;

/**
 * Queries the record store with the synchronous `select(records)`, which must not return
 * undefined. `data` is there on the first render and follows changes to `collections`.
 */
export const useRecordQuery = ({
  name,
  params = null,
  collections,
  select,
  enabled = true,
}) => {
  const { records } = useAccountData();
  const queryFn = () => select(records);
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: queryKeys.records(collections, name, params),
    queryFn,
    initialData: queryFn,
    enabled,
  });
};

/**
 * Like `useRecordQuery`, for a costly `select`. Changes made while its screen is covered apply
 * on return. `useIsFocused` would instead re-render the screen as the next one opens.
 */
export const useFocusedRecordQuery = options => {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      navigation.addListener('focus', () =>
        queryClient.refetchQueries({
          predicate: ({ state }) => state.isInvalidated,
          fetchStatus: 'idle',
        }),
      ),
    [navigation, queryClient],
  );
  return useRecordQuery({ ...options, enabled: () => navigation.isFocused() });
};

/** `data` is the record, or null when it does not exist on this device. */
export const useRecord = (collection, id) =>
  useRecordQuery({
    name: 'record',
    params: id,
    collections: [collection],
    select: records => records.getRecord(collection, id),
  });

/** `data` is the records whose `field` equals `value`, newest first. */
export const useRecordsBy = (collection, field, value) =>
  useRecordQuery({
    name: 'recordsBy',
    params: { field, value },
    collections: [collection],
    select: records =>
      records.listRecordsBy(collection, field, value).sort(compareNewestFirst),
  });

/**
 * Pages through a collection by 50, in its `LIST_ORDERS` order. `params` must hold every
 * value that `filter(record)` reads. Returns the `list` that `PagedList` takes.
 */
export const useRecordPages = ({
  name,
  params = null,
  collection,
  filter = acceptAll,
}) => {
  const accountData = useAccountData();
  const isLocal = useSyncStatus(() => shouldPageLocally(accountData));
  const list = { collection, filter };
  const { data, error, isPending, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      ...UNCACHED_QUERY_OPTIONS,
      queryKey: queryKeys.records([collection], name, {
        params,
        isLocal,
      }),
      queryFn: ({ pageParam }) => fetchPage(accountData, list, pageParam),
      initialPageParam: null,
      getNextPageParam: page => page.nextCursor,
      initialData: isLocal
        ? () => ({
            pages: [readLocalPage(accountData, list, null)],
            pageParams: [null],
          })
        : undefined,
    });
  const rows = useMemo(
    () => data?.pages.flatMap(page => page.rows) ?? [],
    [data],
  );
  return {
    rows,
    error,
    isLoading: isPending,
    hasMore: hasNextPage,
    loadMore: () => fetchNextPage({ cancelRefetch: false }),
    retry: refetch,
  };
};

/** Refreshes record queries when the store changes, once per batch of synchronous changes. */
export const useRecordInvalidation = () => {
  const { records } = useAccountData();
  const queryClient = useQueryClient();

  useLayoutEffect(() => {
    const changedCollections = new Set();
    const invalidateQueries = () => {
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) =>
          dependsOnCollections(queryKey, changedCollections),
      });
      changedCollections.clear();
    };
    const unsubscribe = records.subscribe(collection => {
      if (changedCollections.size === 0) {
        queueMicrotask(invalidateQueries);
      }
      changedCollections.add(collection);
    });
    return () => {
      unsubscribe();
      // The next account must not see this one's cached results.
      queryClient.removeQueries();
    };
  }, [records, queryClient]);
};
