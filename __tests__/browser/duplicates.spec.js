import { OFFLINE_MESSAGE } from '../../functions/domain/errors.js';
import {
  expect,
  expectNoAxeViolations,
  getButton,
  getText,
  openFromMore,
  signIn,
  test,
} from '../support/browser.js';
import { addNote, openContact } from '../support/contacts.js';

const createPair = account =>
  account.createRecords('contacts', [
    {
      name: 'Ines Vale',
      phone: '303-555-0142',
      email: 'ines@example.com',
      kind: 'customer',
      createdAt: 1,
    },
    { name: 'Mrs Vale', phone: '3035550142', createdAt: 2 },
  ]);

const openDuplicates = async (page, account) => {
  await signIn(page, account);
  await openFromMore(page, 'Duplicates');
  await expect(getText(page, 'Same phone')).toBeVisible();
};

const signInAndOpenContact = async (page, account, name) => {
  await signIn(page, account);
  await openContact(page, name);
  await getButton(page, 'Delete').waitFor();
  await expect(getText(page, 'Still loading')).toBeHidden();
};

test('a likely pair is merged after a preview', async ({ page, account }) => {
  const [, duplicate] = await createPair(account);
  await account.createRecord('notes', { contactId: duplicate.id, body: 'Dog' });
  await openDuplicates(page, account);
  await expectNoAxeViolations(page);
  await getButton(page, 'Review merge').click();
  await expect(getText(page, 'Also known as: Mrs Vale')).toBeVisible();
  await expect(getText(page, '1 note')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Merge').click();
  await expect(getText(page, 'No duplicates')).toBeVisible();
  expect(await account.queryRecords('contacts')).toMatchObject([
    { name: 'Ines Vale' },
  ]);
});

test('"Not a duplicate" removes the pair until it is undone', async ({
  page,
  account,
}) => {
  await createPair(account);
  await openDuplicates(page, account);
  await getButton(page, 'Not a duplicate').click();
  await expect(getText(page, 'No duplicates')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getText(page, 'Same phone')).toBeVisible();
});

test('merging offline fails at once', async ({ page, context, account }) => {
  await createPair(account);
  await openDuplicates(page, account);
  await context.setOffline(true);
  await getButton(page, 'Review merge').click();
  await getButton(page, 'Merge').click();
  await expect(getText(page, OFFLINE_MESSAGE)).toBeVisible();
});

test('case C5: a note queued offline for the merged contact lands on the survivor', async ({
  page,
  secondPage,
  account,
}) => {
  await createPair(account);
  await signInAndOpenContact(secondPage, account, 'Ines Vale');
  await secondPage.context().setOffline(true);
  await addNote(secondPage, 'Gate code 4411');

  await signInAndOpenContact(page, account, 'Ines Vale');
  await getButton(page, 'Merge with…').click();
  await getButton(page, /^Mrs Vale/).click({ trial: true });
  await expectNoAxeViolations(page);
  await getButton(page, /^Mrs Vale/).click();
  await page.getByRole('radio', { name: 'Mrs Vale' }).click();
  await getButton(page, 'Merge').click();
  await expect(page.getByRole('heading', { name: 'Mrs Vale' })).toBeVisible();

  await secondPage.context().setOffline(false);
  await expect(getText(page, 'Gate code 4411')).toBeVisible();
});

test('Delete says what goes with the contact', async ({ page, account }) => {
  const [{ id: contactId }] = await createPair(account);
  await account.createRecord('notes', { contactId, body: 'Dog' });
  await account.createRecord('jobs', { contactId, title: 'Tap' });
  await signInAndOpenContact(page, account, 'Ines Vale');
  await getButton(page, 'Delete').click();
  await expect(
    getText(page, 'This also deletes 1 note and 1 job.'),
  ).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(getButton(page, /^Mrs Vale/)).toBeVisible();
  await expect(getButton(page, /^Ines Vale/)).toBeHidden();
});

test('a contact with an invoice is archived instead of deleted', async ({
  page,
  account,
}) => {
  const [{ id: contactId }] = await createPair(account);
  await account.createRecord('invoices', { contactId });
  await signInAndOpenContact(page, account, 'Ines Vale');
  await getButton(page, 'Delete').click();
  await expect(getText(page, "This contact can't be deleted")).toBeVisible();
  await getButton(page.getByRole('dialog'), 'Archive').click();
  await expect(getButton(page, 'Unarchive')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^(Ines|Mrs) Vale/)).toHaveText([/Mrs Vale/]);
});
