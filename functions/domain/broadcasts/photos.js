import { MAX_ITEMS } from '../limits.js';

/** Returns `photos` with the before pictures first, each kind oldest first. */
export const sortPhotos = photos =>
  [...photos].sort(
    (first, second) =>
      Number(first.kind === 'after') - Number(second.kind === 'after') ||
      first.createdAt - second.createdAt,
  );

/** Past the limit, keeps the earliest before and the latest after pictures, half each. */
export const chooseDefaultPhotos = photos => {
  const limit = MAX_ITEMS.broadcastPhotos;
  const [before, after] = ['before', 'after'].map(kind =>
    sortPhotos(photos).filter(photo => photo.kind === kind),
  );
  const chosenAfter = after.slice(-Math.max(limit / 2, limit - before.length));
  return [...before.slice(0, limit - chosenAfter.length), ...chosenAfter];
};

/** Returns those of `photos` that are in `photoIds`, which may name deleted ones. */
export const listChosenPhotos = (photos, photoIds) =>
  photos.filter(photo => photoIds.includes(photo.id));
