import pLimit from 'p-limit';
import { USAGE_CHECK_INTERVAL_MS, removeImage } from './imageStorage.js';
import { isImageUsed } from './imageUsage.js';

const SWEEP_BATCH_SIZE = 200;
const SWEEP_CONCURRENCY = 10;

const checkImage = async (context, snapshot) => {
  const { key, deleted, wasUnused } = snapshot.data();
  const isUnused = deleted || !(await isImageUsed(context, key));
  if (deleted || (isUnused && wasUnused)) {
    await removeImage(context, key);
  } else {
    await snapshot.ref.update({
      wasUnused: isUnused,
      checkAt: context.getNow() + USAGE_CHECK_INTERVAL_MS,
    });
  }
};

/**
 * Removes images that two checks in a row found unused. The wait protects an image
 * whose record is still in a form's draft or in the edit queue of an offline phone.
 */
export const removeUnusedImages = async context => {
  const { docs } = await context.firestore
    .collection('media')
    .where('checkAt', '<=', context.getNow())
    .orderBy('checkAt')
    .limit(SWEEP_BATCH_SIZE)
    .get();
  await pLimit(SWEEP_CONCURRENCY).map(docs, snapshot =>
    checkImage(context, snapshot),
  );
};
