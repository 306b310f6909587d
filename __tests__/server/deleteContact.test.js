import { createJobPhoto } from '../../dev/seed/seedWebsite.js';
import { createLink } from '../../functions/features/links/links.js';
import { handlePhotoChange } from '../../functions/features/media/handlePhotoChange.js';
import { readOriginal } from '../../functions/features/media/imageStorage.js';
import { deliverDueMessages } from '../../functions/features/messages/deliverMessage.js';
import { queueCustomerMessage } from '../../functions/features/messages/queueMessage.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let account;
let contact;

const deleteContact = (caller = account) =>
  caller.runCommand('deleteContact', { contactId: contact.id });

const createChild = (collection, fields) =>
  account.createRecord(collection, { contactId: contact.id, ...fields });

const publishPost = async () => {
  const job = await createChild('jobs', {
    title: 'Tap for Quillfeather',
    status: 'completed',
    completedAt: server.now,
  });
  const photo = await createJobPhoto(account, job, 'sink', 'after');
  const broadcast = await account.createRecord('broadcasts', {
    jobId: job.id,
    title: 'New kitchen tap',
    photoIds: [photo.id],
  });
  const { slug } = await account.runCommand('publishBroadcast', {
    broadcastId: broadcast.id,
  });
  return { photo, url: `${server.siteUrl}/${account.slug}/projects/${slug}` };
};

/** Creates a sent quote whose email is still queued, and returns its URL. */
const queueQuote = async () => {
  const quote = await createChild('quotes', {
    title: 'Tap for Quillfeather',
    status: 'sent',
    number: 1,
    validUntil: '2999-01-01',
    sentAt: server.now,
  });
  return account.runTransaction(transaction => {
    const subject = { kind: 'quote', recordId: quote.id };
    const content = { subject: 'Your quote', paragraphs: [contact.name] };
    queueCustomerMessage(transaction, {
      ...subject,
      id: 'srv_message',
      contact,
      channel: 'email',
      content,
    });
    return `${server.siteUrl}/q/${createLink(transaction, { ...subject, contactId: contact.id })}`;
  });
};

const listPathsContaining = async pattern => {
  const collections = await server.context.firestore.listCollections();
  const snapshots = await Promise.all(
    collections.map(collection => collection.get()),
  );
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter(document => pattern.test(JSON.stringify(document.data())))
    .map(({ ref }) => ref.path);
};

beforeEach(async () => {
  account = await server.createAccount();
  contact = await account.createRecord('contacts', {
    name: 'Ines Quillfeather',
    email: 'quillfeather@example.com',
  });
});

test.each(['draft', 'paid', 'void'])(
  'a %s invoice blocks the delete',
  async status => {
    await createChild('invoices', { status });
    await expect(deleteContact()).rejects.toThrow("can't be deleted");
    expect(await account.findRecord('contacts', contact.id)).not.toBeNull();
  },
);

test("another account's contact is refused", async () => {
  await expect(
    deleteContact(await server.createAccount()),
  ).rejects.toMatchObject({ code: 'not-found' });
});

test('no personal text is left in any collection', async () => {
  await publishPost();
  await queueQuote();
  await createChild('notes', { body: 'Ask for Mrs Quillfeather' });
  await createChild('webRequests', { name: contact.name });
  expect(await listPathsContaining(/quillfeather/i)).toHaveLength(7);
  await deleteContact();
  expect(await listPathsContaining(/quillfeather/i)).toEqual([]);
});

test("another contact's records stay", async () => {
  const note = await createChild('notes', { contactId: 'other', body: 'Dog' });
  await deleteContact();
  expect(await account.queryRecords('notes')).toMatchObject([{ id: note.id }]);
});

test('links are void', async () => {
  const url = await queueQuote();
  await deleteContact();
  expect(await account.queryRecords('links')).toMatchObject([
    { status: 'void' },
  ]);
  expect((await fetch(url)).status).toBe(404);
});

test('a waiting message is not sent', async () => {
  await queueQuote();
  await deleteContact();
  await deliverDueMessages(server.context);
  expect(server.messages).toEqual([]);
});

test('posts leave the web page', async () => {
  const { url } = await publishPost();
  await deleteContact();
  expect((await fetch(url)).status).toBe(404);
  expect(await account.queryRecords('postSummaries')).toMatchObject([
    { postCount: 0 },
  ]);
});

test('the photo trigger then removes the bytes', async () => {
  const { photo } = await publishPost();
  await deleteContact();
  await handlePhotoChange(
    server.context,
    photo.id,
    photo,
    await account.findDocument('photos', photo.id),
  );
  expect(await readOriginal(server.context, photo.storageKey)).toBeNull();
});

test('a review stays', async () => {
  const job = await createChild('jobs', { title: 'Tap' });
  await account.createRecord('reviews', { jobId: job.id, rating: 1 });
  await deleteContact();
  expect(await account.queryRecords('reviews')).toMatchObject([
    { rating: 1, hidden: false },
  ]);
});

describe('after a job has moved between contacts', () => {
  let otherContactId;

  beforeEach(async () => {
    ({ id: otherContactId } = await account.createRecord('contacts', {
      name: 'Otto Vale',
      phone: '3035550177',
    }));
  });

  test('its new contact is not deleted while the job has an invoice', async () => {
    const job = await createChild('jobs');
    await account.createRecord('invoices', {
      contactId: otherContactId,
      jobId: job.id,
    });
    await expect(deleteContact()).rejects.toThrow('with invoices');
  });

  test('deleting its old contact leaves the quote that it is invoiced from', async () => {
    const job = await account.createRecord('jobs', {
      contactId: otherContactId,
    });
    await createChild('quotes', { status: 'accepted', jobId: job.id });
    await deleteContact();
    expect(await account.queryRecords('quotes')).toMatchObject([
      { contactId: otherContactId },
    ]);
  });
});
