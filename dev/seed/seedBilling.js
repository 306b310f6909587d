import { addTotals } from '../../functions/domain/billing/documents.js';
import { buildInvoiceFields } from '../../functions/domain/billing/invoices.js';
import { getDefaultValidUntil } from '../../functions/domain/billing/quotes.js';
import { dueDate, getLocalDate } from '../../functions/domain/dates.js';

const TAX_RATE_PCT = 8.81;

const LINE_ITEMS = {
  visit: {
    name: 'Service call',
    unitPriceCents: 8900,
    unit: 'visit',
    taxable: false,
  },
  labor: { name: 'Labor', unitPriceCents: 12500, unit: 'hour', taxable: false },
  heater: {
    name: 'Water heater, 50 gallon',
    unitPriceCents: 118000,
    taxable: true,
  },
  softener: { name: 'Water softener', unitPriceCents: 89500, taxable: true },
  faucet: { name: 'Kitchen faucet', unitPriceCents: 21900, taxable: true },
  toilet: { name: 'Low-flow toilet', unitPriceCents: 28900, taxable: true },
  pipe: {
    name: 'Copper pipe, 3/4 inch',
    unitPriceCents: 845,
    unit: 'foot',
    taxable: true,
  },
  haul: { name: 'Haul away old fixture', unitPriceCents: 4500, taxable: false },
};

const QUOTES = [
  {
    contactName: 'Gale Demo',
    title: 'Install a water softener',
    quantities: { softener: 1, pipe: 6, labor: 3 },
    isSent: true,
  },
  {
    contactName: 'Harper Placeholder',
    title: 'Basement bathroom rough-in',
    quantities: { pipe: 40, labor: 12 },
    isSent: false,
  },
];

const INVOICES = [
  {
    service: 'Toilets',
    quantities: { toilet: 1, labor: 1.5, haul: 1 },
    paidShare: 1,
  },
  {
    service: 'Leak repair',
    quantities: { visit: 1, pipe: 18, labor: 2 },
    paidShare: 0.5,
  },
  {
    service: 'Water heaters',
    quantities: { heater: 1, labor: 2, haul: 1 },
    paidShare: 0,
  },
];

const buildLines = quantities =>
  Object.entries(quantities).map(([key, qty]) => {
    const { name, unitPriceCents, taxable } = LINE_ITEMS[key];
    return { name, qty, unitPriceCents, taxable };
  });

const seedQuote = async (
  account,
  { contactName, title, quantities, isSent },
) => {
  const [contact] = await account.listRecordsBy(
    'contacts',
    'name',
    contactName,
  );
  const quote = await account.createRecord(
    'quotes',
    addTotals({
      contactId: contact.id,
      title,
      notes: 'Parts and labor are guaranteed for one year.',
      validUntil: getDefaultValidUntil(
        getLocalDate(account.context.getNow(), account.timezone),
      ),
      lines: buildLines(quantities),
      taxRatePct: TAX_RATE_PCT,
    }),
  );
  if (isSent) {
    await account.runCommand('sendQuote', {
      quoteId: quote.id,
      channel: 'email',
    });
  }
};

const seedInvoice = async (account, { service, quantities, paidShare }) => {
  const jobs = await account.listRecordsBy('jobs', 'service', service);
  const job = jobs.find(({ status }) => status === 'completed');
  const { id: invoiceId, totalCents } = await account.createRecord('invoices', {
    ...buildInvoiceFields({
      job,
      quote: { lines: buildLines(quantities), taxRatePct: TAX_RATE_PCT },
      account,
      issuedAt: account.context.getNow(),
    }),
    createdAt: job.completedAt,
  });
  await account.runCommand('sendInvoice', { invoiceId, channel: 'email' });
  // A past due date cannot be sent, so the invoice is backdated afterwards.
  await account.updateRecord('invoices', invoiceId, {
    sentAt: job.completedAt,
    dueDate: dueDate(job.completedAt, account.timezone),
  });
  if (paidShare > 0) {
    await account.runCommand('recordPayment', {
      invoiceId,
      amountCents: Math.round(totalCents * paidShare),
      method: 'check',
    });
  }
};

/** Creates a line-item library, a draft and a sent quote, and a paid, an overdue and an open invoice. */
export const seedBilling = async account => {
  await account.updateAccount({
    taxRatePct: TAX_RATE_PCT,
  });
  await account.createRecords('lineItems', Object.values(LINE_ITEMS));
  for (const quote of QUOTES) {
    await seedQuote(account, quote);
  }
  for (const invoice of INVOICES) {
    await seedInvoice(account, invoice);
  }
};
