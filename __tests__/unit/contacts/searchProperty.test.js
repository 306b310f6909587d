import fc from 'fast-check';
import { foldText } from '../../../functions/domain/text.js';
import { getSearchIndex } from '../../../src/services/sync/search/SearchIndex.js';
import { parseTerms } from '../../../src/services/sync/search/terms.js';
import { MemoryServer } from '../../support/MemoryServer.js';
import { TestDevice } from '../../support/TestDevice.js';

const WORDS = [
  'Ann',
  'Joanna',
  'Zoë',
  'zoe',
  "O'Neil",
  'neil',
  'Łęcki',
  'gate',
  'Bates',
  'a',
];
const PHONES = ['(303) 555-0142', '720.555.0199', '+44 20 7946 0001'];

const createText = (words, minLength) =>
  fc
    .array(fc.constantFrom(...words), { minLength, maxLength: 2 })
    .map(items => items.join(' '));
const text = createText(WORDS, 1);
const id = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');

/** Null `values` delete the record. */
const createWrite = (collection, fields) =>
  fc.record({
    collection: fc.constant(collection),
    id,
    values: fc.option(fc.record(fields)),
  });

const step = fc.record({
  writes: fc.array(
    fc.oneof(
      createWrite('contacts', {
        name: text,
        need: text,
        phone: fc.constantFrom(...PHONES),
        archived: fc.boolean(),
      }),
      createWrite('notes', { contactId: id, body: text }),
      createWrite('jobs', { contactId: id, title: text }),
    ),
    { maxLength: 6 },
  ),
  query: createText([...WORDS, '555', '35550', '0001'], 0),
  order: fc.constantFrom('name', 'activity'),
  limit: fc.integer({ min: 1, max: 6 }),
});

const applyWrite = async (phone, { collection, id: recordId, values }) => {
  const exists = phone.getRecord(collection, recordId) !== null;
  if (values && exists) {
    await phone.updateRecord(collection, recordId, values);
  } else if (values) {
    await phone.createRecord(collection, recordId, values);
  } else if (exists) {
    await phone.deleteRecord(collection, recordId);
  }
};

/** The reference: reads and sorts every record again on each query. */
const searchNaively = (phone, { query, order, limit }) => {
  const words = foldText(query).split(' ').filter(Boolean);
  const describeContact = contact => {
    const related = [
      ...phone.listRecords('notes'),
      ...phone.listRecords('jobs'),
    ].filter(({ contactId }) => contactId === contact.id);
    const name = foldText(contact.name);
    const fields = [
      name,
      contact.need,
      contact.phone.replace(/\D/g, ''),
      ...related.map(({ body, title }) => body ?? title),
    ];
    return {
      id: contact.id,
      isMatch:
        !contact.archived &&
        words.every(word =>
          fields.some(field => foldText(field).includes(word)),
        ),
      rank: [
        words.every(word =>
          name.split(' ').some(part => part.startsWith(word)),
        ),
        words.some(word => name.includes(word)),
        true,
      ].indexOf(true),
      key:
        order === 'name'
          ? name
          : -Math.max(
              ...[contact, ...related].map(({ updatedAt }) => updatedAt),
            ),
    };
  };
  return phone
    .listRecords('contacts')
    .map(describeContact)
    .filter(({ isMatch }) => isMatch)
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        Number(first.key > second.key) - Number(first.key < second.key),
    )
    .slice(0, limit)
    .map(row => row.id);
};

test('after any edits, the index returns what a naive search returns', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 25 }),
    async steps => {
      let now = 0;
      const phone = await TestDevice.open({
        remote: new MemoryServer().createRemote(),
        getNow: () => (now += 1),
      });
      for (const { writes, query, order, limit } of steps) {
        for (const write of writes) {
          await applyWrite(phone, write);
        }
        const index = getSearchIndex(phone.data.records);
        if (!index.isComplete) {
          await new Promise(resolve => index.subscribe(resolve));
        }
        const contacts = index.findContacts({
          terms: parseTerms(query),
          order,
          limit,
          filter: ({ archived }) => !archived,
        });
        expect(contacts.map(contact => contact.id)).toEqual(
          searchNaively(phone, { query, order, limit }),
        );
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
