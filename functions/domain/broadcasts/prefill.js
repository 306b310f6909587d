import { chooseDefaultPhotos } from './photos.js';
import { createPrivacyCheck, hasNameWord } from './privacy.js';

const FALLBACK_TITLE = 'Finished job';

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
  // Jobs are often titled by surname, and the Pro did not write that title for the public.
  const [jobTitle, service] = [job.title, job.service].map(text =>
    hasNameWord(text, contact?.name ?? '') ? '' : text,
  );
  const title = choosePublicText(jobTitle, service) || FALLBACK_TITLE;
  const credit = endSentence(
    `Another job finished${areaLabel && ` in ${areaLabel}`} by ${account.businessName}`,
  );
  return {
    title,
    body: choosePublicText(credit),
    service: choosePublicText(service),
    areaLabel,
    photoIds: chooseDefaultPhotos(photos).map(photo => photo.id),
  };
};

/** Returns the editable values of `source.broadcast`, or the prefill when there is none. */
export const getBroadcastValues = source => {
  if (!source.broadcast) {
    return buildBroadcastPrefill(source);
  }
  const { title, body, service, areaLabel, photoIds } = source.broadcast;
  return { title, body, service, areaLabel, photoIds };
};
