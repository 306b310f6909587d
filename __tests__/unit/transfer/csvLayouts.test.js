import { planImport } from '../../../functions/domain/transfer/planImport.js';
import {
  MAX_FILE_BYTES,
  readContactFile,
} from '../../../functions/domain/transfer/readContactFile.js';
import {
  buildLargeCsv,
  planFile,
  readContacts,
  readSource,
} from '../../support/contactFiles.js';

const CLEAN_CSV =
  'Name,Phone,Email\nZoë Peña,303-555-0142,zoe@example.com\nOtto Vale,303-555-0143,\n';
const CLEAN_CONTACTS = [
  {
    name: 'Zoë Peña',
    phones: ['303-555-0142'],
    emails: ['zoe@example.com'],
    notes: [],
  },
  { name: 'Otto Vale', phones: ['303-555-0143'], emails: [], notes: [] },
];

test.each([
  ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['pipes', CLEAN_CSV.replaceAll(',', '|')],
  ['spaces around cells', CLEAN_CSV.replaceAll(',', ' , ')],
  ['CR line endings', CLEAN_CSV.replaceAll('\n', '\r')],
  ['empty and ruled rows', CLEAN_CSV.replaceAll('\n', '\n\n,,\n---,---\n')],
  ['upper-case headings', CLEAN_CSV.replace(/.*/, 'NAME,PHONE_NUMBER,E-MAIL')],
  [
    'camel-case headings',
    CLEAN_CSV.replace(/.*/, 'fullName,phoneNumber,emailAddress'),
  ],
  ['unknown headings', CLEAN_CSV.replace(/.*/, 'Nombre,Teléfono,Correo')],
  ['no headings', CLEAN_CSV.replace(/.*\n/, '')],
  [
    'title rows',
    `Customers\nSample Trades, LLC\n\n${CLEAN_CSV.replaceAll(',', ';')}`,
  ],
  ["Excel's separator line", `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`],
  ['UTF-16 with a BOM', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le')],
])('a sheet with %s reads like a clean one', async (_, content) => {
  expect(await readContacts(content)).toMatchObject(CLEAN_CONTACTS);
  expect((await planFile(content)).skipped).toEqual([]);
});

test('case I3: a BOM, semicolons and a cell of two lines', async () => {
  const content =
    '\ufeffName;Phone;Address\r\n"Vale, Inés";020 7946 0001;"4 Elm Row\r\nUnit 2"';
  expect(await readContacts(content)).toEqual([
    {
      name: 'Vale, Inés',
      phones: ['020 7946 0001'],
      emails: [],
      addresses: ['4 Elm Row\nUnit 2'],
      notes: [],
    },
  ]);
});

test.each([
  ['Windows-1252 text', Buffer.from(CLEAN_CSV, 'latin1'), /encoding.*line 2/],
  ['UTF-16 without a BOM', Buffer.from(CLEAN_CSV, 'utf16le'), /encoding/],
  [
    'an unclosed quote',
    CLEAN_CSV.replace('Zoë', '"Zoë'),
    /Row 2 has a quotation mark/,
  ],
  ['no rows', 'Name,Phone\n', /no contacts/],
  [
    'thousands of columns',
    'Otto Vale,303-555-0143,'.repeat(1001),
    /2000 columns/,
  ],
  ['no bytes', '', /no contacts/],
])('a file with %s is refused with the cause', (_, content, expectedMessage) =>
  expect(readSource(content)).rejects.toThrow(expectedMessage),
);

test('a workbook is refused with the way to convert it', () =>
  expect(readSource('PK\x03\x04\0\0', 'book.xlsx')).rejects.toThrow(
    "isn't a CSV or vCard file",
  ));

test('a file over the size limit is refused before it is read', async () => {
  const file = {
    name: 'large.csv',
    size: MAX_FILE_BYTES + 1,
    readBytes: jest.fn(),
  };
  await expect(readContactFile(file)).rejects.toThrow('over the 25 MB limit');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a row that an unquoted separator shifts is skipped instead of misread', async () => {
  const { skipped } = await planFile([
    'Name,Phone,Address,City',
    'Otto Vale,303-555-0143,4 Elm Row, Unit 2,Arvada',
  ]);
  expect(skipped).toMatchObject([
    { row: 2, reason: expect.stringContaining('more values') },
  ]);
});

test('a person above the header is reported', async () => {
  const { skipped } = await planFile(`Ines Vale,303-555-0144\n${CLEAN_CSV}`);
  expect(skipped).toEqual([
    {
      row: 1,
      name: 'Ines Vale',
      reason: 'This row is above the column headings',
    },
  ]);
});

test('quoted cells stay whole across parser chunks', async () => {
  const contacts = await readContacts(buildLargeCsv(3000));
  expect(contacts.map(({ notes }) => notes[0])).toEqual(
    Array.from(
      { length: 3000 },
      (_, index) => `Gate code ${index}, "side" door\nDog in the yard`,
    ),
  );
});

test('a corrected column fills its new field', async () => {
  const source = await readSource([
    'Name,Phone,Service Street,Place',
    'Otto Vale,303-555-0143,4 Elm Row,Arvada',
  ]);
  source.columns[3].field = 'town';
  const { added } = await planImport(source, []);
  expect(added).toMatchObject([
    { values: { address: '4 Elm Row', town: 'Arvada' }, notes: [] },
  ]);
});

test.each([
  ['303-555-0142 / 303-555-0143', ['303-555-0142', '303-555-0143']],
  ['303-555-0142 or 303-555-0143', ['303-555-0142', '303-555-0143']],
  ['303-555-0142, ext. 3', ['303-555-0142, ext. 3']],
  ['303/555-0142', ['303/555-0142']],
  ['3035550142.0', ['3035550142']],
  ['=""02079460001""', ['02079460001']],
])('the phone cell %s holds %j', async (cell, expectedPhones) => {
  const [{ phones }] = await readContacts([
    'Name,Phone',
    `Otto Vale,"${cell}"`,
  ]);
  expect(phones).toEqual(expectedPhones);
});

test('a phone in scientific notation is reported instead of imported', async () => {
  const { skipped } = await planFile(['Name,Phone', 'Otto Vale,3.03556E+09']);
  expect(skipped[0].reason).toMatch('shortened the phone to 3.03556E+09');
});
