import { MAX_ITEMS } from '../limits.js';
import { createPrivacyCheck } from './privacy.js';

const FALLBACK_TITLE = 'Finished job';

/** Returns `photos` with the before pictures first, each kind oldest first. */
export const sortPhotos = photos =>
  [...photos].sort(
    (first, second) =>
      Number(first.kind === 'after') - Number(second.kind === 'after') ||
      first.createdAt - second.createdAt,
  );

/** Past the limit, keeps the earliest before and the latest after pictures, half each. */
const choosePhotos = photos => {
  const limit = MAX_ITEMS.broadcastPhotos;
  const [before, after] = ['before', 'after'].map(kind =>
    sortPhotos(photos).filter(photo => photo.kind === kind),
  );
  const chosenAfter = after.slice(-Math.max(limit / 2, limit - before.length));
  return [...before.slice(0, limit - chosenAfter.length), ...chosenAfter];
};

const endSentence = text => (/[.!?]$/.test(text) ? text : `${text}.`);

/** Returns the values of a new post about `job`. None holds the customer's name or address. */
export const buildBroadcastPrefill = ({ account, job, contact, photos }) => {
  const findPrivateDetail = createPrivacyCheck(job, contact);
  const choosePublicText = (...candidates) =>
    candidates.find(text => text && !findPrivateDetail(text)) ?? '';

  // A contact's town is wrong for a job at one of their other properties.
  const isAtContactAddress = !job.address || job.address === contact?.address;
  const areaLabel = choosePublicText(
    job.town,
    isAtContactAddress && contact?.town,
  );
  const title = choosePublicText(job.title, job.service, FALLBACK_TITLE);
  const credit = endSentence(
    `Another job finished${areaLabel && ` in ${areaLabel}`} by ${account.businessName}`,
  );
  return {
    title,
    body: choosePublicText(`${endSentence(title)} ${credit}`),
    service: choosePublicText(job.service),
    areaLabel,
    photoIds: choosePhotos(photos).map(photo => photo.id),
  };
};
