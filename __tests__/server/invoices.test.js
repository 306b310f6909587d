import { startSmtpServer } from '../../dev/standIns/servers/smtpServer.js';
import { MINUTE_MS } from '../../functions/domain/dates.js';
import { handleJobChange } from '../../functions/features/jobs/handleJobChange.js';
import { deliverDueMessages } from '../../functions/features/messages/deliverMessage.js';
import {
  buildUntaxedLines,
  createLead,
  createQuotedJob,
  createSentInvoice,
  fetchText,
  getPageUrl,
} from '../support/billing.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let account;

const markComplete = (job, fields) =>
  account.updateRecord('jobs', job.id, {
    status: 'completed',
    completedAt: server.now,
    sendInvoice: true,
    ...fields,
  });

const runJobTrigger = job => handleJobChange(server.context, job.id, job);

const completeJob = async (job, fields) =>
  runJobTrigger(await markComplete(job, fields));

const listInvoices = () => account.queryRecords('invoices');

const recordPayment = async ({ id: invoiceId }, amountCents) => {
  await account.runCommand('recordPayment', {
    invoiceId,
    amountCents,
    method: 'check',
  });
  return account.getRecord('invoices', invoiceId);
};

const voidInvoice = ({ id }) =>
  account.runCommand('voidInvoice', { invoiceId: id });

const resendInvoice = ({ id }) =>
  account.runCommand('sendInvoice', { invoiceId: id, channel: 'email' });

beforeEach(async () => {
  account = await server.createAccount({ timezone: 'America/Los_Angeles' });
});

describe('completing a job', () => {
  test.each([
    ['2027-03-05T23:30:00-08:00', '2027-03-19'],
    ['2027-10-30T00:30:00-07:00', '2027-11-13'],
  ])(
    'case D1: work completed at %s is due on %s',
    async (time, expectedDueDate) => {
      server.now = Date.parse(time);
      await completeJob(await createQuotedJob(account));
      expect(await listInvoices()).toMatchObject([
        { status: 'sent', dueDate: expectedDueDate },
      ]);
    },
  );

  test("the invoice keeps the quote's tax rate", async () => {
    const job = await createQuotedJob(account);
    await account.updateAccount({
      taxRatePct: 10,
    });
    await completeJob(job);
    expect(await listInvoices()).toMatchObject([
      { taxRatePct: 8, totalCents: 26600 },
    ]);
  });

  test('a job without a quote gets an empty draft and no message', async () => {
    const contact = await createLead(account);
    await completeJob(
      await account.createRecord('jobs', {
        contactId: contact.id,
        title: 'Repair',
      }),
    );
    expect(await listInvoices()).toMatchObject([
      { status: 'draft', number: null, lines: [] },
    ]);
    expect(await account.queryRecords('messages')).toEqual([]);
  });

  test('no invoice is made unless the Pro agreed to it', async () => {
    await completeJob(await createQuotedJob(account), {
      sendInvoice: false,
      sendReviewRequest: true,
    });
    expect(await listInvoices()).toEqual([]);
  });

  test('case M6: five jobs completed at once get consecutive numbers', async () => {
    await account.createRecord('counters', {
      id: account.accountId,
      quote: 0,
      invoice: 41,
    });
    const jobs = [];
    while (jobs.length < 5) {
      jobs.push(await markComplete(await createQuotedJob(account)));
    }
    await Promise.all(jobs.map(runJobTrigger));
    const numbers = (await listInvoices()).map(({ number }) => number);
    expect(numbers.sort()).toEqual([42, 43, 44, 45, 46]);
  });

  test('case M6: a voided number is not used again', async () => {
    const job = await createQuotedJob(account);
    await completeJob(job);
    await voidInvoice((await listInvoices())[0]);
    server.now += MINUTE_MS;
    await completeJob(job);
    expect(await listInvoices()).toMatchObject([
      { number: 1, status: 'void' },
      { number: 2, status: 'sent' },
    ]);
  });

  test('case M7: a completion delivered twice makes one invoice', async () => {
    const job = await markComplete(await createQuotedJob(account));
    await Promise.all([runJobTrigger(job), runJobTrigger(job)]);
    expect(await listInvoices()).toMatchObject([{ number: 1 }]);
  });

  test('completing an invoiced job again makes no second invoice', async () => {
    const job = await createQuotedJob(account);
    await completeJob(job);
    await completeJob(job, { completedAt: server.now + MINUTE_MS });
    expect(await listInvoices()).toHaveLength(1);
  });
});

describe('cash and checks', () => {
  test('case M4: two payments add up to paid', async () => {
    const invoice = await createSentInvoice(account, {
      lines: buildUntaxedLines(45731),
    });
    expect((await recordPayment(invoice, 10010)).status).toBe('partially_paid');
    expect((await recordPayment(invoice, 35721)).status).toBe('paid');
  });

  test.each([0, -100, 10.5])(
    'a payment of %d cents is refused',
    async amountCents => {
      await expect(
        recordPayment(await createSentInvoice(account), amountCents),
      ).rejects.toMatchObject({ code: 'invalid-argument' });
    },
  );

  test('a paid invoice takes no further payment', async () => {
    const invoice = await recordPayment(
      await createSentInvoice(account),
      26600,
    );
    await expect(recordPayment(invoice, 26600)).rejects.toThrow(
      'Nothing is due',
    );
  });

  test('an invoice for $0.00 is paid when sent', async () => {
    const invoice = await createSentInvoice(account, {
      lines: buildUntaxedLines(0),
    });
    expect(invoice.status).toBe('paid');
  });
});

describe('voiding', () => {
  test('an invoice with a payment cannot be voided', async () => {
    const invoice = await recordPayment(await createSentInvoice(account), 100);
    await expect(voidInvoice(invoice)).rejects.toThrow('no payments');
  });

  test('the page of a void invoice says that nothing is owed', async () => {
    const invoice = await createSentInvoice(account);
    await voidInvoice(invoice);
    expect(await fetchText(getPageUrl(account, 'invoice', invoice))).toContain(
      'Nothing is owed',
    );
  });

  test('a void invoice cannot be resent', async () => {
    const invoice = await createSentInvoice(account);
    await voidInvoice(invoice);
    await expect(resendInvoice(invoice)).rejects.toThrow('void');
  });
});

test('a resend has the same link and the current balance', async () => {
  const invoice = await recordPayment(await createSentInvoice(account), 6600);
  await resendInvoice(invoice);
  await deliverDueMessages(server.context);
  const [{ text }] = server.messages;
  expect(text).toContain('$200.00 is due');
  expect(text).toContain(getPageUrl(account, 'invoice', invoice));
});

test('an invoice sent while SMTP is down arrives after it returns', async () => {
  const { port } = new URL(server.smtpServer.url);
  await server.smtpServer.stop();
  await createSentInvoice(account);
  await deliverDueMessages(server.context);

  const subjects = [];
  server.smtpServer = await startSmtpServer({
    port,
    onMessage: ({ subject }) => subjects.push(subject),
  });
  server.now += MINUTE_MS;
  await deliverDueMessages(server.context);
  expect(subjects).toEqual([expect.stringContaining('Invoice #1')]);
});

test.each(['sendInvoice', 'voidInvoice', 'recordPayment'])(
  "%s refuses another account's invoice",
  async name => {
    const invoice = await createSentInvoice(await server.createAccount());
    const input = {
      invoiceId: invoice.id,
      channel: 'email',
      amountCents: 100,
      method: 'cash',
    };
    await expect(account.runCommand(name, input)).rejects.toMatchObject({
      code: 'not-found',
    });
  },
);
