import { hash } from 'node:crypto';
import { dequal } from 'dequal';
import { getApproximatePosition } from '../../domain/broadcasts/grid.js';
import { createBroadcastSchema } from '../../domain/broadcasts/schema.js';
import { isNeverPublished } from '../../domain/businessPage.js';
import { getLocalDate } from '../../domain/dates.js';
import { UserError } from '../../domain/errors.js';
import { parseInput } from '../../domain/fields.js';
import { buildSlug } from '../../domain/text.js';
import { getMediaId } from '../../gateways/mediaBytes.js';
import { setPagePublished } from '../businessPage/setPagePublished.js';
import { updatePostSummary } from './postSummary.js';

const SLUG_SUFFIX_LENGTH = 8;

const loadPublicPhoto = async (transaction, job, photoId) => {
  const photo = await transaction.findRecord('photos', photoId);
  if (photo?.jobId !== job.id) {
    throw new UserError(
      'One of the photos is no longer on this job. Choose the photos again.',
    );
  }
  const { storageKey: key, kind, width, height } = photo;
  if (!(await transaction.findRecord('media', getMediaId(key)))) {
    throw new UserError(
      "A photo hasn't finished uploading. Try again when it has.",
    );
  }
  return { key, kind, width, height };
};

/** A repeated title gets a suffix from the id, not a counter, so this is always one query. */
const choosePostSlug = async (transaction, broadcastId, content) => {
  const titleSlug = buildSlug(content.title) || 'project';
  const slug = titleSlug.includes(buildSlug(content.areaLabel))
    ? titleSlug
    : buildSlug(`${titleSlug} ${content.areaLabel}`, 80);
  const [existingBroadcast] = await transaction.queryRecords(
    'broadcasts',
    query => query.where('slug', '==', slug).limit(1),
  );
  const digest = hash('sha256', broadcastId);
  return existingBroadcast
    ? `${slug}-${digest.slice(0, SLUG_SUFFIX_LENGTH)}`
    : slug;
};

/** Writes nothing when `fields` are unchanged, so the sitemap's `lastmod` stays true. */
const savePost = async (transaction, broadcastId, fields) => {
  const currentPost = await transaction.findRecord(
    'publishedPosts',
    broadcastId,
  );
  if (dequal(currentPost, { ...currentPost, ...fields })) {
    return currentPost;
  }
  const post = transaction.createRecord('publishedPosts', broadcastId, {
    ...fields,
    publishedAt: currentPost?.publishedAt ?? transaction.now,
    updatedAt: transaction.now,
  });
  await updatePostSummary(transaction, {
    removedPost: currentPost,
    addedPost: post,
  });
  return post;
};

/**
 * Checks a broadcast and freezes its public copy. `changes` to its text and photos are
 * saved in the same transaction, so a refused edit of a live post changes nothing.
 */
export const publishBroadcast = async (
  transaction,
  { broadcastId, changes },
) => {
  const { account, accountId } = transaction;
  const broadcast = await transaction.getRecord('broadcasts', broadcastId);
  const job = await transaction.getRecord('jobs', broadcast.jobId);
  if (job.status !== 'completed') {
    throw new UserError('Mark the job complete before you publish it');
  }
  const contact = await transaction.getRecord('contacts', job.contactId);
  const content = parseInput(createBroadcastSchema(job, contact), {
    ...broadcast,
    ...changes,
  });
  const { photoIds, ...text } = content;
  const photos = await Promise.all(
    [...new Set(photoIds)].map(id => loadPublicPhoto(transaction, job, id)),
  );
  const slug =
    broadcast.slug ?? (await choosePostSlug(transaction, broadcastId, content));
  const position = getApproximatePosition(job);

  const post = await savePost(transaction, broadcastId, {
    ...text,
    ...position,
    slug,
    jobId: job.id,
    serviceSlug: buildSlug(content.service),
    photos,
    photoKeys: photos.map(photo => photo.key),
    completedOn: getLocalDate(job.completedAt, account.timezone),
  });
  transaction.updateRecord('broadcasts', broadcastId, {
    ...content,
    ...position,
    slug,
    published: true,
    publishedAt: post.publishedAt,
  });
  if (
    isNeverPublished(await transaction.getRecord('businessPages', accountId))
  ) {
    await setPagePublished(transaction, true);
  }
  return { slug };
};
