import { randomUUID } from 'node:crypto';
import { createAccountDriver } from '../../dev/AccountDriver.js';
import { REOPENED_FIELDS } from '../../functions/domain/jobs/transitions.js';
import { buildCreateChange } from '../../functions/domain/sync/changes.js';
import { fetchPage } from '../../src/services/sync/paging.js';
import { setUpEmulatorDevices } from '../support/emulatorDevice.js';
import { stackContext } from '../support/stackContext.js';

const CONTACT = { name: 'Sample', phone: '3035550100' };

const openDevice = setUpEmulatorDevices();
let account;
let contact;
let phone;

const addNote = (device, body, contactId = contact.id) =>
  device.createRecord('notes', randomUUID(), { contactId, body });

const listServerNoteBodies = async () =>
  (await account.queryRecords('notes')).map(note => note.body).sort();

beforeEach(async () => {
  account = await createAccountDriver(stackContext);
  contact = await account.createRecord('contacts', CONTACT);
  phone = await openDevice(account);
  await phone.synchronize();
});

test('a queue longer than one transaction reaches another device', async () => {
  await phone.data.saveChanges(
    Array.from({ length: 520 }, () =>
      buildCreateChange('contacts', randomUUID(), CONTACT),
    ),
  );
  await phone.synchronize();
  const tablet = await openDevice(account);
  await tablet.synchronize();
  expect(tablet.listRecords('contacts')).toHaveLength(521);
});

test('racing edits from two devices each apply once', async () => {
  const tablet = await openDevice(account);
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
  await account.updateAccount({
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
  const { data } = await openDevice(account);
  data.engine.stop();
  data.engine.setOnline(true);
  const list = { collection: 'contacts', filter: () => true };
  const firstPage = await fetchPage(data, list, null);
  const secondPage = await fetchPage(data, list, firstPage.nextCursor);
  expect([firstPage.rows.length, secondPage.rows.length]).toEqual([50, 11]);
});

test('a note added and deleted offline leaves nothing, and parks nothing', async () => {
  await addNote(phone, 'deleted');
  await phone.deleteRecord('notes', phone.listRecords('notes')[0].id);
  await addNote(phone, 'kept');
  await phone.synchronize();
  expect(await listServerNoteBodies()).toEqual(['kept']);
  expect(phone.data.engine.status.parkedCount).toBe(0);
});

test('the server never sees a completion that was reopened offline', async () => {
  const job = await account.createRecord('jobs', {
    contactId: contact.id,
    title: 'Replace faucet',
  });
  await phone.synchronize();
  const { seq } = phone.getRecord('jobs', job.id);
  await phone.updateRecord('jobs', job.id, {
    status: 'completed',
    completedAt: Date.now(),
    sendInvoice: true,
  });
  await phone.updateRecord('jobs', job.id, REOPENED_FIELDS);
  await phone.synchronize();
  expect(await account.getRecord('jobs', job.id)).toMatchObject({
    ...REOPENED_FIELDS,
    seq: seq + 1,
  });
});
