import { FieldPath } from 'firebase-admin/firestore';
import { getInstant, MINUTES_PER_DAY } from '../../domain/dates.js';
import { buildJpegPath } from '../../domain/media.js';
import { readSummaries, readVerifiedQualifications } from './queries.js';

const MAX_ENTRIES_PER_FILE = 50000;
const POSTS_PER_PART = 1000;
const ID_PREFIX_LENGTH = 4;

const PUBLIC_PAGE_FIELDS = [
  'phone',
  'town',
  'region',
  'trades',
  'serviceArea',
  'about',
  'logoKey',
  'coverKey',
];
const PUBLIC_AVAILABILITY_FIELDS = ['startMin', 'endMin', 'closed'];

const countParts = postCount =>
  Math.max(1, Math.ceil(postCount / POSTS_PER_PART));

/** Returns `{slug, partCount}` for each business whose site is public. */
export const listPublicBusinesses = async ({ firestore }) => {
  const { docs: pages } = await firestore
    .collection('businessPages')
    .where('published', '==', true)
    .select('slug')
    .get();
  if (pages.length === 0) {
    return [];
  }
  const readField = async (collection, field) => {
    const snapshots = await firestore.getAll(
      ...pages.map(({ id }) => firestore.collection(collection).doc(id)),
      { fieldMask: [field] },
    );
    return snapshots.map(snapshot => snapshot.get(field));
  };
  const [statuses, postCounts] = await Promise.all([
    readField('accounts', 'status'),
    readField('postSummaries', 'postCount'),
  ]);
  return pages
    .map((page, index) => ({
      slug: page.get('slug'),
      partCount: countParts(postCounts[index] ?? 0),
    }))
    .filter((business, index) => statuses[index] === 'active');
};

/** Post ids are random UUIDs, so equal ranges of ids split the posts evenly with no cursor. */
const readPartPosts = (reader, partNumber, partCount) => {
  const getBoundary = index =>
    Math.floor((index / partCount) * 16 ** ID_PREFIX_LENGTH)
      .toString(16)
      .padStart(ID_PREFIX_LENGTH, '0');
  return reader.queryRecords('publishedPosts', accountQuery => {
    let query = accountQuery
      .select('slug', 'photoKeys', 'updatedAt')
      .orderBy(FieldPath.documentId())
      .limit(MAX_ENTRIES_PER_FILE);
    if (partNumber > 1) {
      query = query.startAt(getBoundary(partNumber - 1));
    }
    if (partNumber < partCount) {
      query = query.endBefore(getBoundary(partNumber));
    }
    return query;
  });
};

const listEditTimes = (record, fields) =>
  fields.map(field => record.editedAt[field]);

/** Edit times come from the owner's phone, so any that is malformed or in the future is ignored. */
const getLatestInstant = (instants, now) =>
  Math.max(
    0,
    ...instants.filter(instant => Number.isInteger(instant) && instant <= now),
  );

const listFixedEntries = async (locals, summaries, now) => {
  const { reader, account, availability, business } = locals;
  const [page, qualifications] = await Promise.all([
    reader.getRecord('businessPages', account.id),
    readVerifiedQualifications(reader),
  ]);
  const detailTimes = [
    page.createdAt,
    page.publishedAt,
    ...listEditTimes(page, PUBLIC_PAGE_FIELDS),
    ...listEditTimes(account, ['businessName']),
    ...availability.flatMap(day =>
      listEditTimes(day, PUBLIC_AVAILABILITY_FIELDS),
    ),
  ];
  const qualificationTimes = qualifications.flatMap(
    ({ updatedAt, expiresOn }) => [
      updatedAt,
      expiresOn && getInstant(expiresOn, MINUTES_PER_DAY, account.timezone),
    ],
  );
  const buildEntry = (path, ...contentTimes) => ({
    url: `${business.url}${path}`,
    lastmod: getLatestInstant([...detailTimes, ...contentTimes], now),
  });
  const { posts, reviews } = summaries;

  return [
    {
      ...buildEntry(
        '',
        posts.updatedAt,
        reviews.updatedAt,
        ...qualificationTimes,
      ),
      img: [business.cover, business.logo].flatMap(image => image?.url ?? []),
    },
    buildEntry('/request'),
    business.isBookable && buildEntry('/book'),
    reviews.visibleCount > 0 && buildEntry('/reviews', reviews.updatedAt),
    posts.postCount > 0 && buildEntry('/projects', posts.updatedAt),
    ...posts.services.map(({ slug, updatedAt }) =>
      buildEntry(`/services/${slug}`, updatedAt),
    ),
  ].filter(Boolean);
};

/** Returns the entries of one sitemap file of `locals.business`, or null when it has no such part. */
export const listSitemapEntries = async (locals, partNumber, now) => {
  const { reader, business, siteUrl } = locals;
  const summaries = await readSummaries(reader);
  const partCount = countParts(summaries.posts.postCount);
  if (partNumber > partCount) {
    return null;
  }
  const [fixedEntries, posts] = await Promise.all([
    partNumber === 1 ? listFixedEntries(locals, summaries, now) : [],
    readPartPosts(reader, partNumber, partCount),
  ]);
  const postEntries = posts.map(post => ({
    url: `${business.url}/projects/${post.slug}`,
    lastmod: post.updatedAt,
    img: post.photoKeys.map(key => `${siteUrl}${buildJpegPath(key)}`),
  }));
  return [...fixedEntries, ...postEntries].slice(0, MAX_ENTRIES_PER_FILE);
};
