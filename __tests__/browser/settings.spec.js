import { runCommandsWithoutGateways } from '../support/billingBrowser.js';
import {
  expect,
  expectNoAxeViolations,
  getButton,
  getText,
  openFromMore,
  signIn,
  submitSheet,
  test,
} from '../support/browser.js';

const openSettings = async (page, account) => {
  await signIn(page, account);
  await openFromMore(page, 'Settings');
};

test('settings changed offline sync after reconnecting', async ({
  page,
  context,
  account,
}) => {
  await openSettings(page, account);
  await context.setOffline(true);
  await getButton(page, /^Tax rate/).click();
  await submitSheet(page, { 'Tax rate (%)': '8.875' });
  await getButton(page, /^Time zone/).click();
  await page.getByRole('radio', { name: 'Pacific' }).click();
  await expectNoAxeViolations(page);
  await getButton(page, 'Save').click();
  await page.getByRole('switch', { name: 'Send the invoice' }).click();
  await page.getByRole('switch', { name: 'Ask for a review' }).click();

  await context.setOffline(false);
  await expect
    .poll(() => account.getRecord('accounts', account.accountId))
    .toMatchObject({
      taxRatePct: 8.875,
      timezone: 'America/Los_Angeles',
      autoInvoice: false,
      autoReviewRequest: false,
    });
});

test('Settings says when there is no payment gateway', async ({
  page,
  account,
}) => {
  await runCommandsWithoutGateways(page, account);
  await openSettings(page, account);
  await expect(getText(page, "Online payments aren't set up")).toBeVisible();
  await expect(getButton(page, 'Connect payment account')).toBeHidden();
});
