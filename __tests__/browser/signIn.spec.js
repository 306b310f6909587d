import {
  expect,
  expectNoAxeViolations,
  getButton,
  getField,
  getText,
  openTab,
  signIn,
  submitSignIn,
  test,
} from '../support/browser.js';
import { fetchMessagesTo } from '../support/stackContext.js';

const INACTIVE_MESSAGE = 'This account is not active; contact support';

const deactivateAccount = account =>
  account.updateAccount({ status: 'inactive' });

test('a wrong password is refused', async ({ page, account }) => {
  await page.goto('/');
  await submitSignIn(page, { email: account.email, password: 'incorrect' });
  await expect(getText(page, 'Email or password is incorrect')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('acceptance check 2: an inactive account is refused and loads no data', async ({
  page,
  account,
}) => {
  await deactivateAccount(account);
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  await page.goto('/');
  await submitSignIn(page, account);
  await expect(getText(page, INACTIVE_MESSAGE)).toBeVisible();
  expect(requestUrls.filter(url => url.includes(':runQuery'))).toEqual([]);
});

test('signing in offline shows the offline message and keeps the form', async ({
  page,
  context,
  account,
}) => {
  await page.goto('/');
  await context.setOffline(true);
  await submitSignIn(page, account);
  await expect(
    getText(page, "You're offline; try again when connected"),
  ).toBeVisible();
  await expect(getField(page, 'Email')).toHaveValue(account.email);
});

test('an offline restart stays signed in', async ({
  page,
  context,
  account,
}) => {
  await signIn(page, account);
  await context.setOffline(true);
  await page.reload();
  await openTab(page, 'More');
  await expect(getText(page, account.email)).toBeVisible();
  await expect(getText(page, 'Offline.')).toBeVisible();
});

test('deactivation signs an open app out', async ({ page, account }) => {
  await signIn(page, account);
  await deactivateAccount(account);
  await expect(getText(page, INACTIVE_MESSAGE)).toBeVisible();
});

test('signing out survives a restart', async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'More');
  await expectNoAxeViolations(page);
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('Forgot password sends a reset link', async ({ page, account }) => {
  await page.goto('/');
  await getField(page, 'Email').fill(account.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send link').click();
  await expect(getText(page, 'Check your email')).toBeVisible();
  expect(await fetchMessagesTo(account.email)).toHaveLength(1);
});
