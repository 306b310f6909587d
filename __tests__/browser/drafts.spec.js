import {
  expect,
  getButton,
  getField,
  openTab,
  test,
} from '../support/browser.js';
import { INES, openContact, signInAndFill } from '../support/contacts.js';

const startLeadFromSearch = async (page, query) => {
  await page.getByLabel('Search', { exact: true }).fill(query);
  await getButton(page, 'Add as a new lead').click();
};

test.beforeEach(async ({ page, account }) => {
  await account.createRecord('contacts', INES);
  await signInAndFill(page, account);
});

test("a draft lead's phone never joins another searched name", async ({
  page,
}) => {
  await openTab(page, 'Leads and Customers');
  await startLeadFromSearch(page, 'Otto');
  await getField(page, 'Phone').fill('720 555 0100');
  await getButton(page, 'Back').click();
  await startLeadFromSearch(page, 'Maeve');
  await expect(getField(page, 'Phone')).toHaveValue('720 555 0100');
  await expect(getField(page, 'Name')).toHaveValue('Otto');
});

test('a quote started from a contact cannot be moved to another', async ({
  page,
}) => {
  await openContact(page);
  await getButton(page, 'New quote').click();
  await getButton(page, 'Save draft').waitFor();
  await expect(getButton(page, /^Contact:/)).toBeHidden();
});

test('an unsaved custom line stays with its own quote', async ({ page }) => {
  await getButton(page, 'New quote').click();
  await getButton(page, 'Custom line').click();
  await getField(page, 'Name').fill('Repipe');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await openContact(page);
  await getButton(page, 'New quote').click();
  await getButton(page, 'Custom line').click();
  await expect(getField(page, 'Name')).toHaveValue('');
});
