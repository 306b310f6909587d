import { openWeekdays } from '../../../dev/seed/seedSchedule.js';
import { DAY_MS } from '../../../functions/domain/dates.js';
import { INDEX_BUILDS_PER_HOUR } from '../../../functions/site/routes/sitemapRoutes.js';
import { countReads } from '../../support/countReads.js';
import {
  fetchPage,
  fetchSitemaps,
  listTexts,
} from '../../support/siteClient.js';
import {
  createFullSite,
  createPosts,
  createReviews,
  publishPage,
} from '../../support/siteContent.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
let account;

beforeEach(async () => {
  account = await server.createAccount();
  await publishPage(account);
});

const fetchHomeLastmod = async () => {
  const [sitemap] = await fetchSitemaps(server.siteUrl, account.slug);
  return Date.parse(listTexts(sitemap, 'lastmod')[0]);
};

test('robots.txt names the sitemap and blocks nothing', async () => {
  const { body } = await fetchPage(`${server.siteUrl}/robots.txt`);

  expect(body).toContain(`Sitemap: ${server.siteUrl}/sitemap.xml`);
  expect(body).not.toContain('Disallow');
});

test('a sitemap lists the cover, the logo and each job’s photos, and all are served', async () => {
  await createFullSite(account, 1);

  const [sitemap] = await fetchSitemaps(server.siteUrl, account.slug);
  const responses = await Promise.all(
    listTexts(sitemap, 'image\\:loc').map(url => fetch(url)),
  );

  expect(responses.map(({ headers }) => headers.get('Content-Type'))).toEqual(
    Array(4).fill('image/jpeg'),
  );
});

test.each([
  ['the page text', () => publishPage(account, { about: 'New text' })],
  ['the hours', () => openWeekdays(account, [1])],
  ['a post', () => createPosts(account, [{}])],
  ['a review', () => createReviews(account, [{}])],
])('lastmod moves with %s', async (name, changeContent) => {
  server.now += DAY_MS;
  const changedAt = server.now;
  await changeContent();
  server.now += DAY_MS;

  expect(await fetchHomeLastmod()).toBe(changedAt);
});

test('lastmod does not move with what the page does not show', async () => {
  const publishedAt = server.now;
  server.now += DAY_MS;

  await account.updateAccount({ taxRatePct: 8 });
  await publishPage(account, { googleReviewUrl: 'https://g.page/r/sample' });
  await account.createRecord('qualifications', { title: 'Pending license' });

  expect(await fetchHomeLastmod()).toBe(publishedAt);
});

test('a large site is split into files that list each post once', async () => {
  const posts = await createPosts(account, Array(1001).fill({}));

  const sitemaps = await fetchSitemaps(server.siteUrl, account.slug);
  const postSlugs = sitemaps
    .flatMap(sitemap => listTexts(sitemap, 'url > loc'))
    .flatMap(url => url.split('/projects/')[1] ?? []);

  expect(sitemaps).toHaveLength(2);
  expect(postSlugs.sort()).toEqual(posts.map(({ slug }) => slug).sort());
});

test('past its hourly limit, the index still answers and costs one read', async () => {
  const fetchIndex = () => fetchPage(`${server.siteUrl}/sitemap.xml`);
  await Promise.all(Array.from({ length: INDEX_BUILDS_PER_HOUR }, fetchIndex));

  expect(await countReads(fetchIndex)).toBe(1);
  expect((await fetchIndex()).body).toContain(account.slug);
});
