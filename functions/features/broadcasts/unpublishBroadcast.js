import { updatePostSummary } from './postSummary.js';

/**
 * Removes the public copy, and with it public access to its photos. The broadcast
 * keeps its slug, so publishing it again restores the same URL.
 */
export const unpublishBroadcast = async (transaction, broadcastId) => {
  const broadcast = await transaction.getRecord('broadcasts', broadcastId);
  const post = await transaction.findRecord('publishedPosts', broadcastId);
  if (post) {
    transaction.deleteRecord('publishedPosts', broadcastId);
    await updatePostSummary(transaction, {
      removedPost: post,
      addedPost: null,
    });
  }
  if (broadcast.published) {
    transaction.updateRecord('broadcasts', broadcastId, {
      published: false,
      publishedAt: null,
      approxLat: null,
      approxLng: null,
    });
  }
};
