import { runAccountTransaction } from '../../db/accountTransaction.js';
import { updatePostSummary } from '../broadcasts/postSummary.js';
import { unpublishBroadcast } from '../broadcasts/unpublishBroadcast.js';
import { removeImage } from './imageStorage.js';
import { isImageUsed } from './imageUsage.js';

const removeFromPost = async (transaction, broadcastId, key) => {
  const post = await transaction.findRecord('publishedPosts', broadcastId);
  if (!post?.photoKeys.includes(key)) {
    return;
  }
  const photos = post.photos.filter(photo => photo.key !== key);
  if (photos.length === 0) {
    await unpublishBroadcast(transaction, broadcastId);
    return;
  }
  const addedPost = transaction.updateRecord('publishedPosts', broadcastId, {
    photos,
    photoKeys: photos.map(photo => photo.key),
    updatedAt: transaction.now,
  });
  await updatePostSummary(transaction, { removedPost: post, addedPost });
};

const removeFromBroadcasts = async (transaction, photoId, photo) => {
  const broadcasts = await transaction.listRecordsBy(
    'broadcasts',
    'jobId',
    photo.jobId,
  );
  for (const { id, photoIds } of broadcasts) {
    if (photoIds.includes(photoId)) {
      transaction.updateRecord('broadcasts', id, {
        photoIds: photoIds.filter(otherId => otherId !== photoId),
      });
    }
    await removeFromPost(transaction, id, photo.storageKey);
  }
};

/**
 * When a photo becomes a tombstone, takes it out of its job's broadcasts and removes its
 * bytes. A post that has no photo left is unpublished. Safe to repeat.
 */
export const handlePhotoChange = async (context, photoId, before, after) => {
  if (before.deleted || !after.deleted) {
    return;
  }
  await runAccountTransaction(
    context,
    before.accountId,
    transaction => removeFromBroadcasts(transaction, photoId, before),
    { allowInactive: true },
  );
  if (!(await isImageUsed(context, before.storageKey))) {
    await removeImage(context, before.storageKey);
  }
};
