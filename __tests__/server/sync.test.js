import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { createAccountDriver } from '../../dev/AccountDriver.js';
import { createEmulatorServices } from '../../dev/emulatorServices.js';
import { buildCreateChange } from '../../functions/domain/sync/changes.js';
import { signInUser } from '../../src/services/firebase/auth.js';
import { createRemote } from '../../src/services/firebase/remote.js';
import { fetchPage } from '../../src/services/sync/paging.js';
import { stackContext } from '../support/stackContext.js';
import { TestDevice } from '../support/TestDevice.js';

const CONTACT = { name: 'Sample', phone: '3035550100' };

let account;
let contact;
let phone;

const openDevice = async () => {
  const { firebase } = createEmulatorServices({
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  const accountId = await signInUser(firebase, account.email, account.password);
  // These tests decide when each device syncs, so none listens to the head.
  const remote = {
    ...createRemote(firebase, accountId),
    watchHead: () => () => {},
  };
  return TestDevice.open({ accountId, remote });
};

const addNote = (device, body, contactId = contact.id) =>
  device.createRecord('notes', randomUUID(), { contactId, body });

const listServerNoteBodies = async () =>
  (await account.queryRecords('notes')).map(note => note.body).sort();

beforeEach(async () => {
  setLogLevel('silent');
  account = await createAccountDriver(stackContext);
  contact = await account.createRecord('contacts', CONTACT);
  phone = await openDevice();
  await phone.synchronize();
});

afterEach(() => Promise.all(getApps().map(deleteApp)));

afterAll(() => stackContext.firestore.terminate());

test('a queue longer than one transaction reaches another device', async () => {
  await phone.data.saveChanges(
    Array.from({ length: 520 }, () =>
      buildCreateChange('contacts', randomUUID(), CONTACT),
    ),
  );
  await phone.synchronize();
  const tablet = await openDevice();
  await tablet.synchronize();
  expect(tablet.listRecords('contacts')).toHaveLength(521);
});

test('racing edits from two devices each apply once', async () => {
  const tablet = await openDevice();
  const writeNotes = async (device, bodies) => {
    for (const body of bodies) {
      await addNote(device, body);
      await device.synchronize();
    }
  };
  await Promise.all([
    writeNotes(phone, [...'abcdef']),
    writeNotes(tablet, [...'ghijkl']),
  ]);
  expect(await listServerNoteBodies()).toEqual([...'abcdefghijkl']);
});

test('an invalid edit is parked with its dependents while the rest sync', async () => {
  const invalidId = randomUUID();
  await addNote(phone, 'earlier');
  await phone.createRecord('contacts', invalidId, {
    name: 'No phone or email',
  });
  await addNote(phone, 'dependent', invalidId);
  await addNote(phone, 'later');
  await phone.synchronize();
  expect(await listServerNoteBodies()).toEqual(['earlier', 'later']);
  expect(
    phone.data.queue.getParkedEdits().map(edit => edit.parkedReason),
  ).toEqual(['refused', 'missing']);
});

test('a parked edit applies on retry once its cause is gone', async () => {
  const lateContactId = randomUUID();
  await addNote(phone, 'parked', lateContactId);
  await phone.synchronize();
  await account.createRecord('contacts', { ...CONTACT, id: lateContactId });
  await phone.data.queue.retryParkedEdits();
  await phone.synchronize();
  expect(await listServerNoteBodies()).toEqual(['parked']);
});

test('an inactive account pauses the replay and keeps the edits', async () => {
  await addNote(phone, 'kept');
  await account.updateRecord('accounts', account.accountId, {
    status: 'inactive',
  });
  await phone.synchronize();
  expect(phone.isDeactivated).toBe(true);
  expect(phone.data.engine.status).toMatchObject({
    pendingCount: 1,
    parkedCount: 0,
  });
});

test('lists page from Firestore before the first fill', async () => {
  await account.createRecords('contacts', Array(60).fill(CONTACT));
  const { data } = await openDevice();
  data.engine.stop();
  data.engine.setOnline(true);
  const list = { collection: 'contacts', filter: () => true };
  const firstPage = await fetchPage(data, list, null);
  const secondPage = await fetchPage(data, list, firstPage.nextCursor);
  expect([firstPage.rows.length, secondPage.rows.length]).toEqual([50, 11]);
});
