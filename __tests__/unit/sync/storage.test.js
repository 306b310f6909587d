import { buildCreateChange } from '../../../functions/domain/sync/changes.js';
import { readLocalPage } from '../../../src/services/sync/paging.js';
import { MemoryServer } from '../../support/MemoryServer.js';
import { TestDevice } from '../../support/TestDevice.js';

let server;
let phone;

const addNote = id =>
  phone.createRecord('notes', id, { contactId: 'contact', body: id });

const addContacts = count =>
  phone.data.saveChanges(
    Array.from({ length: count }, (_, index) =>
      buildCreateChange('contacts', `id-${index}`, {
        name: `Name ${index % 7}`,
      }),
    ),
  );

beforeEach(async () => {
  server = new MemoryServer();
  phone = await TestDevice.open({ remote: server.createRemote() });
  await phone.createRecord('contacts', 'contact', { name: 'Sample' });
  await phone.synchronize();
});

test('case O1: an offline note stays pending across a restart, then syncs once', async () => {
  await addNote('note');
  await phone.restart();
  expect(phone.getRecord('notes', 'note').pending).toBe(true);
  await phone.synchronize();
  expect(phone.getRecord('notes', 'note').pending).toBeUndefined();
  expect(server.listDocuments('notes')).toHaveLength(1);
});

test('case O3: full storage refuses an edit with a user message and keeps the queue', async () => {
  await addNote('first');
  phone.isStorageFull = true;
  await expect(addNote('second')).rejects.toThrow(
    "your phone's storage is full",
  );
  await phone.restart();
  expect(phone.listRecords('notes').map(note => note.body)).toEqual(['first']);
});

test('syncing with nothing changed reads only the head', async () => {
  await phone.restart();
  server.readCount = 0;
  await phone.synchronize();
  expect(server.readCount).toBe(1);
});

test('an unreadable copy is refilled and the queue survives', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await addNote('note');
  await phone
    .createStorage('copy-account')
    .setItem('chunk:contacts:0', '{truncated');
  await phone.restart();
  await phone.synchronize();
  expect(phone.listRecords('contacts')).toHaveLength(1);
  expect(server.listDocuments('notes')).toHaveLength(1);
});

test('a new epoch replaces the copy', async () => {
  const restoredServer = new MemoryServer();
  restoredServer.head.epoch = 'restored';
  phone.options.remote = restoredServer.createRemote();
  await phone.restart();
  expect(phone.listRecords('contacts')).toHaveLength(1);
  await phone.synchronize();
  expect(phone.listRecords('contacts')).toEqual([]);
});

test('a phone restored from a backup sends new edits and does not repeat old ones', async () => {
  const editStorage = phone.createStorage('edits-account');
  await addNote('old');
  const backup = await editStorage.getMany(await editStorage.getAllKeys());
  await phone.updateRecord('notes', 'old', { body: 'edited after the backup' });
  await phone.synchronize();

  await editStorage.setMany(backup);
  await phone.restart();
  await addNote('new');
  await phone.synchronize();
  expect(phone.listRecords('notes').map(note => note.body)).toEqual([
    'new',
    'edited after the backup',
  ]);
});

test('a copy of many chunks reloads whole after an edit', async () => {
  await addContacts(1200);
  await phone.synchronize();
  await phone.updateRecord('contacts', 'id-3', { name: 'Edited' });
  await phone.synchronize();
  const expectedRecords = phone.listRecords('contacts');
  await phone.restart();
  expect(expectedRecords).toHaveLength(1201);
  expect(phone.listRecords('contacts')).toEqual(expectedRecords);
});

test('paging returns each record once, 50 at a time, when names repeat', async () => {
  await addContacts(120);
  const list = { collection: 'contacts', filter: () => true };
  const pages = [readLocalPage(phone.data, list, null)];
  while (pages.at(-1).nextCursor) {
    pages.push(readLocalPage(phone.data, list, pages.at(-1).nextCursor));
  }
  expect(pages.map(page => page.rows.length)).toEqual([50, 50, 21]);
  expect(new Set(pages.flatMap(page => page.rows)).size).toBe(121);
});

test('a draft survives a restart', async () => {
  await phone.data.drafts.saveDraft('note', { values: { body: 'half typed' } });
  await phone.restart();
  expect(phone.data.drafts.getDraft('note')).toEqual({
    values: { body: 'half typed' },
  });
});
