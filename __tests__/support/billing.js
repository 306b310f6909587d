import { postGatewayEvent } from '../../dev/standIns/servers/paymentGateway.js';
import { addTotals } from '../../functions/domain/billing/documents.js';
import { getDefaultValidUntil } from '../../functions/domain/billing/quotes.js';
import { dueDate, getLocalDate } from '../../functions/domain/dates.js';
import { buildLinkUrl } from '../../functions/domain/links.js';

/** The lines of acceptance check 4, which total $266.00 at 8% tax. */
export const SAMPLE_LINES = [
  { name: 'Item A', qty: 2, unitPriceCents: 10000, taxable: true },
  { name: 'Item B', qty: 1, unitPriceCents: 5000, taxable: false },
];

export const buildUntaxedLines = unitPriceCents => [
  { name: 'Repair', qty: 1, unitPriceCents, taxable: false },
];

export const createLead = (account, fields) =>
  account.createRecord('contacts', {
    name: 'Sample Lead',
    phone: '(303) 555-0142',
    email: `lead-${account.email}`,
    address: '12 Example Court',
    stage: 'new',
    ...fields,
  });

const buildDraftFields = async (account, fields = {}) =>
  addTotals({
    contactId: fields.contactId ?? (await createLead(account)).id,
    title: 'Kitchen repair',
    lines: SAMPLE_LINES,
    taxRatePct: 8,
    ...fields,
  });

export const createDraftQuote = async (account, fields) =>
  account.createRecord('quotes', {
    validUntil: getDefaultValidUntil(
      getLocalDate(account.context.getNow(), account.timezone),
    ),
    ...(await buildDraftFields(account, fields)),
  });

export const createSentQuote = async (account, fields) => {
  const { id: quoteId } = await createDraftQuote(account, fields);
  await account.runCommand('sendQuote', { quoteId, channel: 'email' });
  return account.getRecord('quotes', quoteId);
};

/** Returns the job of a new accepted quote. */
export const createQuotedJob = async (account, fields) => {
  const { id: quoteId } = await createSentQuote(account, fields);
  await account.runCommand('markQuoteAccepted', { quoteId });
  const [job] = await account.listRecordsBy('jobs', 'quoteId', quoteId);
  return job;
};

export const createSentInvoice = async (account, fields) => {
  const draftFields = await buildDraftFields(account, fields);
  const { contactId, title } = draftFields;
  const job = await account.createRecord('jobs', { contactId, title });
  const { id: invoiceId } = await account.createRecord('invoices', {
    jobId: job.id,
    dueDate: dueDate(account.context.getNow(), account.timezone),
    ...draftFields,
  });
  await account.runCommand('sendInvoice', { invoiceId, channel: 'email' });
  return account.getRecord('invoices', invoiceId);
};

export const getPageUrl = (account, kind, { publicToken }) =>
  buildLinkUrl(account.context.settings.siteUrl, kind, publicToken);

export const connectPayments = ({ accountId, context }) =>
  postGatewayEvent(context.settings.siteUrl, {
    type: 'account.connected',
    data: { accountId, gatewayAccountId: 'acct_sample' },
  });

export const buildPaymentEvent = (invoice, fields) => ({
  type: 'payment.succeeded',
  data: {
    paymentId: 'pay_sample',
    accountId: invoice.accountId,
    invoiceId: invoice.id,
    amountCents: invoice.totalCents,
    currency: 'USD',
    ...fields,
  },
});

export const fetchText = async url => (await fetch(url)).text();
