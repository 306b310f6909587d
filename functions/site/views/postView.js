import { formatDate } from '../../domain/dates.js';
import { foldText } from '../../domain/text.js';
import { buildImageView } from './imageView.js';

const PHOTO_LABELS = { before: 'Before', after: 'After' };

/** Returns "Water heater swap in Golden", unless the title already names the area. */
const buildSubject = ({ title, areaLabel }) =>
  foldText(title).includes(foldText(areaLabel))
    ? title
    : `${title} in ${areaLabel}`;

/** Orders `photos` as before-and-after pairs, followed by those that have no partner. */
const arrangePhotos = photos => {
  const before = photos.filter(({ kind }) => kind === 'before');
  const after = photos.filter(({ kind }) => kind === 'after');
  const pairCount = Math.min(before.length, after.length);
  return [
    ...before
      .slice(0, pairCount)
      .flatMap((photo, index) => [photo, after[index]]),
    ...before.slice(pairCount),
    ...after.slice(pairCount),
  ];
};

/** The allow-list of a published post. It leaves out the job's id and the rounded position. */
export const buildPostView = ({ siteUrl, business }, post) => {
  const subject = buildSubject(post);
  const photos = arrangePhotos(post.photos).map(
    ({ key, kind, width, height }) => ({
      image: buildImageView(siteUrl, key),
      label: PHOTO_LABELS[kind],
      alt: `${PHOTO_LABELS[kind]}: ${subject}`,
      kind,
      width,
      height,
    }),
  );
  const hasPair = photos.length > 1 && photos[0].kind !== photos[1].kind;
  return {
    url: `${business.url}/projects/${post.slug}`,
    title: post.title,
    subject,
    body: post.body,
    areaLabel: post.areaLabel,
    service: post.service,
    serviceUrl:
      post.serviceSlug && `${business.url}/services/${post.serviceSlug}`,
    date: post.completedOn,
    dateText: formatDate(post.completedOn),
    photos,
    previewPhotos: photos.slice(0, hasPair ? 2 : 1),
  };
};
