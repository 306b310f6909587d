import { readFile } from 'node:fs/promises';
import {
  expect,
  expectNoAxeViolations,
  expectRecords,
  getButton,
  getRadio,
  getText,
  test,
} from '../support/browser.js';
import { chooseFile, openImportExport } from '../support/importFlow.js';

const CSV_TEXT = [
  'Name,Cell,Where,Dog',
  'Zoë Peña,303-555-0142,Arvada,Rex',
  'Otto Vale,303-555-0143,Golden,',
  'Name Only,,,',
].join('\n');

const pollContacts = (account, field) =>
  expect.poll(async () =>
    (await account.queryRecords('contacts'))
      .map(contact => contact[field])
      .sort(),
  );

const importSampleFile = async page => {
  await chooseFile(page, CSV_TEXT);
  await getButton(page, 'Import 2 contacts').click();
  await expect(getText(page, '2 contacts added')).toBeVisible();
};

test('the preview accounts for every row', async ({ page, account }) => {
  await account.createRecord('contacts', {
    name: 'Otto Vale',
    phone: '3035550143',
  });
  await openImportExport(page, account);
  await expectNoAxeViolations(page);
  await chooseFile(page, CSV_TEXT);
  await expect(getText(page, 'Dog: Rex')).toBeVisible();
  await expectNoAxeViolations(page);
  await getRadio(page, '1 already here').click();
  await expect(getText(page, 'Otto Vale')).toBeVisible();
  await getRadio(page, '1 skipped').click();
  await expect(getText(page, 'Add a phone or email')).toBeVisible();
});

test('an offline import survives a restart and syncs as customers', async ({
  page,
  context,
  account,
}) => {
  await openImportExport(page, account);
  await expect(getButton(page, 'Choose a file')).toBeEnabled();
  await context.setOffline(true);
  await importSampleFile(page);
  await getButton(page, 'See contacts').click();
  await expect(getText(page, 'Zoë Peña')).toBeVisible();
  await page.reload();
  await context.setOffline(false);
  await pollContacts(account, 'kind').toEqual(['customer', 'customer']);
  expect(await account.queryRecords('imports')).toMatchObject([
    { fileName: 'customers.csv', addedCount: 2, skippedCount: 1 },
  ]);
});

test('a corrected column changes what is imported', async ({
  page,
  account,
}) => {
  await openImportExport(page, account);
  await chooseFile(page, CSV_TEXT);
  await getButton(page, /^Columns/).click();
  await getButton(page, /^Where/).click();
  await expectNoAxeViolations(page);
  await getRadio(page, 'Town').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Import 2 contacts').click();
  await pollContacts(account, 'town').toEqual(['Arvada', 'Golden']);
});

test('case I2: importing the same file again adds nobody', async ({
  page,
  account,
}) => {
  await openImportExport(page, account);
  await importSampleFile(page);
  await getButton(page, 'Back').click();
  await chooseFile(page, CSV_TEXT);
  await expect(getRadio(page, '2 already here')).toBeChecked();
  await expect(getButton(page, 'Nobody new to import')).toBeDisabled();
});

test('chosen phone contacts import as leads', async ({ page, account }) => {
  await openImportExport(page, account);
  await getButton(page, 'Choose phone contacts').click();
  await page.getByRole('checkbox', { name: 'Blake Example' }).check();
  await expectNoAxeViolations(page);
  await getButton(page, 'Preview 1 contact').click();
  await getRadio(page, 'Leads').click();
  await getButton(page, 'Import 1 contact').click();
  await expectRecords(account, 'contacts').toMatchObject([
    { name: 'Blake Example', kind: 'lead', morePhones: [{ label: 'Work' }] },
  ]);
});

test('a file in another encoding is refused with the cause', async ({
  page,
  account,
}) => {
  await openImportExport(page, account);
  await chooseFile(page, Buffer.from(CSV_TEXT, 'latin1'));
  await expect(getText(page, "text encoding isn't UTF-8")).toBeVisible();
});

test('undo removes the untouched contact and lists the other', async ({
  page,
  account,
}) => {
  await openImportExport(page, account);
  await importSampleFile(page);
  await pollContacts(account, 'name').toHaveLength(2);
  const [otto] = await account.listRecordsBy('contacts', 'name', 'Otto Vale');
  await account.createRecord('jobs', { contactId: otto.id, title: 'Tap' });
  await getButton(page, 'Undo import').click();
  await expectNoAxeViolations(page);
  await getButton(page, 'Undo').click();
  await expect(getText(page, 'Kept 1 contact')).toBeVisible();
  await expect(getButton(page, /^Otto Vale/)).toBeVisible();
  await expectNoAxeViolations(page);
  await pollContacts(account, 'name').toEqual(['Otto Vale']);
});

for (const label of ['Export CSV', 'Export vCard']) {
  test(`${label} works offline and includes notes`, async ({
    page,
    context,
    account,
  }) => {
    const { id } = await account.createRecord('contacts', {
      name: 'Zoë Peña',
      phone: '3035550142',
    });
    await account.createRecord('notes', { contactId: id, body: 'Gate 4411' });
    await openImportExport(page, account);
    await expect(getButton(page, label)).toBeEnabled();
    await context.setOffline(true);
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, label).click(),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toMatch(
      /Zoë Peña.*Gate 4411/s,
    );
  });
}
