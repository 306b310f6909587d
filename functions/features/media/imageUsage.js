import { AccountReader } from '../../db/AccountReader.js';
import { parseMediaKey } from '../../domain/media.js';

/** The field that refers to an image, by purpose. */
const REFERENCES = {
  photo: { collection: 'photos', field: 'storageKey' },
  logo: { collection: 'businessPages', field: 'logoKey' },
  cover: { collection: 'businessPages', field: 'coverKey' },
  qualification: { collection: 'qualifications', field: 'documentKey' },
};

const hasRecord = async (reader, collection, condition) => {
  const records = await reader.queryRecords(collection, query =>
    query.where(...condition).limit(1),
  );
  return records.length > 0;
};

const isInPublishedPost = (reader, key) =>
  hasRecord(reader, 'publishedPosts', ['photoKeys', 'array-contains', key]);

/** Returns whether a record or a published post refers to `key`. */
export const isImageUsed = async (context, key) => {
  const { accountId, purpose } = parseMediaKey(key);
  const reader = new AccountReader(context.firestore, accountId);
  const { collection, field } = REFERENCES[purpose];
  return (
    (await hasRecord(reader, collection, [field, '==', key])) ||
    isInPublishedPost(reader, key)
  );
};

/** Returns whether `key` is on the published page of an active account now. */
export const isImagePublic = async (context, key) => {
  const { accountId, purpose } = parseMediaKey(key);
  const reader = new AccountReader(context.firestore, accountId);
  const [account, page, isInPost] = await Promise.all([
    reader.findRecord('accounts', accountId),
    reader.findRecord('businessPages', accountId),
    purpose === 'photo' && isInPublishedPost(reader, key),
  ]);
  return (
    account?.status === 'active' &&
    page.published &&
    (isInPost || key === page.logoKey || key === page.coverKey)
  );
};
