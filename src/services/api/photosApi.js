import {
  buildCreateChange,
  buildUpdateChange,
} from '../../../functions/domain/sync/changes';
import { createId } from '../../utils/createId';
import { useDeleteWithImage, useQueueImage } from './mediaApi';
import { useSaveChanges } from './recordMutations';
import { useRecordsBy } from './recordQueries';

/** Returns the job's photos, oldest first. */
export const useJobPhotos = jobId =>
  [...useRecordsBy('photos', 'jobId', jobId).data].reverse();

/** Returns the published broadcasts that show `photo`. */
export const usePhotoBroadcasts = photo =>
  useRecordsBy('broadcasts', 'jobId', photo.jobId).data.filter(
    ({ published, photoIds }) => published && photoIds.includes(photo.id),
  );

/** Returns `async (pickedPhoto)`. `kind` is before or after. */
export const useAddJobPhoto = (jobId, kind) => {
  const queueImage = useQueueImage();
  const { mutateAsync } = useSaveChanges(({ key, width, height }) => [
    buildCreateChange('photos', createId(), {
      jobId,
      kind,
      storageKey: key,
      width,
      height,
      takenAt: Date.now(),
    }),
  ]);
  return async pickedPhoto =>
    mutateAsync(await queueImage(pickedPhoto, 'photo'));
};

/** Takes the new kind. */
export const useSetPhotoKind = photo =>
  useSaveChanges(kind => [buildUpdateChange('photos', photo, { kind })]);

/** Returns `async ()`. The server takes the photo out of its broadcasts when the edit arrives. */
export const useDeletePhoto = photo =>
  useDeleteWithImage('photos', photo, photo.storageKey);
