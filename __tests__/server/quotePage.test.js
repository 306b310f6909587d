import { load } from 'cheerio';
import { deliverDueMessages } from '../../functions/features/messages/deliverMessage.js';
import {
  SAMPLE_LINES,
  createSentQuote,
  fetchText,
  getPageUrl,
} from '../support/billing.js';
import { postForm } from '../support/siteClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let account;

const reloadQuote = ({ id }) => account.getRecord('quotes', id);

const getQuoteUrl = quote => getPageUrl(account, 'quote', quote);

const postAnswer = (quote, answer) => postForm(getQuoteUrl(quote), { answer });

beforeEach(async () => {
  server.now = Date.parse('2027-03-05T19:00:00Z');
  account = await server.createAccount();
});

test('accepting emails the Pro', async () => {
  await postAnswer(await createSentQuote(account), 'accepted');
  await deliverDueMessages(server.context);
  expect(server.messages).toContainEqual(
    expect.objectContaining({
      to: account.email,
      subject: 'Sample Lead accepted Quote #1',
    }),
  );
});

test('a declined quote cannot be accepted afterwards', async () => {
  const quote = await createSentQuote(account);
  await postAnswer(quote, 'declined');
  await postAnswer(quote, 'accepted');
  expect((await reloadQuote(quote)).status).toBe('declined');
  expect(await account.queryRecords('jobs')).toEqual([]);
});

test('an unknown answer is refused', async () => {
  const response = await postAnswer(
    await createSentQuote(account),
    'constructor',
  );
  expect(response.status).toBe(400);
});

test('case M8: GET and HEAD of the page and its links change nothing', async () => {
  const quoteUrl = getQuoteUrl(await createSentQuote(account));
  const readSeq = async () =>
    (
      await server.context.firestore.doc(`syncHeads/${account.accountId}`).get()
    ).get('seq');
  const expectedSeq = await readSeq();
  const linkedUrls = load(await fetchText(quoteUrl))('a[href], form')
    .toArray()
    .map(
      ({ attribs }) =>
        new URL(attribs.href ?? attribs.action ?? '', quoteUrl).href,
    )
    .filter(url => url.startsWith(`${server.siteUrl}/`));
  for (const url of [...linkedUrls, `${quoteUrl}?answer=accepted`]) {
    await fetchText(url);
    await fetch(url, { method: 'HEAD' });
  }
  expect(await readSeq()).toBe(expectedSeq);
});

test('case M8: two POSTs of Accept make one job', async () => {
  const quote = await createSentQuote(account);
  const responses = await Promise.all([
    postAnswer(quote, 'accepted'),
    postAnswer(quote, 'accepted'),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([303, 303]);
  expect(await account.queryRecords('jobs')).toMatchObject([
    { quoteId: quote.id, status: 'requested', start: null },
  ]);
});

test.each([
  ['2027-03-15T05:59:59Z', 'This quote is accepted', 1],
  ['2027-03-15T06:00:00Z', 'This quote has expired', 0],
])(
  'case D2: Accept at %s shows "%s"',
  async (time, expectedText, expectedJobCount) => {
    const quote = await createSentQuote(account, {
      validUntil: '2027-03-14',
    });
    expect(await fetchText(getQuoteUrl(quote))).toContain('value="accepted"');
    server.now = Date.parse(time);
    await postAnswer(quote, 'accepted');
    expect(await fetchText(getQuoteUrl(quote))).toContain(expectedText);
    expect(await account.queryRecords('jobs')).toHaveLength(expectedJobCount);
  },
);

test('markup in a quote stays text', async () => {
  const markup = '<b>Bold</b>';
  const quote = await createSentQuote(account, {
    title: markup,
    notes: markup,
    lines: [{ ...SAMPLE_LINES[0], name: markup }],
  });
  const main = load(await fetchText(getQuoteUrl(quote)))('main');
  expect(main.text().split(markup)).toHaveLength(4);
});

test("an inactive account's quote cannot be accepted", async () => {
  const quote = await createSentQuote(account);
  await account.updateAccount({
    status: 'inactive',
  });
  expect((await postAnswer(quote, 'accepted')).status).toBe(404);
});
