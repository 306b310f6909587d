import {
  expect,
  expectNoAxeViolations,
  expectRecords,
  getButton,
  getField,
  getRadio,
  getText,
  signIn,
  submitSignIn,
  test,
} from '../support/browser.js';
import { INES, signInAndFill } from '../support/contacts.js';

const MESSAGE =
  'Hi, this is Ines Vale. My tap drips. 303.555.0142 or ines@example.com';

const openNewLeadForm = async (page, account) => {
  await signIn(page, account);
  await getButton(page, 'Add lead').click();
};

test('acceptance check 1: a new account sees "Add your first lead"', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await expect(getButton(page, 'Add your first lead')).toBeVisible();
  await expect(getText(page, 'No jobs today')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('acceptance check 3: a name alone is refused, and saves with a phone', async ({
  page,
  account,
}) => {
  await openNewLeadForm(page, account);
  await getField(page, 'Name').fill(INES.name);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Add a phone or email')).toBeVisible();
  await expect(getField(page, 'Email')).toBeVisible();
  await expectNoAxeViolations(page);
  await getField(page, 'Phone').fill('3035550142');
  await getButton(page, 'Save').click();
  await expect(getButton(page, '(303) 555-0142')).toBeVisible();
});

test('a refused save scrolls to the invalid field', async ({
  page,
  account,
}) => {
  await openNewLeadForm(page, account);
  await getButton(page, 'Email, address and source').click();
  await getButton(page, 'Add another email').click();
  await getField(page, 'Email 2').fill('ines@');
  await getField(page, 'Phone').fill(INES.phone);
  await getField(page, 'Name').fill(INES.name);
  await expect(getField(page, 'Email 2')).not.toBeInViewport();
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Email 2')).toBeInViewport();
});

test('the Paste button fills the form from a text message', async ({
  page,
  context,
  account,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openNewLeadForm(page, account);
  await page.evaluate(text => navigator.clipboard.writeText(text), MESSAGE);
  await getButton(page, 'Paste a text message').click();
  await getRadio(page, 'Referral').click();
  await expectNoAxeViolations(page);
  await getButton(page, 'Save').click();
  await expectRecords(account, 'contacts').toMatchObject([
    { ...INES, email: 'ines@example.com', need: MESSAGE, source: 'Referral' },
  ]);
});

test('a message pasted into Name is split into its fields', async ({
  page,
  account,
}) => {
  await openNewLeadForm(page, account);
  await getField(page, 'Name').fill(MESSAGE);
  await expect(getField(page, 'Name')).toHaveValue(INES.name);
  await expect(getField(page, 'Phone')).toHaveValue(INES.phone);
});

test('a new number and request can be added to a known customer', async ({
  page,
  account,
}) => {
  await account.createRecord('contacts', {
    ...INES,
    kind: 'customer',
    stage: 'won',
    need: 'Boiler',
  });
  await signInAndFill(page, account);
  await getButton(page, 'Add lead').click();
  await getField(page, 'Name').fill('ines');
  await getField(page, 'Phone').fill('720 555 0100');
  await getField(page, 'What they need').fill('Leak');
  await expectNoAxeViolations(page);
  await getButton(page, 'Add this number to them').click();
  await expectRecords(account, 'contacts').toMatchObject([
    {
      ...INES,
      morePhones: [{ value: '720 555 0100' }],
      need: 'Leak',
      stage: 'new',
    },
  ]);
  await expect(getText(page, 'Earlier request: Boiler')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Add lead').click();
  await expect(getField(page, 'Name')).toHaveValue('');
});

test("a known person's new number can become their main phone", async ({
  page,
  account,
}) => {
  await account.createRecord('contacts', INES);
  await signInAndFill(page, account);
  await getButton(page, 'Add lead').click();
  await getField(page, 'Name').fill('ines');
  await getField(page, 'Phone').fill('720 555 0100');
  await getButton(page, 'Add this number to them').click();
  await getButton(page, 'Make main phone').click();
  await expectRecords(account, 'contacts').toMatchObject([
    { phone: '720 555 0100', morePhones: [{ value: INES.phone }] },
  ]);
});

test('a person can be added from the contact picker', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await getButton(page, 'New job').click();
  await getButton(page, 'Customer: Choose').click();
  await getField(page, 'Search').fill(INES.name);
  await expectNoAxeViolations(page);
  await getButton(page, 'Add a new person').click();
  await getField(page, 'Phone').fill(INES.phone);
  await getButton(page.getByRole('dialog'), 'Save').click();
  await expect(
    page.getByRole('button', { name: /: Ines Vale$/ }),
  ).toBeVisible();
});

test.describe('a form draft', () => {
  test.beforeEach(async ({ page, account }) => {
    await openNewLeadForm(page, account);
    await getField(page, 'Name').fill(INES.name);
    await expect.poll(() => readStorage(page)).toContain(INES.name);
  });

  const readStorage = async page =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));

  const expectRestoredDraft = async page => {
    await getButton(page, 'Add lead').click();
    await expect(getField(page, 'Name')).toHaveValue(INES.name);
  };

  test('survives a restart', async ({ page }) => {
    await page.reload();
    await expectRestoredDraft(page);
  });

  test('survives session expiry', async ({ page, account }) => {
    // Auth keeps its user in localStorage, and removes it when the token cannot be refreshed.
    await page.evaluate(() => localStorage.clear());
    await page.reload();
    await expect(getText(page, 'Please sign in again')).toBeVisible();
    await submitSignIn(page, account);
    await expectRestoredDraft(page);
  });
});
