import { useMutation } from '@tanstack/react-query';
import {
  listChosenPhotos,
  sortPhotos,
} from '../../../functions/domain/broadcasts/photos';
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChange,
} from '../../../functions/domain/sync/changes';
import { useAccount } from '../../context/AccountContext';
import { createId } from '../../utils/createId';
import { useWaitForUploads } from './mediaApi';
import { useCommand, useSaveChanges } from './recordMutations';
import { useRecordPages, useRecordQuery } from './recordQueries';

/** `published` is true, false, or null for all. */
export const useBroadcastPages = published =>
  useRecordPages({
    name: 'broadcasts',
    params: published,
    collection: 'broadcasts',
    filter: broadcast =>
      published === null || broadcast.published === published,
  });

export const useCompletedJobPages = () =>
  useRecordPages({
    name: 'completedJobs',
    collection: 'jobs',
    filter: job => job.status === 'completed',
  });

/**
 * `data` is the records that a post is made from, `{account, page, job, contact, photos, broadcast}`,
 * or null when they are not on this device. Without `broadcastId`, `broadcast` is the job's, or null.
 */
export const useBroadcastSource = ({ jobId, broadcastId = null }) => {
  const { id: accountId } = useAccount();
  return useRecordQuery({
    name: 'broadcastSource',
    params: { jobId, broadcastId },
    collections: [
      'accounts',
      'businessPages',
      'jobs',
      'contacts',
      'photos',
      'broadcasts',
    ],
    select: records => {
      const page = records.getRecord('businessPages', accountId);
      const job = records.getRecord('jobs', jobId);
      const broadcast = records
        .listRecordsBy('broadcasts', 'jobId', jobId)
        .find(({ id }) => !broadcastId || id === broadcastId);
      if (!page || !job || (broadcastId && !broadcast)) {
        return null;
      }
      return {
        account: records.getRecord('accounts', accountId),
        page,
        job,
        contact: records.getRecord('contacts', job.contactId),
        photos: sortPhotos(records.listRecordsBy('photos', 'jobId', jobId)),
        broadcast: broadcast ?? null,
      };
    },
  });
};

/** Takes the form's values and resolves to the broadcast's id. */
export const useSaveBroadcastDraft = ({ job, broadcast }) =>
  useSaveChanges(values => [
    broadcast
      ? buildUpdateChange('broadcasts', broadcast, values)
      : buildCreateChange('broadcasts', createId(), {
          ...values,
          jobId: job.id,
        }),
  ]);

/** Takes the form's values. An unpublished post is saved first, so a failure leaves a draft. */
export const usePublishBroadcast = source => {
  const { broadcast, photos } = source;
  const saveDraft = useSaveBroadcastDraft(source);
  const waitForUploads = useWaitForUploads();
  const publishCommand = useCommand('publishBroadcast');
  return useMutation({
    mutationFn: async values => {
      const chosenPhotos = listChosenPhotos(photos, values.photoIds);
      const changes = { ...values, photoIds: chosenPhotos.map(({ id }) => id) };
      const broadcastId = broadcast?.published
        ? broadcast.id
        : await saveDraft.mutateAsync(changes);
      await waitForUploads(chosenPhotos.map(photo => photo.storageKey));
      return publishCommand.mutateAsync({ broadcastId, changes });
    },
  });
};

/** Takes `{broadcastId}`. */
export const useUnpublishBroadcast = () => useCommand('unpublishBroadcast');

export const useDeleteBroadcast = () =>
  useSaveChanges(broadcast => [buildDeleteChange('broadcasts', broadcast)]);
