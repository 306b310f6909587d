import { Timestamp } from 'firebase-admin/firestore';
import { AccountReader } from '../../functions/db/AccountReader.js';
import {
  SYNCED_COLLECTION_NAMES,
  buildRecord,
} from '../../functions/domain/collections.js';
import { buildLinkUrl } from '../../functions/domain/links.js';
import { runSweep } from '../../functions/features/sweep.js';
import { UploadQueue } from '../../src/services/media/UploadQueue.js';
import { describeEdit } from '../../src/services/sync/describeEdit.js';
import { convertToLocalRecord } from '../../src/services/sync/LocalCopy.js';
import databases from '../fixtures/format-1/asyncStorage.json';
import collections from '../fixtures/format-1/firestore.json';
import photoFiles from '../fixtures/format-1/photoFiles.json';
import { openProjectDevice } from '../support/emulatorDevice.js';
import { fetchPage, listAttributes } from '../support/siteClient.js';
import { setUpTestServer } from '../support/testServer.js';

const SAVED_AT = Date.parse('2027-01-07T19:01Z');
const { accountId } = databases.session;

const server = setUpTestServer();

const decodeValue = (key, value) => {
  if (value?.$timestamp) {
    return Timestamp.fromMillis(value.$timestamp);
  }
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
};

const queryRecords = collection =>
  new AccountReader(server.context.firestore, accountId).queryRecords(
    collection,
  );

beforeEach(async () => {
  server.now = SAVED_AT;
  const { firestore } = server.context;
  const batch = firestore.batch();
  for (const [collection, documents] of Object.entries(collections)) {
    for (const [id, data] of Object.entries(documents)) {
      batch.set(
        firestore.collection(collection).doc(id),
        JSON.parse(JSON.stringify(data), decodeValue),
      );
    }
  }
  await batch.commit();
});

describe('the server at format 1', () => {
  test('every synced collection has records with all of its current fields', async () => {
    for (const collection of SYNCED_COLLECTION_NAMES) {
      const [record] = await queryRecords(collection);
      expect(Object.keys(record)).toEqual(
        expect.arrayContaining(
          Object.keys(buildRecord(collection, {}, SAVED_AT)),
        ),
      );
    }
  });

  test('the web page shows the post, its photo, the review and the license', async () => {
    const page = await fetchPage(`${server.siteUrl}/sample-plumbing`);
    for (const text of ['New faucet', 'Quick and tidy.', 'Master plumber']) {
      expect(page.body).toContain(text);
    }
    const [imageUrl] = listAttributes(page, 'img', 'src');
    expect((await fetch(imageUrl)).status).toBe(200);
  });

  test('every link opens', async () => {
    const pages = await Promise.all(
      Object.entries(collections.links).map(([token, { kind }]) =>
        fetchPage(buildLinkUrl(server.siteUrl, kind, token)),
      ),
    );
    expect(pages.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  });

  test('the sweep sends the waiting email and attaches the waiting request', async () => {
    await runSweep(server.context);
    expect(server.messages.map(({ subject }) => subject)).toContain(
      'Quote #2 from Sample Plumbing',
    );
    expect((await queryRecords('contacts')).map(({ name }) => name)).toContain(
      'Drew Example',
    );
  });
});

describe('a phone at format 1', () => {
  let phone;

  const listNoteBodies = () =>
    phone.listRecords('notes').map(({ body }) => body);

  beforeEach(async () => {
    phone = await openProjectDevice(server.context, accountId);
    for (const [name, entries] of Object.entries(databases)) {
      await phone.createStorage(name).setMany(entries);
    }
    await phone.restart();
  });

  test('every collection opens offline, with the queued edits laid over it', () => {
    expect(
      SYNCED_COLLECTION_NAMES.filter(
        name => phone.listRecords(name).length === 0,
      ),
    ).toEqual([]);
    expect(listNoteBodies()).toEqual(['Gate code 4471', 'Dog in the yard']);
  });

  test('parked edits and drafts keep their text', () => {
    const { drafts, queue, records } = phone.data;
    expect(
      queue.getParkedEdits().map(edit => describeEdit(edit, records).text),
    ).toEqual(['Includes the permit', 'Call after five']);
    expect(drafts.getDraft('note:note').values).toEqual({
      body: 'Gate code 4471, side door',
    });
  });

  test('a sync applies the queued edits and leaves the copy equal to the server', async () => {
    await phone.synchronize();
    expect(phone.data.engine.status).toMatchObject({
      pendingCount: 0,
      parkedCount: 2,
    });
    expect(listNoteBodies()).toEqual(['Gate code 4471', 'Dog in the yard']);
    expect(phone.getRecord('contacts', 'customer').company).toBe(
      'Sample Rentals',
    );
    for (const collection of SYNCED_COLLECTION_NAMES) {
      expect(new Set(phone.listRecords(collection))).toEqual(
        new Set((await queryRecords(collection)).map(convertToLocalRecord)),
      );
    }
  });

  test('the waiting photo uploads', async () => {
    const { storageKey } = phone.getRecord('photos', 'queued-photo');
    const mediaStore = { put: jest.fn(), get: jest.fn(), remove: jest.fn() };
    const queue = new UploadQueue({
      storage: phone.createStorage(`uploads-${accountId}`),
      photoFiles: { readFile: async key => photoFiles[key] },
      mediaStore,
    });
    await queue.setOnline(true);
    await queue.waitForUploads([storageKey]);
    expect(mediaStore.put.mock.calls).toEqual([
      [{ base64: photoFiles[storageKey] }, storageKey],
    ]);
  });
});
