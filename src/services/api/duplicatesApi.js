import { useQuery } from '@tanstack/react-query';
import { HISTORY_COLLECTIONS } from '../../../functions/domain/contacts/history';
import { MAX_ITEMS } from '../../../functions/domain/limits';
import { buildUpdateChange } from '../../../functions/domain/sync/changes';
import { findDuplicates } from '../../../functions/domain/transfer/findDuplicates';
import { yieldToEventLoop } from '../../../functions/domain/slices';
import { useAccountData } from '../../context/SessionContext';
import { UNCACHED_QUERY_OPTIONS } from './queryClient';
import { queryKeys } from './queryKeys';
import { useCommand, useSaveChanges } from './recordMutations';
import { useRecordQuery } from './recordQueries';
import { useIsFilled } from './syncApi';

const JOB_COLLECTIONS = ['photos', 'broadcasts', 'reviews'];

/** Returns the `list` of likely duplicates that `PagedList` takes; see `findDuplicates`. */
export const useDuplicates = () => {
  const { records } = useAccountData();
  const { data, error, isPending, refetch } = useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: queryKeys.records(['contacts'], 'duplicates'),
    queryFn: async () => {
      // Lets the screen appear before the first slice of the search.
      await yieldToEventLoop();
      return findDuplicates(records.listRecords('contacts'));
    },
    enabled: useIsFilled(),
  });
  return { rows: data ?? [], error, isLoading: isPending, retry: refetch };
};

/** Takes `{contactIds: [first, second], isDistinct}`. Both sides are marked, so the mark survives a merge of either. */
export const useMarkDistinct = () =>
  useSaveChanges(({ contactIds, isDistinct }, records) =>
    contactIds
      .map(id => records.getRecord('contacts', id))
      .filter(Boolean)
      .map(contact => {
        const otherId = contactIds.find(id => id !== contact.id);
        const ids = contact.distinctFromIds.filter(id => id !== otherId);
        return buildUpdateChange('contacts', contact, {
          distinctFromIds: isDistinct
            ? [...ids, otherId].slice(-MAX_ITEMS.contactDetails)
            : ids,
        });
      }),
  );

/** `data` maps a collection name to the number of its records that belong to `contactIds`. */
export const useHistoryCounts = contactIds =>
  useRecordQuery({
    name: 'historyCounts',
    params: contactIds,
    collections: [...HISTORY_COLLECTIONS, ...JOB_COLLECTIONS],
    select: records => {
      const listChildren = (collection, field, ids) =>
        ids.flatMap(id => records.listRecordsBy(collection, field, id));
      const countChildren = (collections, field, ids) =>
        collections.map(name => [name, listChildren(name, field, ids).length]);
      const jobIds = listChildren('jobs', 'contactId', contactIds).map(
        ({ id }) => id,
      );
      return Object.fromEntries([
        ...countChildren(HISTORY_COLLECTIONS, 'contactId', contactIds),
        ...countChildren(JOB_COLLECTIONS, 'jobId', jobIds),
      ]);
    },
  });

/** Takes `{survivorId, duplicateId}`. */
export const useMergeContacts = () => useCommand('mergeContacts');

/** Takes `{contactId}`. */
export const useDeleteContact = () => useCommand('deleteContact');
