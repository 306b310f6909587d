import { OFFLINE_MESSAGE } from '../../functions/domain/errors.js';
import {
  createDraftQuote,
  createLead,
  createSentQuote,
  getPageUrl,
} from '../support/billing.js';
import {
  expectValidPage,
  runCommandsWithoutGateways,
  waitForEmailedLink,
} from '../support/billingBrowser.js';
import {
  confirmAction,
  expect,
  expectNoAxeViolations,
  expectRecords,
  getButton,
  getDetailValue,
  getField,
  getText,
  openFromMore,
  recordOpenedUrls,
  signIn,
  submitSheet,
  test,
} from '../support/browser.js';
import { openContact } from '../support/contacts.js';

const openQuote = async (page, account) => {
  await signIn(page, account);
  await openFromMore(page, 'Quotes');
  await getButton(page, /^Sample Lead Quote/).click();
};

const openLead = async (page, account) => {
  await signIn(page, account);
  await openContact(page, 'Sample Lead');
};

test('acceptance check 4: two library items at 8% tax total $266.00', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await openFromMore(page, 'Settings');
  await getButton(page, /^Tax rate/).click();
  await submitSheet(page, { 'Tax rate (%)': '8' });
  await getButton(page, 'Back').click();

  await getButton(page, 'Line items').click();
  await getButton(page, 'Add a line item').click();
  await submitSheet(page, { Name: 'Item A', 'Unit price': '$100' });
  await getButton(page, 'New line item').click();
  await page.getByRole('switch', { name: 'Taxable' }).click();
  await expectNoAxeViolations(page);
  await submitSheet(page, { Name: 'Item B', 'Unit price': '50' });
  await getButton(page, 'Back').click();

  await getButton(page, 'Quotes').click();
  await getButton(page, 'New quote').click();
  await getButton(page, 'From library').click();
  for (const name of [/^Item A/, /^Item A/, /^Item B/]) {
    await getButton(page.getByRole('dialog'), name).click();
  }
  await expectNoAxeViolations(page);
  await getButton(page, 'Done').click();
  await expect(getDetailValue(page, 'Subtotal')).toHaveText('$250.00');
  await expect(getDetailValue(page, 'Tax (8%)')).toHaveText('$16.00');
  await expect(getDetailValue(page, /^Total$/)).toHaveText('$266.00');
  await expectNoAxeViolations(page);
});

test('a three-line quote takes seven taps from a contact', async ({
  page,
  account,
}) => {
  await createLead(account);
  await account.createRecords(
    'lineItems',
    ['Labor', 'Pipe', 'Valve'].map(name => ({ name, unitPriceCents: 1000 })),
  );
  await openLead(page, account);
  for (const name of [
    'New quote',
    'From library',
    /^Labor/,
    /^Pipe/,
    /^Valve/,
    'Done',
    'Send by email',
  ]) {
    await getButton(page, name).click();
  }
  await expect(page.getByRole('heading', { name: 'Quote #1' })).toBeVisible();
  expect(await account.queryRecords('quotes')).toMatchObject([
    { status: 'sent', totalCents: 3000 },
  ]);
});

test('acceptance check 5: accepting by link makes a customer and a requested job', async ({
  page,
  visitorPage,
  secondPage,
  account,
}) => {
  const lead = await createLead(account);
  await createDraftQuote(account, { contactId: lead.id });
  await openQuote(page, account);
  await getButton(page, 'Send by email').click();

  const quoteUrl = await waitForEmailedLink(lead.email, 'Quote #1');
  await expectValidPage(secondPage, quoteUrl);
  await visitorPage.goto(quoteUrl);
  await getButton(visitorPage, 'Accept').click();
  await expect(visitorPage.getByText('This quote is accepted')).toBeVisible();
  await expectValidPage(secondPage, quoteUrl);

  await expect(getText(page, /^Accepted$/)).toBeVisible();
  await expect(
    getButton(page, /^Kitchen repair.*Needs scheduling/),
  ).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeHidden();
  await expectNoAxeViolations(page);
  expect((await account.getRecord('contacts', lead.id)).kind).toBe('customer');
  expect(await account.queryRecords('jobs')).toMatchObject([
    { status: 'requested' },
  ]);
});

test('the Pro marks an open quote accepted from Home', async ({
  page,
  account,
}) => {
  await createSentQuote(account);
  await createDraftQuote(account);
  await signIn(page, account);
  await getButton(page, 'Open quotes $266.00 quoted 1').click();
  await expect(getButton(page, /^Sample Lead Quote/)).toHaveCount(1);
  await expectNoAxeViolations(page);
  await getButton(page, /^Sample Lead Quote/).click();
  await confirmAction(page, 'Mark accepted', 'Yes, accepted');
  await getButton(page, 'Open job').click();
  await expect(getButton(page, /^Quote #1.*Accepted/)).toBeVisible();
});

test('saving an edit to a sent quote replaces its link', async ({
  page,
  visitorPage,
  account,
}) => {
  const quote = await createSentQuote(account);
  await openQuote(page, account);
  await getButton(page, 'Edit').click();
  await getButton(page, /^Item B/).click();
  await getButton(page, 'Remove line').click();
  await getButton(page, 'Save draft').click();
  await expect(getText(page, /^Draft$/)).toBeVisible();
  await expect(getDetailValue(page, /^Total$/)).toHaveText('$216.00');

  await visitorPage.goto(getPageUrl(account, 'quote', quote));
  await expect(visitorPage.getByRole('heading')).toHaveText(
    'This quote was replaced',
  );
});

test('offline, an edit to a sent quote is refused and stays in the form', async ({
  page,
  context,
  account,
}) => {
  await createSentQuote(account);
  await openQuote(page, account);
  await getButton(page, 'Edit').click();
  await context.setOffline(true);
  await getField(page, 'Title').fill('Bathroom repair');
  await getButton(page, 'Save draft').click();
  await expect(getText(page, OFFLINE_MESSAGE)).toBeVisible();
  await expect(getField(page, 'Title')).toHaveValue('Bathroom repair');
});

test('offline, Send keeps the quote as a draft', async ({
  page,
  context,
  account,
}) => {
  await createLead(account);
  await openLead(page, account);
  await getButton(page, 'New quote').click();
  await context.setOffline(true);
  await getButton(page, 'Custom line').click();
  await submitSheet(page, { Name: 'Repipe', 'Unit price': '$1,250' });
  await getButton(page, 'Send by email').click();
  await expect(getText(page, OFFLINE_MESSAGE)).toBeVisible();
  await expect(getText(page, /^Pending$/)).toBeVisible();

  await context.setOffline(false);
  await expect(getText(page, /^Pending$/)).toBeHidden();
  expect(await account.queryRecords('quotes')).toMatchObject([
    { status: 'draft', totalCents: 125000 },
  ]);
});

test('deleting a draft returns to the list', async ({ page, account }) => {
  await createDraftQuote(account);
  await openQuote(page, account);
  await confirmAction(page, 'Delete draft', 'Delete');
  await expect(getText(page, 'No quotes yet')).toBeVisible();
  await expectRecords(account, 'quotes').toEqual([]);
});

test('with no SMS gateway, Send by SMS opens Messages with the link', async ({
  page,
  account,
}) => {
  const { id } = await createDraftQuote(account);
  await runCommandsWithoutGateways(page, account);
  const openedUrls = await recordOpenedUrls(page);
  await openQuote(page, account);
  await page.getByRole('radio', { name: 'SMS' }).click();
  await getButton(page, 'Send by SMS').click();

  await expect.poll(() => openedUrls).toHaveLength(1);
  const quoteUrl = getPageUrl(
    account,
    'quote',
    await account.getRecord('quotes', id),
  );
  expect(decodeURIComponent(openedUrls[0])).toMatch(
    new RegExp(`^sms:\\+13035550142.*${quoteUrl}$`),
  );
});
