import { contactSchema } from '../../../functions/domain/contacts/schema.js';
import { forEachInSlices } from '../../../functions/domain/slices.js';
import {
  buildCard,
  buildContact,
  planFile,
  readContacts,
} from '../../support/contactFiles.js';

const FIVE_CARDS = [
  buildCard('3.0', 'FN:Ines Vale', 'TEL:303-555-0141'),
  buildCard('3.0', 'FN:Otto Vale', 'TEL:303-555-0142', 'BDAY:1980-13-45'),
  buildCard('3.0', 'FN:Name Only'),
  buildCard('4.0', 'FN:Zoë Peña', 'EMAIL:zoe@example.com'),
  buildCard('2.1', 'ORG:Sample Rentals', 'TEL;WORK:303-555-0145'),
];

afterEach(() => jest.restoreAllMocks());

test('case I2: four of five cards import, and the name-only card is listed', async () => {
  const { added, skipped } = await planFile(FIVE_CARDS);
  expect(added.map(({ row }) => row)).toEqual([1, 2, 4, 5]);
  expect(skipped).toEqual([
    { row: 3, name: 'Name Only', reason: 'Add a phone or email' },
  ]);
});

test('case I2: importing again adds none', async () => {
  const { added } = await planFile(FIVE_CARDS);
  const plan = await planFile(
    FIVE_CARDS,
    added.map(({ row, values }) => buildContact(`id${row}`, values)),
  );
  expect(plan.added).toEqual([]);
  expect(plan.existing).toHaveLength(4);
});

test('case I4: five people who share an office phone are five contacts', async () => {
  const names = ['Ines', 'Otto', 'Zoë', 'Maeve', 'Søren'];
  const contacts = await readContacts([
    'Name,Phone',
    ...names.map(name => `${name},303-555-0100`),
  ]);
  expect(contacts.map(({ name }) => name)).toEqual(names);
});

test('a known person in another spelling is already here, with the values not added', async () => {
  const contact = buildContact('id', {
    name: 'Zoë Peña',
    phone: '(303) 555-0142',
  });
  const { existing } = await planFile(
    ['Name,Phone,Email', '"PENA, ZOE",+13035550142,zoe@example.com'],
    [contact],
  );
  expect(existing).toEqual([
    { row: 2, name: 'PENA, ZOE', newValues: ['zoe@example.com'] },
  ]);
});

test('a row with no name is listed by its first value', async () => {
  const { skipped } = await planFile(['Name,Email', ',zoe@example.com']);
  expect(skipped).toEqual([
    { row: 2, name: 'zoe@example.com', reason: 'Add a name' },
  ]);
});

test('an invalid email goes into the note', async () => {
  const contacts = await readContacts([
    'Name,Phone,Email',
    'Otto Vale,303-555-0142,otto at example',
  ]);
  expect(contacts).toMatchObject([
    { emails: [], notes: ['Email: otto at example'] },
  ]);
});

test.each([
  'Name',
  'Company',
  'Address',
  'Town',
  'Source',
  'Need',
  'Phone Label',
])(
  'a %s over its limit is shortened, and kept whole in the note',
  async heading => {
    const text = 'long '.repeat(120).trim();
    const { added } = await planFile([
      `${heading},Name,Phone`,
      `${text},Otto,303-555-0142`,
    ]);
    expect(contactSchema.isValidSync(added[0].values)).toBe(true);
    expect(added[0].notes[0].body).toContain(text);
  },
);

test('a note over the limit is split between characters', async () => {
  const body = `a${'😀'.repeat(3000)}`;
  const [{ notes }] = await readContacts([
    'Name,Phone,Notes',
    `Otto Vale,303-555-0142,${body}`,
  ]);
  expect(notes).toEqual([body.slice(0, 4999), body.slice(4999)]);
});

test('addresses beyond the list limit go into the note', async () => {
  const rows = Array.from(
    { length: 102 },
    (_, index) => `Sample Rentals,303-555-0142,${index + 1} Elm Row`,
  );
  const [{ addresses, notes }] = await readContacts([
    'Name,Phone,Address',
    ...rows,
  ]);
  expect(addresses).toHaveLength(101);
  expect(notes).toEqual(['Address: 102 Elm Row']);
});

test('slow work yields to other tasks between slices', async () => {
  const events = [];
  jest.spyOn(Date, 'now').mockImplementation(() => events.length * 1000);
  setTimeout(() => events.push('timer'), 0);
  await forEachInSlices(['first', 'second'], item => events.push(item));
  expect(events).toEqual(['first', 'timer', 'second']);
});
