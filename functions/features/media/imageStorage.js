// A `media` document is written before its bytes and outlives them as a tombstone,
// so a key is written once and the sweep can find every stored file.
import { hash } from 'node:crypto';
import { DAY_MS } from '../../domain/dates.js';
import { UserError } from '../../domain/errors.js';
import { MAX_IMAGE_BYTES, parseMediaKey } from '../../domain/media.js';
import { getMediaId } from '../../gateways/mediaBytes.js';
import { encodeOriginal, encodeVariant } from './encodeImage.js';

export const USAGE_CHECK_INTERVAL_MS = 30 * DAY_MS;
const ORIGINAL_FILE_NAME = 'original.jpeg';

const getMediaReference = (context, key) =>
  context.firestore.collection('media').doc(getMediaId(key));

/** Writes a file, and removes it again if the image was removed in the meantime. */
const writeFile = async (context, key, fileName, bytes) => {
  await context.gateways.mediaBytes.writeFile(key, fileName, bytes);
  if ((await getMediaReference(context, key).get()).get('deleted')) {
    await context.gateways.mediaBytes.removeFiles(key);
  }
};

/**
 * Checks `buffer`, stores it without metadata under `key` and returns `{width, height}`.
 * Repeating a call is safe, and does not restore a removed image. Throws a UserError for
 * an unacceptable image, or when `key` holds a different one.
 */
export const storeImage = async (context, key, buffer) => {
  const { bytes, width, height } = await encodeOriginal(buffer);
  const uploadHash = hash('sha256', buffer);
  const reference = getMediaReference(context, key);
  await context.firestore.runTransaction(async transaction => {
    const media = (await transaction.get(reference)).data();
    if (!media) {
      transaction.create(reference, {
        accountId: parseMediaKey(key).accountId,
        key,
        uploadHash,
        deleted: false,
        wasUnused: false,
        checkAt: context.getNow() + USAGE_CHECK_INTERVAL_MS,
      });
    } else if (!media.deleted && media.uploadHash !== uploadHash) {
      throw new UserError(
        'A different photo is already saved here',
        'already-exists',
      );
    }
  });
  await writeFile(context, key, ORIGINAL_FILE_NAME, bytes);
  return { width, height };
};

/** Removes the image and its variants. Safe to repeat, and for a key that was never uploaded. */
export const removeImage = async (context, key) => {
  const reference = getMediaReference(context, key);
  // While `checkAt` is due, the sweep completes an interrupted removal.
  await reference.set({
    accountId: parseMediaKey(key).accountId,
    key,
    deleted: true,
    checkAt: context.getNow(),
  });
  await context.gateways.mediaBytes.removeFiles(key);
  await reference.update({ checkAt: null });
};

/** Returns the stored JPEG, or null. */
export const readOriginal = (context, key) =>
  context.gateways.mediaBytes.readFile(key, ORIGINAL_FILE_NAME);

/**
 * Returns the bytes of `variant`, `{width, format, aspectRatio, fit}`, or null when `key`
 * has no image. A variant is encoded on its first read, because most photos are never
 * published and an upload should not wait for a dozen encodings.
 */
export const readVariant = async (context, key, variant) => {
  const fileName = `${variant.width}.${variant.format}`;
  const storedBytes = await context.gateways.mediaBytes.readFile(key, fileName);
  if (storedBytes) {
    return storedBytes;
  }
  const original = await readOriginal(context, key);
  if (!original) {
    return null;
  }
  const bytes = await encodeVariant(original, variant);
  // The WebP of a very noisy image can be too large to store.
  if (bytes.length <= MAX_IMAGE_BYTES) {
    await writeFile(context, key, fileName, bytes);
  }
  return bytes;
};
