import { createJobPhoto } from '../../dev/seed/seedWebsite.js';

export const JOB_POSITION = { lat: 39.802764, lng: -105.087484 };

/** Creates Avery Sample of 12 Example Court, with a completed job and its after photo. */
export const createPhotographedJob = async (account, jobFields = {}) => {
  const location = { address: '12 Example Court', town: 'Arvada' };
  const contact = await account.createRecord('contacts', {
    kind: 'customer',
    name: 'Avery Sample',
    phone: '(303) 555-0110',
    ...location,
  });
  const job = await account.createRecord('jobs', {
    contactId: contact.id,
    title: 'New kitchen sink',
    service: 'Sinks',
    status: 'completed',
    // The evening of March 4 in the account's time zone.
    completedAt: Date.parse('2026-03-05T02:00:00Z'),
    ...location,
    ...JOB_POSITION,
    ...jobFields,
  });
  const photo = await createJobPhoto(account, job, 'sink', 'after');
  return { contact, job, photo };
};

/** Returns `{contact, job, photo, broadcastId}` for a draft that is fit to publish. */
export const createDraftBroadcast = async (account, broadcastFields = {}) => {
  const records = await createPhotographedJob(account);
  const { id: jobId, title, service, town } = records.job;
  const broadcast = await account.createRecord('broadcasts', {
    jobId,
    title,
    service,
    areaLabel: town,
    photoIds: [records.photo.id],
    ...broadcastFields,
  });
  return { ...records, broadcastId: broadcast.id };
};

/** Like `createDraftBroadcast`, and adds the post's `slug`. */
export const createPublishedBroadcast = async (account, broadcastFields) => {
  const draft = await createDraftBroadcast(account, broadcastFields);
  const { slug } = await account.runCommand('publishBroadcast', {
    broadcastId: draft.broadcastId,
  });
  return { ...draft, slug };
};

export const getBusinessPage = account =>
  account.getRecord('businessPages', account.accountId);
