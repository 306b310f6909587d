import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { createAccountDriver } from '../../dev/AccountDriver.js';
import { getUrl } from '../../dev/addresses.js';
import { stackContext } from './stackContext.js';

export { expect };

export const test = baseTest.extend({
  /** A new, empty, active account, as an AccountDriver. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern.
  account: async ({}, provide) =>
    provide(await createAccountDriver(stackContext)),

  /** An uncaught error in the page fails the test. */
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await provide(page);
    expect(errors).toEqual([]);
  },

  /** A customer's browser, with scripts off. */
  visitorPage: async ({ browser }, provide) => {
    const context = await browser.newContext({
      javaScriptEnabled: false,
      baseURL: getUrl('site'),
    });
    await provide(await context.newPage());
    await context.close();
  },

  /** Another phone, with its own storage. */
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

// Covered screens stay mounted, so controls are found by role and text by visibility.
export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export const getField = (scope, name) =>
  scope.getByRole('textbox', { name, exact: true });

export const getLink = (scope, name) =>
  scope.getByRole('link', { name, exact: true });

export const getRadio = (scope, name) =>
  scope.getByRole('radio', { name, exact: true });

/** Locates a list row, whose accessible name starts with its `title`. */
export const getRow = (scope, title) =>
  getButton(scope, new RegExp(`^${title}`));

export const getText = (scope, text) =>
  scope
    .getByText(text)
    .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]')
    .filter({ visible: true });

/** Returns the value beside `label` in a panel of detail rows. */
export const getDetailValue = (page, label) =>
  getText(page, label).locator('xpath=following-sibling::*');

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const openFromMore = async (page, name) => {
  await openTab(page, 'More');
  await getButton(page, name).click();
};

export const submitSignIn = async (page, { email, password }) => {
  await getField(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
};

/** Opens the app and signs in. Afterwards `page.reload()` restarts the app, offline too. */
export const signIn = async (page, account) => {
  await page.goto(getUrl('app'));
  await submitSignIn(page, account);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
};

export const expectNoAxeViolations = async page => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.map(({ id, nodes }) => ({
      id,
      html: nodes.map(node => node.html),
    })),
  ).toEqual([]);
};

/** Opens the dialog or sheet behind `buttonName`, checks it with axe and confirms it. */
export const confirmAction = async (page, buttonName, confirmName) => {
  await getButton(page, buttonName).click();
  const confirmButton = getButton(page.getByRole('dialog'), confirmName);
  await confirmButton.click({ trial: true });
  await expectNoAxeViolations(page);
  await confirmButton.click();
};

export const submitSheet = async (page, textByLabel, buttonName = 'Save') => {
  const sheet = page.getByRole('dialog');
  for (const [label, text] of Object.entries(textByLabel)) {
    await getField(sheet, label).fill(text);
  }
  await getButton(sheet, buttonName).click();
};

/** Polls the server's live records of `collection`. */
export const expectRecords = (account, collection) =>
  expect.poll(() => account.queryRecords(collection));

/** Returns a live array of the URLs that the app hands to other apps. Call it before the page loads. */
export const recordOpenedUrls = async page => {
  const urls = [];
  await page.exposeFunction('recordOpenedUrl', url => urls.push(url));
  await page.addInitScript('window.open = url => window.recordOpenedUrl(url)');
  return urls;
};
