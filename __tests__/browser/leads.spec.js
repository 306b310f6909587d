import {
  expect,
  expectNoAxeViolations,
  expectRecords,
  getButton,
  getField,
  getRadio,
  getRow,
  getText,
  openTab,
  recordOpenedUrls,
  test,
} from '../support/browser.js';
import { INES, openContact, signInAndFill } from '../support/contacts.js';

const LONG_AGO = Date.parse('2020-03-05T16:00:00Z');

const expectNames = (page, names) =>
  expect(getText(page, /^\w+ Vale$/)).toHaveText(names);

test.beforeEach(async ({ page, account }) => {
  const buildContact = (name, fields) => ({
    name,
    phone: '555-0100',
    createdAt: LONG_AGO,
    ...fields,
  });
  const [, otto] = await account.createRecords('contacts', [
    buildContact(INES.name, {
      stage: 'new',
      waitingSince: LONG_AGO,
      source: 'Referral',
    }),
    buildContact('Otto Vale', { stage: 'quoted', followUpOn: '2020-03-01' }),
    buildContact('Avery Vale', {
      kind: 'customer',
      stage: 'won',
      source: 'Google',
    }),
    buildContact('Blake Vale', { archived: true }),
  ]);
  await account.createRecord('notes', {
    contactId: otto.id,
    body: 'Prefers texts\nGate code 4471',
  });
  await recordOpenedUrls(page);
  await signInAndFill(page, account);
});

test('Call back lists new leads and due follow-ups, longest waiting first', async ({
  page,
}) => {
  await expectNames(page, ['Otto Vale', 'Ines Vale']);
  await expectNoAxeViolations(page);
  await getButton(page, 'To call back: 2').click();
  await expect(getText(page, 'Longest waiting first')).toBeVisible();
  await expectNames(page, ['Otto Vale', 'Ines Vale']);
  await expectNoAxeViolations(page);
});

test('back from a call, even after a restart, a note and a follow-up are offered', async ({
  page,
  account,
}) => {
  await getButton(page, 'Call Ines Vale').click();
  await expect(getText(page, 'Your call to Ines Vale')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.reload();
  await getField(page, 'Note').fill('Wants a price');
  await getRadio(page, 'Next week').click();
  await getButton(page, 'Save').click();
  await expectNames(page, ['Otto Vale']);
  await expectRecords(account, 'notes').toContainEqual(
    expect.objectContaining({ body: 'Wants a price' }),
  );
  await expectRecords(account, 'contacts').toContainEqual(
    expect.objectContaining({
      name: INES.name,
      stage: 'contacted',
      followUpOn: expect.any(String),
    }),
  );
});

test('a stage set by hand can be undone', async ({ page }) => {
  await openContact(page);
  await getButton(page, 'Stage: New').click();
  await expectNoAxeViolations(page);
  await getRadio(page, 'Won').click();
  await expect(getText(page, /^Customer$/)).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Stage: New')).toBeVisible();
  await expect(getText(page, /^Lead$/)).toBeVisible();
});

test('a follow-up takes a lead off Call back', async ({ page }) => {
  await getRow(page, INES.name).click();
  await getButton(page, 'Follow-up: None').click();
  await expectNoAxeViolations(page);
  await getRadio(page, '3 days').click();
  await getButton(page, 'Back').click();
  await expectNames(page, ['Otto Vale']);
});

test("each of Home's cards opens its list", async ({ page }) => {
  for (const [cardName, contactName] of [
    ['New leads: 1', 'Ines Vale'],
    ['Customers: 1', 'Avery Vale'],
    ['No source 1 lead · 0 wins', 'Otto Vale'],
  ]) {
    await getButton(page, cardName).click();
    await expectNames(page, [contactName]);
    await openTab(page, 'Home');
  }
});

test.describe('the list', () => {
  test.beforeEach(({ page }) => openTab(page, 'Leads and Customers'));

  test('shows the line of a note that matches', async ({ page }) => {
    await getField(page, 'Search').fill('4471 vale');
    await expectNames(page, ['Otto Vale']);
    await expect(getText(page, /^Gate code 4471$/)).toBeVisible();
    await expectNoAxeViolations(page);
  });

  test('updates for a note deleted while it was covered', async ({ page }) => {
    await getField(page, 'Search').fill('4471');
    await getRow(page, 'Otto Vale').click();
    await getText(page, 'Prefers texts').click();
    await getButton(page, 'Delete note').click();
    await getButton(page, 'Back').click();
    await expect(getText(page, 'Nobody found')).toBeVisible();
  });

  test('filters by kind and stage', async ({ page }) => {
    await getRadio(page, 'Lead').click();
    await expect(getRow(page, 'Avery Vale')).toBeHidden();
    await getButton(page, 'Filter and sort').click();
    await getRadio(page, 'Quoted').click();
    await expectNoAxeViolations(page);
    await getButton(page, 'Done').click();
    await expectNames(page, ['Otto Vale']);
  });

  test('shows archived contacts only when asked', async ({ page }) => {
    await expectNames(page, ['Avery Vale', 'Ines Vale', 'Otto Vale']);
    await getButton(page, 'Filter and sort').click();
    await page.getByRole('switch', { name: 'Archived' }).click();
    await expectNames(page, ['Blake Vale']);
  });

  test('sorts by latest activity', async ({ page }) => {
    const getTop = async name => (await getRow(page, name).boundingBox()).y;
    const firstRowTop = await getTop('Avery Vale');
    await getButton(page, 'Filter and sort').click();
    await getRadio(page, 'Latest activity').click();
    await expect.poll(() => getTop('Otto Vale')).toBe(firstRowTop);
  });
});
