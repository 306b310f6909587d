import { SYNCED_COLLECTIONS } from '../../functions/domain/collections.js';
import { setUpTestServer } from '../support/testServer.js';

const CHILD_COLLECTIONS = Object.entries(SYNCED_COLLECTIONS)
  .filter(
    ([, { ownerFields, serverFields }]) =>
      'contactId' in { ...ownerFields, ...serverFields },
  )
  .map(([name]) => name)
  .concat('links', 'outbox');

const server = setUpTestServer();
let account;
let lead;
let customer;

const mergeCustomerIntoLead = () =>
  account.runCommand('mergeContacts', {
    survivorId: lead.id,
    duplicateId: customer.id,
  });

beforeEach(async () => {
  account = await server.createAccount();
  [lead, customer] = await account.createRecords('contacts', [
    { name: 'Ines', phone: '303-555-0142' },
    { name: 'Ines Vale', email: 'ines@example.com', kind: 'customer' },
  ]);
});

test('case C5: a customer merged into a lead is one customer with both details', async () => {
  await mergeCustomerIntoLead();
  expect(await account.queryRecords('contacts')).toMatchObject([
    {
      id: lead.id,
      kind: 'customer',
      phone: lead.phone,
      email: customer.email,
      matchKeys: ['3035550142', customer.email],
    },
  ]);
});

test('case C5: every record of either contact belongs to the survivor', async () => {
  await account.runTransaction(transaction => {
    for (const collection of CHILD_COLLECTIONS) {
      transaction.createRecord(collection, 'ofLead', { contactId: lead.id });
      transaction.createRecord(collection, 'ofCustomer', {
        contactId: customer.id,
      });
    }
  });
  await mergeCustomerIntoLead();
  for (const collection of CHILD_COLLECTIONS) {
    const records = await account.listRecordsBy(
      collection,
      'contactId',
      lead.id,
    );
    expect(records.map(({ id }) => `${collection}/${id}`)).toEqual(
      expect.arrayContaining([
        `${collection}/ofLead`,
        `${collection}/ofCustomer`,
      ]),
    );
  }
});

test('the other name is kept in a note', async () => {
  await mergeCustomerIntoLead();
  expect(await account.queryRecords('notes')).toMatchObject([
    {
      contactId: lead.id,
      body: 'From a merged contact\nAlso known as: Ines Vale',
    },
  ]);
});

test('of two opposite merges at once, one contact survives', async () => {
  await Promise.allSettled([
    mergeCustomerIntoLead(),
    account.runCommand('mergeContacts', {
      survivorId: customer.id,
      duplicateId: lead.id,
    }),
  ]);
  expect(await account.queryRecords('contacts')).toMatchObject([
    { phone: lead.phone, email: customer.email },
  ]);
});

test('a contact cannot be merged into itself', () =>
  expect(
    account.runCommand('mergeContacts', {
      survivorId: lead.id,
      duplicateId: lead.id,
    }),
  ).rejects.toThrow('Choose two different contacts'));

test.each(['survivorId', 'duplicateId'])(
  "another account's contact is refused as %s",
  async field => {
    const stranger = await server.createAccount();
    const { id } = await stranger.createRecord('contacts', {
      name: 'Otto Vale',
    });
    await expect(
      stranger.runCommand('mergeContacts', {
        survivorId: id,
        duplicateId: id,
        [field]: lead.id,
      }),
    ).rejects.toMatchObject({ code: 'not-found' });
  },
);
