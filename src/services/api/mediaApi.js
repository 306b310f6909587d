import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { buildMediaKey } from '../../../functions/domain/media';
import { buildDeleteChange } from '../../../functions/domain/sync/changes';
import { useServices } from '../../context/ServicesContext';
import { useAccountData } from '../../context/SessionContext';
import { useUploadQueue } from '../../context/UploadContext';
import { createId } from '../../utils/createId';
import { queryKeys } from './queryKeys';
import { useSaveChanges } from './recordMutations';

const RELOAD_INTERVAL_MS = 10000;

/** `data` is a URI for `<Image>`: the file on this device if there is one, else from the store. */
export const useImageUri = (key, { isPreview }) => {
  const { mediaStore } = useServices();
  const queue = useUploadQueue();
  return useQuery({
    queryKey: queryKeys.external('imageUri', { key, isPreview }),
    queryFn: async () =>
      (await queue.findLocalUri(key)) ?? mediaStore.get(key, { isPreview }),
    // The connection may return, or another device may finish the upload.
    refetchInterval: ({ state }) => !state.data && RELOAD_INTERVAL_MS,
  });
};

/** Returns failed or waiting if any of `keys` has that status, else uploaded. */
export const useUploadStatus = keys => {
  const queue = useUploadQueue();
  return useSyncExternalStore(
    queue.subscribe,
    () =>
      ['failed', 'waiting'].find(status =>
        keys.some(key => queue.getStatus(key) === status),
      ) ?? 'uploaded',
  );
};

/** Returns the number of photos on this device whose upload has `status`. */
export const useUploadCount = status => {
  const queue = useUploadQueue();
  return useSyncExternalStore(queue.subscribe, () => queue.countPhotos(status));
};

export const useRetryUploads = () => {
  const queue = useUploadQueue();
  return () => queue.retryFailed();
};

/** Returns `async (keys)`, which resolves once they are uploaded or throws a UserError. */
export const useWaitForUploads = () => {
  const queue = useUploadQueue();
  return keys => queue.waitForUploads(keys);
};

/** Returns `async (pickedPhoto, purpose)`, which shrinks and queues it and resolves to `{key, width, height}`. */
export const useQueueImage = () => {
  const { photoShrinker } = useServices();
  const { accountId } = useAccountData();
  const queue = useUploadQueue();
  return async (pickedPhoto, purpose) => {
    const { base64, ...size } = await photoShrinker.shrinkPhoto(pickedPhoto);
    const key = buildMediaKey(accountId, purpose, createId());
    await queue.addPhoto(key, base64);
    return { key, ...size };
  };
};

/**
 * Returns `async (key)`, to call after the edit that stops using an image. It never
 * rejects and need not be awaited: the server's sweep removes whatever it could not.
 */
export const useDiscardImage = () => {
  const { mediaStore } = useServices();
  const { engine } = useAccountData();
  const queue = useUploadQueue();
  return async key => {
    try {
      await queue.discardPhoto(key);
      if (await engine.synchronize()) {
        await mediaStore.remove(key);
      }
    } catch (error) {
      console.warn(`Image ${key} was not removed`, error);
    }
  };
};

/** Returns `async ()`, which deletes `record` and then its image `key`. */
export const useDeleteWithImage = (collection, record, key) => {
  const discardImage = useDiscardImage();
  const { mutateAsync } = useSaveChanges(() => [
    buildDeleteChange(collection, record),
  ]);
  return async () => {
    await mutateAsync();
    discardImage(key);
  };
};
