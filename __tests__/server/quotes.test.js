import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../functions/domain/dates.js';
import { deliverDueMessages } from '../../functions/features/messages/deliverMessage.js';
import { expireQuotes } from '../../functions/features/quotes/expireQuotes.js';
import {
  SAMPLE_LINES,
  buildUntaxedLines,
  createDraftQuote,
  createLead,
  createSentQuote,
  fetchText,
  getPageUrl,
} from '../support/billing.js';
import { postForm } from '../support/siteClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let account;

const sendQuote = ({ id }, channel = 'email', requestId = undefined) =>
  account.runCommand('sendQuote', { quoteId: id, channel }, requestId);

const reviseQuote = (quote, fields) =>
  account.runCommand('reviseQuote', {
    quoteId: quote.id,
    values: { ...quote, ...fields },
  });

const reloadQuote = ({ id }) => account.getRecord('quotes', id);

const getQuoteUrl = quote => getPageUrl(account, 'quote', quote);

const postAnswer = (quote, answer) => postForm(getQuoteUrl(quote), { answer });

beforeEach(async () => {
  server.now = Date.parse('2027-03-05T19:00:00Z');
  account = await server.createAccount();
});

describe('sending', () => {
  test('the server recomputes the totals and gives a number', async () => {
    const quote = await createDraftQuote(account);
    await account.updateRecord('quotes', quote.id, { totalCents: 1 });
    await sendQuote(quote);
    expect(await reloadQuote(quote)).toMatchObject({
      status: 'sent',
      number: 1,
      totalCents: 26600,
    });
  });

  test('sending sets a follow-up three days on', async () => {
    const { contactId } = await createSentQuote(account);
    expect(await account.getRecord('contacts', contactId)).toMatchObject({
      stage: 'quoted',
      followUpOn: '2027-03-08',
    });
  });

  test.each([
    ['no lines', { lines: [] }, 'Add at least one line'],
    ['a past date', { validUntil: '2027-03-04' }, 'today or later'],
    ['no date', { validUntil: null }, 'Choose a date'],
    ['a negative price', { lines: buildUntaxedLines(-1) }, 'Enter an amount'],
    [
      'a fraction of a cent',
      { lines: buildUntaxedLines(0.5) },
      'Enter an amount',
    ],
    [
      'a zero quantity',
      { lines: [{ ...SAMPLE_LINES[0], qty: 0 }] },
      'Enter more than 0',
    ],
  ])('a draft with %s is refused', async (name, fields, expectedMessage) => {
    const quote = await createDraftQuote(account);
    await account.updateRecord('quotes', quote.id, fields);
    await expect(sendQuote(quote)).rejects.toThrow(expectedMessage);
  });

  test('a send to a missing email leaves an unnumbered draft', async () => {
    const contact = await createLead(account, { email: '' });
    const quote = await createDraftQuote(account, { contactId: contact.id });
    await expect(sendQuote(quote)).rejects.toThrow('Add an email');
    expect(await reloadQuote(quote)).toMatchObject({
      status: 'draft',
      number: null,
    });
  });

  test('a retried request sends one SMS with the link', async () => {
    const quote = await createDraftQuote(account);
    const requestId = randomUUID();
    await sendQuote(quote, 'sms', requestId);
    await deliverDueMessages(server.context);
    await sendQuote(quote, 'sms', requestId);
    await deliverDueMessages(server.context);
    expect(server.messages).toMatchObject([
      {
        channel: 'sms',
        text: expect.stringContaining(getQuoteUrl(await reloadQuote(quote))),
      },
    ]);
  });

  test('with no SMS gateway the text is ready when the command returns', async () => {
    server.context.settings.sms = null;
    const quote = await createDraftQuote(account);
    const { messageId } = await sendQuote(quote, 'sms');
    expect(await account.getRecord('messages', messageId)).toMatchObject({
      status: 'manual',
      manualText: expect.stringContaining(
        getQuoteUrl(await reloadQuote(quote)),
      ),
    });
  });
});

describe('revising', () => {
  test('a revision returns the quote to draft with new totals', async () => {
    const quote = await createSentQuote(account);
    await reviseQuote(quote, { lines: buildUntaxedLines(9900) });
    expect(await reloadQuote(quote)).toMatchObject({
      status: 'draft',
      publicToken: null,
      totalCents: 9900,
    });
  });

  test('the old link cannot accept the quote that replaced it', async () => {
    const quote = await createSentQuote(account);
    await reviseQuote(quote, { title: 'Revised' });
    await sendQuote(quote);
    await postAnswer(quote, 'accepted');
    expect(await fetchText(getQuoteUrl(quote))).toContain(
      'This quote was replaced',
    );
    expect(await reloadQuote(quote)).toMatchObject({
      status: 'sent',
      number: quote.number,
    });
  });

  test('an undelivered message with the old link is cancelled', async () => {
    await reviseQuote(await createSentQuote(account), { title: 'Revised' });
    await deliverDueMessages(server.context);
    expect(server.messages).toEqual([]);
  });

  test('an accepted quote is locked', async () => {
    const quote = await createSentQuote(account);
    await postAnswer(quote, 'accepted');
    await expect(reviseQuote(quote, { title: 'Revised' })).rejects.toThrow(
      "can't be changed",
    );
  });
});

test('the sweep expires only the quotes whose date has passed', async () => {
  const quotes = [
    await createSentQuote(account, { validUntil: '2027-03-05' }),
    await createSentQuote(account, { validUntil: '2027-03-06' }),
  ];
  server.now += DAY_MS;
  await expireQuotes(server.context);
  expect(await Promise.all(quotes.map(reloadQuote))).toMatchObject([
    { status: 'expired' },
    { status: 'sent' },
  ]);
});

describe("another account's ids", () => {
  test.each(['sendQuote', 'reviseQuote', 'markQuoteAccepted'])(
    '%s refuses the quote',
    async name => {
      const quote = await createSentQuote(await server.createAccount());
      const values = { ...quote, contactId: (await createLead(account)).id };
      await expect(
        account.runCommand(name, {
          quoteId: quote.id,
          channel: 'email',
          values,
        }),
      ).rejects.toMatchObject({ code: 'not-found' });
    },
  );

  test.each([sendQuote, reviseQuote])(
    '%p refuses the contact',
    async runCommand => {
      const contact = await createLead(await server.createAccount());
      const quote = await createDraftQuote(account, { contactId: contact.id });
      await expect(runCommand(quote)).rejects.toMatchObject({
        code: 'not-found',
      });
    },
  );
});
