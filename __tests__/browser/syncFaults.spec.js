import { createAccountDriver } from '../../dev/AccountDriver.js';
import { getUrl } from '../../dev/addresses.js';
import { HOUR_MS } from '../../functions/domain/dates.js';
import { setAccountStatus } from '../../functions/features/accounts/manageAccount.js';
import {
  confirmAction,
  expect,
  expectNoAxeViolations,
  expectRecords,
  getButton,
  getField,
  getText,
  openTab,
  submitSignIn,
  test,
} from '../support/browser.js';
import {
  INES,
  addNote,
  openContact,
  signInAndFill,
} from '../support/contacts.js';
import { stackContext } from '../support/stackContext.js';

const FIRESTORE_URLS = `${getUrl('firestore')}/**`;
const AUTH_URLS = `${getUrl('auth')}/**`;
const NOTE_BODY = 'Gate code 4471';

const signOut = async page => {
  await openTab(page, 'More');
  await confirmAction(page, 'Sign out', 'Sign out');
  await getButton(page, 'Sign in').waitFor();
};

const expectOneSyncedNote = account =>
  expectRecords(account, 'notes').toMatchObject([{ body: NOTE_BODY }]);

test.describe('with a note queued while the server is unreachable', () => {
  test.beforeEach(async ({ page, context, account }) => {
    await account.createRecord('contacts', INES);
    await signInAndFill(page, account);
    await context.route(FIRESTORE_URLS, route => route.abort());
    await openContact(page);
    await addNote(page, NOTE_BODY);
    await expect(getText(page, '1 change will sync')).toBeVisible();
  });

  test('an expired token returns to Sign-in, keeping the note and a draft', async ({
    page,
    context,
    account,
  }) => {
    await getButton(page, 'Add note').click();
    await getField(page, 'Note').fill('Half typed');
    await context.route(AUTH_URLS, route =>
      route.fulfill({
        status: 400,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { error: { message: 'TOKEN_EXPIRED' } },
      }),
    );
    await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
    await expect(getText(page, 'Please sign in again')).toBeVisible();

    await page.clock.setSystemTime(Date.now());
    await context.unrouteAll();
    await submitSignIn(page, account);
    await expectOneSyncedNote(account);
    await openContact(page);
    await getButton(page, 'Add note').click();
    await expect(getField(page, 'Note')).toHaveValue('Half typed');
  });

  test('deactivation keeps the note until the account is active again', async ({
    page,
    context,
    account,
  }) => {
    await setAccountStatus(stackContext, account.accountId, 'inactive');
    await context.unrouteAll();
    await expect(getText(page, 'This account is not active')).toBeVisible();
    expect(await account.queryRecords('notes')).toEqual([]);

    await setAccountStatus(stackContext, account.accountId, 'active');
    await submitSignIn(page, account);
    await expectOneSyncedNote(account);
  });

  test('another account neither sees nor sends the note', async ({
    page,
    context,
    account,
  }) => {
    const otherAccount = await createAccountDriver(stackContext);
    await page.reload();
    await signOut(page);
    await context.unrouteAll();
    await submitSignIn(page, otherAccount);
    await expect(getButton(page, 'Add your first lead')).toBeVisible();
    await expect(getText(page, 'Needs attention')).toBeHidden();
    await signOut(page);
    expect(await otherAccount.queryRecords('notes')).toEqual([]);
    expect(await account.queryRecords('notes')).toEqual([]);

    await submitSignIn(page, account);
    await expectOneSyncedNote(account);
  });

  test('deleting its contact elsewhere keeps its text under Needs attention until it is discarded', async ({
    page,
    context,
    account,
  }) => {
    const [contact] = await account.queryRecords('contacts');
    await account.runCommand('deleteContact', { contactId: contact.id });
    await context.unrouteAll();
    await expect(getText(page, "1 change didn't sync")).toBeVisible();
    await page.reload();
    await getButton(page, 'Review').click();
    await getButton(page, 'Try again').click();
    await expect(getButton(page, 'Try again')).toBeEnabled();
    await expect(getText(page, NOTE_BODY)).toBeVisible();
    await expectNoAxeViolations(page);

    await confirmAction(page, 'Discard', 'Discard');
    await expect(getText(page, 'All clear')).toBeVisible();
  });
});

test('a quote saved before the app is killed during Send does not return as a new one', async ({
  page,
  context,
  account,
}) => {
  await account.createRecord('contacts', INES);
  await account.createRecord('lineItems', { name: 'Labor' });
  await signInAndFill(page, account);
  await openContact(page);
  await getButton(page, 'New quote').click();
  await getField(page, 'Title').fill('Water heater');
  for (const name of ['From library', /^Labor/, 'Done']) {
    await getButton(page, name).click();
  }
  await context.route('**/command', () => {});
  await Promise.all([
    context.waitForEvent('request', request =>
      request.url().endsWith('/command'),
    ),
    getButton(page, /^Send/).click(),
  ]);

  await page.reload();
  await openContact(page);
  await getButton(page, 'New quote').click();
  await expect(getField(page, 'Title')).toHaveValue('');
  expect(await account.queryRecords('quotes')).toMatchObject([
    { title: 'Water heater' },
  ]);
});
