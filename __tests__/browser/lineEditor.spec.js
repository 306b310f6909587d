import {
  expect,
  expectNoAxeViolations,
  expectRecords,
  getButton,
  getDetailValue,
  getField,
  getText,
  signIn,
  submitSheet,
  test,
} from '../support/browser.js';

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account);
  await getButton(page, 'New quote').click();
  await getButton(page, 'Custom line').click();
});

test('a bad amount is explained and the line keeps its content', async ({
  page,
}) => {
  await submitSheet(page, { Name: 'Repipe', 'Unit price': '12,5' });
  await expect(getText(page, 'Enter an amount like 1,250.50')).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue('Repipe');
  await expectNoAxeViolations(page);
});

test('an unsaved quote survives a restart', async ({ page }) => {
  await submitSheet(page, { Name: 'Repipe', 'Unit price': '1250.5' });
  await expect(getDetailValue(page, /^Total$/)).toHaveText('$1,250.50');
  await page.reload();
  await getButton(page, 'New quote').click();
  await expect(getDetailValue(page, /^Total$/)).toHaveText('$1,250.50');
});

test('Undo restores a removed line', async ({ page }) => {
  await submitSheet(page, { Name: 'Repipe', 'Unit price': '80' });
  await getButton(page, /^Repipe/).click();
  await getButton(page, 'Remove line').click();
  await expect(getDetailValue(page, /^Total$/)).toHaveText('$0.00');
  await getButton(page, 'Undo').click();
  await expect(getDetailValue(page, /^Total$/)).toHaveText('$80.00');
});

test('a tax rate set from the first quote applies to it and to the account', async ({
  page,
  account,
}) => {
  await submitSheet(page, { Name: 'Repipe', 'Unit price': '100' });
  await getButton(page, 'Charge tax? Set your rate').click();
  await submitSheet(page, { 'Tax rate (%)': '8' });
  await expect(getDetailValue(page, /^Total$/)).toHaveText('$108.00');
  await expectRecords(account, 'accounts').toMatchObject([{ taxRatePct: 8 }]);
});

test('an item created in the library sheet becomes a line', async ({
  page,
}) => {
  for (const name of ['Cancel', 'From library', 'New line item']) {
    await getButton(page, name).click();
  }
  await expectNoAxeViolations(page);
  await submitSheet(page, { Name: 'Labor', 'Unit price': '85' });
  await getButton(page, 'Done').click();
  await expect(getDetailValue(page, /^Total$/)).toHaveText('$85.00');
});
