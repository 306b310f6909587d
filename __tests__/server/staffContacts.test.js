import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createAccountDriver } from '../../dev/AccountDriver.js';
import { resolveProjectPath } from '../../dev/paths.js';
import { stackContext } from '../support/stackContext.js';
import { runStaffTool } from '../support/staffTool.js';

const CSV_TEXT =
  'Name,Phone,Address,City,Notes\nOtto Vale,303-555-0142,4 Elm Row,Arvada,Dog\nName Only,,,,\n';
const EXPECTED_CONTACTS = [
  {
    name: 'Otto Vale',
    phones: ['303-555-0142'],
    emails: [],
    addresses: ['4 Elm Row, Arvada'],
    notes: ['Dog'],
  },
];

let directory;
let inputPath;
let account;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'curbcard-'));
  inputPath = join(directory, 'input.csv');
  await writeFile(inputPath, CSV_TEXT);
  account = await createAccountDriver(stackContext);
});

afterEach(() => rm(directory, { recursive: true }));

afterAll(() => stackContext.firestore.terminate());

test('check prints the contacts and skipped rows without any settings', () => {
  const output = execFileSync(
    process.execPath,
    [
      resolveProjectPath('functions/staff/index.js'),
      'contacts',
      'check',
      inputPath,
    ],
    { env: {} },
  );
  expect(JSON.parse(output)).toEqual({
    contacts: EXPECTED_CONTACTS,
    skipped: [{ row: 3, reason: 'Add a phone or email' }],
  });
});

test.each([
  ['customer', []],
  ['lead', ['--leads']],
])('import adds a %s with options %j', async (expectedKind, options) => {
  await runStaffTool(
    'contacts',
    'import',
    account.email,
    inputPath,
    ...options,
  );
  expect(await account.queryRecords('contacts')).toMatchObject([
    { name: 'Otto Vale', kind: expectedKind },
  ]);
});

test('a second import reports the rows as already there', async () => {
  await runStaffTool('contacts', 'import', account.email, inputPath);
  const output = await runStaffTool(
    'contacts',
    'import',
    account.email,
    inputPath,
  );
  expect(JSON.parse(output)).toMatchObject({
    addedCount: 0,
    existing: [{ row: 2 }],
  });
});

test.each(['output.csv', 'output.vcf'])(
  'export to %s holds the contacts and their notes',
  async fileName => {
    const outputPath = join(directory, fileName);
    await runStaffTool('contacts', 'import', account.email, inputPath);
    await runStaffTool('contacts', 'export', account.email, outputPath);
    const output = await runStaffTool('contacts', 'check', outputPath);
    expect(JSON.parse(output)).toEqual({
      contacts: EXPECTED_CONTACTS,
      skipped: [],
    });
  },
);

test('export does not overwrite a file', async () => {
  await expect(
    runStaffTool('contacts', 'export', account.email, inputPath),
  ).rejects.toThrow('file already exists');
  expect(await readFile(inputPath, 'utf8')).toBe(CSV_TEXT);
});
