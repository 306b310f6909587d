import { buildCreateChange } from '../../../functions/domain/sync/changes.js';
import { findExcerpt } from '../../../src/services/sync/search/contactText.js';
import { findSimilarContacts } from '../../../src/services/sync/search/findSimilarContacts.js';
import { getSearchIndex } from '../../../src/services/sync/search/SearchIndex.js';
import { parseTerms } from '../../../src/services/sync/search/terms.js';
import { MemoryServer } from '../../support/MemoryServer.js';
import { TestDevice } from '../../support/TestDevice.js';

let phone;

const getIndex = () => getSearchIndex(phone.data.records);

const addContact = (name, fields = {}) =>
  phone.createRecord('contacts', name, { name, ...fields });

const addNote = (contactId, body) =>
  phone.createRecord('notes', 'note', { contactId, body });

const addNumberedContacts = count =>
  phone.data.saveChanges(
    Array.from({ length: count }, (_, index) =>
      buildCreateChange('contacts', `id-${index}`, {
        name: `Avery ${index}`,
        town: 'Golden',
      }),
    ),
  );

const findNames = (query, options = {}) =>
  getIndex()
    .findContacts({ terms: parseTerms(query), limit: Infinity, ...options })
    .map(({ name }) => name);

/** Searches after background indexing has finished. */
const searchNames = (query, options) => {
  getIndex();
  jest.runAllTimers();
  return findNames(query, options);
};

const getExcerpt = (contactId, query) =>
  findExcerpt(
    phone.data.records,
    phone.getRecord('contacts', contactId),
    parseTerms(query),
  );

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  phone = await TestDevice.open({ remote: new MemoryServer().createRemote() });
});

afterEach(() => jest.useRealTimers());

describe('matching', () => {
  test.each([
    ['zoe pena', 'Zoë Peña'.normalize('NFC')],
    ['zoe pena', 'Zoë Peña'.normalize('NFD')],
    ['Peña, Zoë', 'Zoe Pena'],
    ['soren lecki', 'Søren Łęcki'],
  ])('case C1: %s finds %s past the first 50 rows', async (query, name) => {
    await addNumberedContacts(60);
    await addContact(name);
    expect(searchNames(query)).toEqual([name]);
  });

  test.each(["o'tierney", 'o’tierney', 'otierney'])(
    'case C2: %s finds the name with an apostrophe',
    async query => {
      await addContact("Maeve O'Tierney");
      expect(searchNames(query)).toEqual(["Maeve O'Tierney"]);
    },
  );

  test.each([
    '3035550142',
    '+1 303 555 0142',
    '303.555',
    '0142',
    '13035550142',
    '1-303-555-0142',
    '(303) 555',
    '5501',
  ])('case C3: %s finds the number however it is stored', async query => {
    await addContact('A', { phone: '(303) 555-0142' });
    await addContact('B', { phone: '(303)\u00a0555\u00a00142' });
    await addContact('C', {
      morePhones: [
        { label: 'Tenant', value: '+1\u00a0303\u2011555\u20110142' },
      ],
    });
    await addContact('Other', { phone: '020 7946 0001' });
    expect(searchNames(query)).toEqual(['A', 'B', 'C']);
  });

  test.each([
    ['rentals', { company: 'Sample Rentals' }],
    ['ines@exa', { email: 'Ines@example.com' }],
    ['billing@', { moreEmails: [{ label: '', value: 'billing@example.com' }] }],
    ['row elm', { address: '4 Elm Row' }],
    ['golden', { town: 'Golden' }],
    [
      'arvada demo',
      { moreAddresses: [{ label: '', value: '5 Demo Way', town: 'Arvada' }] },
    ],
    ['drain vale', { need: 'Slow drain' }],
  ])('%s matches %j', async (query, fields) => {
    await addContact('Ines Vale', fields);
    await addContact('Otto Vale');
    expect(searchNames(query)).toEqual(['Ines Vale']);
  });

  test('a job title matches', async () => {
    await addContact('Ines');
    await phone.createRecord('jobs', 'job', {
      contactId: 'Ines',
      title: 'New sump pump',
    });
    expect(searchNames('sump')).toEqual(['Ines']);
  });

  test('regular expression syntax is plain text', async () => {
    await addContact('Ines');
    expect(searchNames('i.*s [')).toEqual([]);
  });
});

describe('ranking and order', () => {
  test('the start of a name ranks first, then part of a name, then other fields', async () => {
    await addContact('Avery', { town: 'Stanford' });
    await addContact('Blake Dunstan');
    await addContact('Zoe Stanley');
    expect(searchNames('stan')).toEqual([
      'Zoe Stanley',
      'Blake Dunstan',
      'Avery',
    ]);
  });

  test('a name match is not cut off by the limit', async () => {
    await addNumberedContacts(60);
    await addContact('Zoe Golden');
    expect(searchNames('golden', { limit: 1 })).toEqual(['Zoe Golden']);
  });

  test('a new note moves its contact to the top of latest activity', async () => {
    await addContact('Avery');
    await addContact('Blake');
    searchNames('', { order: 'activity' });
    jest.advanceTimersByTime(1000);
    await addNote('Blake', 'Called');
    expect(searchNames('', { order: 'activity' })).toEqual(['Blake', 'Avery']);
  });
});

describe('excerpts', () => {
  beforeEach(() => addContact('Ines'));

  test('a hit in a note shows its line', async () => {
    await addNote('Ines', 'Ines prefers texts\nGate code 4471\nDog');
    expect(getExcerpt('Ines', 'ines gate')).toBe('Gate code 4471');
  });

  test('a long line starts near its match', async () => {
    await addNote('Ines', `${'word '.repeat(40)}and the side gate sticks`);
    expect(getExcerpt('Ines', 'gate')).toBe('…and the side gate sticks');
  });

  test('a name match has no excerpt', async () => {
    await addNote('Ines', 'Ines prefers texts');
    expect(getExcerpt('Ines', 'ines')).toBe('');
  });
});

describe('index maintenance', () => {
  beforeEach(() => addNumberedContacts(500));

  test('names are found while the rest is still being indexed', () => {
    expect(findNames('avery 499')).toEqual(['Avery 499']);
    expect(getIndex().isComplete).toBe(false);
  });

  test('background indexing reaches every contact', () => {
    expect(searchNames('golden')).toHaveLength(500);
    expect(getIndex().isComplete).toBe(true);
  });

  test('a saved note is found at once, and re-indexes only its contact', async () => {
    searchNames('');
    const listRecordsBy = jest.spyOn(phone.data.records, 'listRecordsBy');
    await addNote('id-7', 'Spare key');
    expect(findNames('spare')).toEqual(['Avery 7']);
    expect(
      new Set(listRecordsBy.mock.calls.map(([, , contactId]) => contactId)),
    ).toEqual(new Set(['id-7']));
  });
});

describe('similar contacts', () => {
  const findSimilarNames = typed =>
    findSimilarContacts(phone.data.records, {
      name: '',
      phone: '',
      email: '',
      ...typed,
    }).map(({ name }) => name);

  beforeEach(async () => {
    await addContact('Ines Vale', {
      phone: '(303) 555-0142',
      email: 'ines@example.com',
      archived: true,
    });
    await addContact('Otto', {
      need: 'Sent by Ines Vale, 303 555 0142, ines@example.com',
    });
    searchNames('');
  });

  test.each([
    { name: 'vale in' },
    { phone: '+1 303.555.0142' },
    { phone: '555-0142' },
    { email: 'INES@example.com' },
  ])('%j finds the person, and not one who mentions them', typed =>
    expect(findSimilarNames(typed)).toEqual(['Ines Vale']),
  );

  test('an area code alone finds nobody', () => {
    expect(findSimilarNames({ phone: '303' })).toEqual([]);
  });
});
