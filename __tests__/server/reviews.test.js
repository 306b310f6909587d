import { load } from 'cheerio';
import { listHtmlErrors } from '../support/htmlErrors.js';
import { createReviewUrl } from '../support/reviewLink.js';
import { setUpTestServer } from '../support/testServer.js';

const REVIEW = { rating: 4, text: 'Quick and tidy', displayName: 'A. S.' };
const GOOGLE_URL = 'https://g.page/r/sample/review';

const server = setUpTestServer();
let account;
let url;

const postReview = fields =>
  fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ ...REVIEW, ...fields }),
  });

const parsePage = async response => load(await response.text());

const listReviews = () => account.queryRecords('reviews');

const getSummary = () =>
  account.getRecord('reviewSummaries', account.accountId);

beforeEach(async () => {
  account = await server.createAccount();
  url = await createReviewUrl(account);
});

test('a review is saved under the name that the reviewer chose', async () => {
  await postReview();
  expect(await listReviews()).toMatchObject([{ ...REVIEW, hidden: false }]);
});

test('a second review on a link changes nothing', async () => {
  await postReview();
  await postReview({ rating: 1 });
  expect(await listReviews()).toMatchObject([REVIEW]);
});

test('two submissions at once are counted once', async () => {
  await Promise.all([postReview(), postReview()]);
  expect(await getSummary()).toMatchObject({ visibleCount: 1, ratingSum: 4 });
});

test.each([
  [{ rating: '' }, 'Choose from 1 to 5 stars'],
  [{ rating: 6 }, 'Choose from 1 to 5 stars'],
  [{ rating: 4.5 }, 'Choose from 1 to 5 stars'],
  [{ displayName: ' ' }, 'Add the name to show with your review'],
  [{ text: 'a'.repeat(2001) }, 'Use 2,000 characters or fewer'],
])('invalid review %# is refused with its text kept', async (fields, error) => {
  const $ = await parsePage(await postReview(fields));
  expect($('.field-error').text()).toBe(error);
  expect($('textarea').val()).toBe(fields.text ?? REVIEW.text);
  expect(await listReviews()).toEqual([]);
});

test('a refused review keeps its rating', async () => {
  const $ = await parsePage(await postReview({ displayName: '' }));
  expect($('input:checked').val()).toBe('4');
});

test.each([1, 5])('a %i-star reviewer is offered Google', async rating => {
  await account.updateRecord('businessPages', account.accountId, {
    googleReviewUrl: GOOGLE_URL,
  });
  const $ = await parsePage(await postReview({ rating }));
  expect($('main a').attr('href')).toBe(GOOGLE_URL);
});

test('markup in a review comes out as text', async () => {
  const markup = '"><b>bold</b>';
  const $ = await parsePage(
    await postReview({ text: markup, displayName: markup }),
  );
  expect($('.prose').text()).toBe(markup);
  expect($('main b')).toHaveLength(0);
});

test('the form, its errors and the thanks are valid HTML', async () => {
  for (const response of [
    await fetch(url),
    await postReview({ rating: '', displayName: '' }),
    await postReview(),
  ]) {
    expect(await listHtmlErrors(await response.text(), ['standard'])).toEqual(
      [],
    );
  }
});

test('the page is kept out of caches and search', async () => {
  const { headers } = await fetch(url);
  expect(headers.get('Cache-Control')).toBe('private, no-store');
  expect(headers.get('X-Robots-Tag')).toBe('noindex');
});

test('an unknown link takes no review', async () => {
  url = `${server.siteUrl}/r/${'0'.repeat(32)}`;
  expect((await postReview()).status).toBe(404);
});

describe('setReviewHidden', () => {
  let reviewId;

  const setHidden = (hidden, caller = account) =>
    caller.runCommand('setReviewHidden', { reviewId, hidden });

  beforeEach(async () => {
    await postReview({ rating: 1 });
    [{ id: reviewId }] = await listReviews();
    url = await createReviewUrl(account);
    await postReview({ rating: 5 });
  });

  test('takes a review out of the average once, however often it runs', async () => {
    await setHidden(true);
    await setHidden(true);
    expect(await getSummary()).toMatchObject({
      visibleCount: 1,
      ratingSum: 5,
      hiddenCount: 1,
    });
  });

  test('returns an unhidden review to the average', async () => {
    await setHidden(true);
    await setHidden(false);
    expect(await getSummary()).toMatchObject({
      visibleCount: 2,
      ratingSum: 6,
      hiddenCount: 0,
    });
  });

  test("refuses another account's review", async () => {
    await expect(
      setHidden(true, await server.createAccount()),
    ).rejects.toMatchObject({ code: 'not-found' });
  });
});
