import { PROJECT_ID, getUrl } from '../../dev/addresses.js';
import { postGatewayEvent } from '../../dev/standIns/servers/paymentGateway.js';
import { addDays, getLocalDate } from '../../functions/domain/dates.js';
import { OFFLINE_MESSAGE } from '../../functions/domain/errors.js';
import {
  buildPaymentEvent,
  buildUntaxedLines,
  createLead,
  createQuotedJob,
  createSentInvoice,
} from '../support/billing.js';
import {
  expectValidPage,
  waitForEmailedLink,
} from '../support/billingBrowser.js';
import {
  confirmAction,
  expect,
  expectNoAxeViolations,
  getButton,
  getDetailValue,
  getText,
  openFromMore,
  signIn,
  submitSheet,
  test,
} from '../support/browser.js';
import { openContact } from '../support/contacts.js';
import { fetchMessagesTo } from '../support/stackContext.js';

const openInvoice = async page => {
  await openFromMore(page, 'Invoices');
  await getButton(page, /^Sample Lead Invoice #1/).click();
};

const openJob = async (page, account) => {
  await signIn(page, account);
  await openContact(page, 'Sample Lead');
  await getButton(page, /^Kitchen repair/).click();
};

const createUnquotedJob = async account => {
  const { id: contactId } = await createLead(account);
  return account.createRecord('jobs', { contactId, title: 'Kitchen repair' });
};

const sendCustomLine = async page => {
  await getButton(page, 'Custom line').click();
  await submitSheet(page, {
    Name: 'Labor',
    Quantity: '1.5',
    'Unit price': '90',
  });
  await getButton(page, 'Send by email').click();
  await page.getByRole('heading', { name: 'Invoice #1' }).waitFor();
};

test('acceptance check 7: completing a quoted job sends its invoice', async ({
  page,
  visitorPage,
  account,
}) => {
  const lead = await createLead(account);
  const job = await createQuotedJob(account, { contactId: lead.id });
  await openJob(page, account);
  await confirmAction(page, 'Mark complete', 'Complete');

  await visitorPage.goto(await waitForEmailedLink(lead.email, 'Invoice #1'));
  await expect(
    visitorPage.getByText('The balance of $266.00 is due'),
  ).toBeVisible();
  await expect(getButton(page, /^Invoice #1.*Sent \$266\.00/)).toBeVisible();
  const { completedAt } = await account.getRecord('jobs', job.id);
  expect(await account.queryRecords('invoices')).toMatchObject([
    { dueDate: addDays(getLocalDate(completedAt, account.timezone), 14) },
  ]);
});

test('acceptance check 8: a confirmed online payment shows as paid', async ({
  page,
  context,
  visitorPage,
  secondPage,
  account,
}) => {
  const lead = await createLead(account);
  await createSentInvoice(account, { contactId: lead.id });
  await signIn(page, account);
  await openFromMore(page, 'Settings');
  const onboardingPage = context.waitForEvent('page');
  await getButton(page, 'Connect payment account').click();
  await getButton(await onboardingPage, 'Connect account').click();
  await expect(getText(page, /^Connected\./)).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Back').click();
  await openInvoice(page);

  const invoiceUrl = await waitForEmailedLink(lead.email, 'Invoice #1');
  await expectValidPage(secondPage, invoiceUrl);
  await expectValidPage(secondPage, `${invoiceUrl}?checkout=26600`);
  await visitorPage.goto(invoiceUrl);
  await getButton(visitorPage, 'Pay $266.00 online').click();
  await getButton(visitorPage, 'Confirm payment of $266.00').click();
  await expect(
    visitorPage.getByText('This invoice is paid in full'),
  ).toBeVisible();

  await expect(getText(page, /^Paid$/)).toBeVisible();
  await expectNoAxeViolations(page);
  await expectValidPage(secondPage, invoiceUrl);
});

test('the site function verifies a confirmation whose body Functions has parsed', async ({
  account,
}) => {
  const invoice = await createSentInvoice(account);
  await postGatewayEvent(
    `${getUrl('functions')}/${PROJECT_ID}/us-central1/site`,
    buildPaymentEvent(invoice),
  );
  expect((await account.getRecord('invoices', invoice.id)).status).toBe('paid');
});

test('a job without a quote is billed by hand', async ({ page, account }) => {
  const job = await createUnquotedJob(account);
  await openJob(page, account);
  await getButton(page, 'Create invoice').click();
  await sendCustomLine(page);
  expect(await account.queryRecords('invoices')).toMatchObject([
    { jobId: job.id, status: 'sent', totalCents: 13500 },
  ]);
});

test('the empty draft of a completed job opens in the line editor', async ({
  page,
  account,
}) => {
  await createUnquotedJob(account);
  await openJob(page, account);
  await confirmAction(page, 'Mark complete', 'Complete');
  await getButton(page, /^Invoice.*Draft/).click();
  await expectNoAxeViolations(page);
  await sendCustomLine(page);
  expect(await account.queryRecords('invoices')).toMatchObject([
    { status: 'sent', totalCents: 13500 },
  ]);
});

test('case M5: an overpayment does not lower the total due', async ({
  page,
  account,
}) => {
  await createSentInvoice(account, { lines: buildUntaxedLines(27671) });
  await createSentInvoice(account, { lines: buildUntaxedLines(11091) });
  await signIn(page, account);
  await getButton(page, 'Unpaid invoices $387.62 total due 2').click();
  await getButton(page, /^Sample Lead Invoice #1/).click();
  await getButton(page, 'Record cash or check').click();
  await submitSheet(page, { Amount: '$300' }, 'Record');
  await expect(getText(page, /^Paid$/)).toBeVisible();
  await expect(getDetailValue(page, 'Overpaid by')).toHaveText('$23.29');

  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Sample Lead Invoice/)).toHaveCount(1);
  await expectNoAxeViolations(page);
  await getButton(page, 'Back').click();
  await expect(
    getButton(page, 'Unpaid invoices $110.91 total due 1'),
  ).toBeVisible();
});

test('case O2: a payment refused while the server is unreachable is not applied later', async ({
  page,
  context,
  account,
}) => {
  await createSentInvoice(account);
  await signIn(page, account);
  await openInvoice(page);
  await getButton(page, 'Record cash or check').waitFor();
  await context.route(
    ({ origin }) => [getUrl('firestore'), getUrl('functions')].includes(origin),
    route => route.abort(),
  );
  await confirmAction(page, 'Record cash or check', 'Record');
  await expect(getText(page, OFFLINE_MESSAGE)).toBeVisible();

  await context.unrouteAll();
  await expect(page.getByText(/^Offline\./)).toBeHidden();
  await submitSheet(page, { Amount: '66' }, 'Record');
  await expect(getDetailValue(page, 'Balance due')).toHaveText('$200.00');
  expect(await account.queryRecords('payments')).toHaveLength(1);
});

test('a mistyped payment can be removed', async ({ page, account }) => {
  await createSentInvoice(account);
  await signIn(page, account);
  await openInvoice(page);
  await getButton(page, 'Record cash or check').click();
  await submitSheet(page, { Amount: '1330' }, 'Record');
  await confirmAction(page, 'Remove payment of $1,330.00', 'Remove');
  await expect(getButton(page, 'Void invoice')).toBeVisible();
});

test('Resend emails the invoice again', async ({ page, account }) => {
  const lead = await createLead(account);
  await createSentInvoice(account, { contactId: lead.id });
  await waitForEmailedLink(lead.email, 'Invoice #1');
  await signIn(page, account);
  await openInvoice(page);
  await confirmAction(page, 'Resend', 'Send by email');
  await expect.poll(() => fetchMessagesTo(lead.email)).toHaveLength(2);
});

test('after a void the job can be invoiced again', async ({
  page,
  account,
}) => {
  await createSentInvoice(account);
  await openJob(page, account);
  await getButton(page, /^Invoice #1/).click();
  await confirmAction(page, 'Void invoice', 'Void');
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Invoice #1.*Void/)).toBeVisible();
  await expect(getButton(page, 'Create invoice')).toBeVisible();
});
