import {
  expect,
  expectNoAxeViolations,
  expectRecords,
  getButton,
  getText,
  openFromMore,
  signIn,
  submitSheet,
  test,
} from '../support/browser.js';

test.beforeEach(async ({ page, account }) => {
  await account.createRecord('lineItems', {
    name: 'Labor',
    unitPriceCents: 9000,
  });
  await signIn(page, account);
  await openFromMore(page, 'Line items');
});

test('a library item can be edited', async ({ page }) => {
  await getButton(page, /^Labor/).click();
  await submitSheet(page, { 'Unit price': '95', Unit: 'hour' });

  await expect(getButton(page, 'Labor $95.00 / hour')).toBeVisible();
});

test('a library item can be deleted', async ({ page, account }) => {
  await getButton(page, /^Labor/).click();
  await getButton(page, 'Delete line item').click();
  await expect(getText(page, 'No line items yet')).toBeVisible();
  await expectNoAxeViolations(page);
  await expectRecords(account, 'lineItems').toEqual([]);
});

test('Undo restores a deleted library item', async ({ page }) => {
  for (const name of [/^Labor/, 'Delete line item', 'Undo']) {
    await getButton(page, name).click();
  }
  await expect(getButton(page, 'Labor $90.00')).toBeVisible();
});
