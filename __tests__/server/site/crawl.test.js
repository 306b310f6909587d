import { get } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { listHtmlErrors } from '../../support/htmlErrors.js';
import {
  fetchPage,
  fetchSitemapUrls,
  listAttributes,
  listStructuredData,
  listTexts,
  postForm,
} from '../../support/siteClient.js';
import {
  createFullSite,
  createPosts,
  createReviews,
  publishPage,
  storeSiteImage,
} from '../../support/siteContent.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

const getCanonicalUrl = ({ $ }) => $('link[rel=canonical]').attr('href');

/** Fetches the sitemap's pages and every page of the site that they link to. */
const crawlSite = async ({ slug }) => {
  const urls = new Set(await fetchSitemapUrls(server.siteUrl, slug));
  const pages = [];
  for (const url of urls) {
    const page = await fetchPage(url);
    pages.push(page);
    listAttributes(
      page,
      `a[href^="${server.siteUrl}"]:not([rel~=nofollow])`,
      'href',
    ).forEach(href => urls.add(href.split('#')[0]));
  }
  return pages;
};

const listPageErrors = async ({ url, body }) => {
  const messages = await listHtmlErrors(body, ['standard', 'a11y', 'document']);
  return messages.map(message => `${url}: ${message}`);
};

describe.each([
  ['a full business', account => createFullSite(account, 10)],
  ['an empty business', account => publishPage(account)],
])('a crawl of %s', (name, fillSite) => {
  let account;
  let pages;
  let canonicalPages;

  beforeEach(async () => {
    account = await server.createAccount();
    await fillSite(account);
    pages = await crawlSite(account);
    canonicalPages = pages.filter(page => getCanonicalUrl(page) === page.url);
  });

  test('finds every page complete for search engines', async () => {
    for (const page of pages) {
      const { $, url, status } = page;
      expect({
        url,
        status,
        headingCount: $('h1').length,
        robots: listAttributes(page, 'meta[name=robots]', 'content'),
        canonicalUrls: listAttributes(page, 'link[rel=canonical]', 'href'),
        shareTitle: $('meta[property="og:title"]').attr('content'),
        shareImageStatus: (
          await fetch($('meta[property="og:image"]').attr('content'))
        ).status,
        incompleteImageCount: $('img:not([alt][width][height]), img[alt=""]')
          .length,
        scriptCount: $('script:not([type="application/ld+json"])').length,
      }).toEqual({
        url,
        status: 200,
        headingCount: 1,
        robots: [],
        canonicalUrls: [expect.stringContaining(server.siteUrl)],
        shareTitle: $('title').text(),
        shareImageStatus: 200,
        incompleteImageCount: 0,
        scriptCount: 0,
      });
    }
  });

  test('finds in the sitemap exactly the canonical pages that start a list or stand alone', async () => {
    const sitemapUrls = await fetchSitemapUrls(server.siteUrl, account.slug);

    expect(
      canonicalPages
        .map(({ url }) => url)
        .filter(url => !url.includes('?page='))
        .sort(),
    ).toEqual([`${server.siteUrl}/`, ...sitemapUrls].sort());
  });

  test('finds no title or description twice', () => {
    const texts = canonicalPages.flatMap(({ $ }) => [
      $('title').text(),
      $('meta[name=description]').attr('content'),
    ]);

    expect([...new Set(texts)].filter(Boolean)).toEqual(texts);
  });

  test('finds breadcrumbs from the business to each inner page', () => {
    const businessUrl = `${server.siteUrl}/${account.slug}`;
    const innerPages = canonicalPages.filter(({ url }) =>
      url.startsWith(`${businessUrl}/`),
    );

    const trailEnds = innerPages.map(page => {
      const [, { itemListElement }] = listStructuredData(page);
      return [itemListElement[0].item, itemListElement.at(-1).item];
    });

    expect(trailEnds).toEqual(innerPages.map(({ url }) => [businessUrl, url]));
  });

  test('finds valid HTML, on error pages too', async () => {
    const requestUrl = `${server.siteUrl}/${account.slug}/request`;
    const unlinkedPages = await Promise.all([
      fetchPage(`${server.siteUrl}/missing`),
      fetchPage(`${requestUrl}/sent`),
      postForm(requestUrl, { email: 'invalid' }),
    ]);

    const errors = await Promise.all(
      [...pages, ...unlinkedPages].map(listPageErrors),
    );

    expect(errors.flat()).toEqual([]);
  });
});

test('markup typed into every public field comes out as text', async () => {
  const buildMarkup = field => `"'></script></title><u>${field}`;
  const buildFields = (...names) =>
    Object.fromEntries(names.map(name => [name, buildMarkup(name)]));
  const account = await server.createAccount(buildFields('businessName'));
  await publishPage(account, {
    ...buildFields('town', 'region', 'serviceArea', 'about'),
    phone: buildMarkup('555-0100'),
    trades: ['plumbing', buildMarkup('trade')],
  });
  const [post] = await createPosts(account, [
    {
      ...buildFields('title', 'body', 'service', 'areaLabel'),
      photos: [{ kind: 'after', ...(await storeSiteImage(account, 'photo')) }],
    },
  ]);
  await createReviews(account, [
    { jobId: post.jobId, ...buildFields('text', 'displayName') },
  ]);
  await account.createRecord('qualifications', {
    title: buildMarkup('license'),
    status: 'verified',
  });

  const pages = await crawlSite(account);

  expect(pages.flatMap(page => listTexts(page, 'u'))).toEqual([]);
  expect(listStructuredData(pages[0])[0].name).toBe(
    buildMarkup('businessName'),
  );
  const siteText = pages.flatMap(page => listTexts(page, 'body')).join();
  const fields =
    'businessName town region serviceArea about 555-0100 title body service areaLabel text displayName license';
  for (const field of fields.split(' ')) {
    expect(siteText).toContain(buildMarkup(field));
  }
});

test('links come from the site URL setting, whatever the Host header says', async () => {
  const account = await server.createAccount();
  await publishPage(account);
  const headers = {
    Host: 'other.example',
    'X-Forwarded-Host': 'other.example',
  };

  const body = await readText(
    await new Promise(resolve =>
      get(`${server.siteUrl}/${account.slug}`, { headers }, resolve),
    ),
  );

  expect(body).toContain(`${server.siteUrl}/${account.slug}/request`);
  expect(body).not.toContain('other.example');
});
