import { importAccountContacts } from '../../functions/features/contacts/transferContacts.js';
import { UNDO_PAGE_SIZE } from '../../functions/features/contacts/undoImport.js';
import { buildLargeCsv, readSource } from '../support/contactFiles.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let account;

/** Imports `rowCount` contacts and returns the import's id. */
const importContacts = async rowCount => {
  const source = await readSource(buildLargeCsv(rowCount));
  await importAccountContacts(server.context, account.accountId, {
    source,
    kind: 'customer',
  });
  return (await account.queryRecords('imports'))[0].id;
};

const listIds = async collection =>
  (await account.queryRecords(collection)).map(({ id }) => id);

beforeEach(async () => {
  account = await server.createAccount();
});

test('an import of several pages is removed with its notes, and nothing else is', async () => {
  const ownContact = await account.createRecord('contacts', {
    name: 'Otto Vale',
  });
  const importId = await importContacts(UNDO_PAGE_SIZE + 5);
  const { cursor } = await account.runCommand('undoImport', { importId });
  expect(await account.runCommand('undoImport', { importId, cursor })).toEqual({
    removedCount: 5,
    keptCount: 0,
    cursor: null,
  });
  expect(await listIds('contacts')).toEqual([ownContact.id]);
  expect(await listIds('notes')).toEqual([]);
});

test('the last page marks the import as undone', async () => {
  const importId = await importContacts(1);
  await account.runCommand('undoImport', { importId });
  expect(await account.getRecord('imports', importId)).toMatchObject({
    addedCount: 1,
    undoneAt: server.now,
  });
});

test.each([
  [
    'an edit',
    note =>
      account.updateRecord('contacts', note.contactId, { archived: true }),
  ],
  [
    'an edited note',
    note => account.updateRecord('notes', note.id, { pinned: true }),
  ],
  [
    'a merge',
    async note => {
      const { id } = await account.createRecord('contacts', {
        name: 'Otto Vale',
      });
      await account.runCommand('mergeContacts', {
        survivorId: note.contactId,
        duplicateId: id,
      });
    },
  ],
  ...['notes', 'jobs', 'quotes', 'invoices', 'webRequests'].map(collection => [
    `a new record in ${collection}`,
    ({ contactId }) => account.createRecord(collection, { contactId }),
  ]),
])('a contact with %s is kept with its notes', async (_, touchContact) => {
  const importId = await importContacts(2);
  const [note] = await account.queryRecords('notes');
  await touchContact(note);
  await account.runCommand('undoImport', { importId });
  expect(await listIds('contacts')).toEqual([note.contactId]);
  expect(await listIds('notes')).toContain(note.id);
});

test("another account's import is refused", async () => {
  const importId = await importContacts(1);
  const stranger = await server.createAccount();
  await expect(
    stranger.runCommand('undoImport', { importId }),
  ).rejects.toMatchObject({ code: 'not-found' });
});
