import { storeTestImage } from './testImages.js';

/** Creates a customer and a completed job for them, and returns the job. */
export const createFinishedJob = async (
  account,
  { contactFields, ...jobFields } = {},
) => {
  const contact = await account.createRecord('contacts', {
    kind: 'customer',
    name: 'Avery Sample',
    email: 'customer@example.com',
    ...contactFields,
  });
  return account.createRecord('jobs', {
    contactId: contact.id,
    title: 'Replace faucet',
    status: 'completed',
    completedAt: account.context.getNow(),
    ...jobFields,
  });
};

export const addStoredPhoto = async (account, job, bytes = null) =>
  account.createRecord('photos', {
    jobId: job.id,
    storageKey: await storeTestImage(account, 'photo', bytes),
    width: 800,
    height: 600,
  });

/** Publishes `photos` of one job, and with them the page. Returns the broadcast's id. */
export const publishPhotos = async (account, photos) => {
  const { id } = await account.createRecord('broadcasts', {
    jobId: photos[0].jobId,
    title: 'New faucet',
    photoIds: photos.map(photo => photo.id),
  });
  await account.runCommand('publishBroadcast', { broadcastId: id });
  return id;
};
