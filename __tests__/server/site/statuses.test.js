import { LOAD_TIMEOUT_MS } from '../../../functions/site/loaders.js';
import { fetchPage, listTexts, postForm } from '../../support/siteClient.js';
import { publishPage } from '../../support/siteContent.js';
import { setUpTestServer } from '../../support/testServer.js';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();
let account;
let businessUrl;

beforeEach(async () => {
  account = await server.createAccount();
  businessUrl = `${server.siteUrl}/${account.slug}`;
  await publishPage(account);
});

afterEach(() => jest.useRealTimers());

const getRedirect = ({ status, headers }) => [status, headers.get('Location')];

test.each(['', '/projects/sample-job-1', '/request?from=/reviews'])(
  'an old slug answers 301 at "%s"',
  async path => {
    await account.runCommand('changeSlug', { slug: 'new-name' });

    expect(getRedirect(await fetchPage(`${businessUrl}${path}`))).toEqual([
      301,
      `${server.siteUrl}/new-name${path}`,
    ]);
  },
);

test('a form sent to an old slug is redirected with its body', async () => {
  await account.runCommand('changeSlug', { slug: 'new-name' });

  expect(getRedirect(await postForm(`${businessUrl}/request`, {}))).toEqual([
    308,
    `${server.siteUrl}/new-name/request`,
  ]);
});

test('a slug typed in capitals answers 301', async () => {
  const page = await fetchPage(
    `${server.siteUrl}/${account.slug.toUpperCase()}`,
  );

  expect(getRedirect(page)).toEqual([301, businessUrl]);
});

describe.each([
  ['an unpublished business', () => account.runCommand('unpublishPage')],
  [
    'an inactive business',
    () =>
      account.updateAccount({
        status: 'inactive',
      }),
  ],
])('%s', (name, closeSite) => {
  beforeEach(() => closeSite());

  test('answers like one that never existed', async () => {
    const { body: expectedBody } = await fetchPage(`${server.siteUrl}/missing`);

    const pages = await Promise.all([
      fetchPage(businessUrl),
      fetchPage(`${businessUrl}/reviews`),
      fetchPage(`${server.siteUrl}/sitemap.${account.slug}.1.xml`),
      postForm(`${businessUrl}/request`, { name: 'Otto', phone: '555-0142' }),
    ]);

    for (const { status, body } of pages) {
      expect({ status, body }).toEqual({ status: 404, body: expectedBody });
    }
  });

  test('is not in the sitemap index', async () => {
    const index = await fetchPage(`${server.siteUrl}/sitemap.xml`);

    expect(listTexts(index, 'loc')).toEqual([
      `${server.siteUrl}/sitemap.root.xml`,
    ]);
  });
});

test.each([
  ['an unknown path', '/missing'],
  ['an unknown post', '/projects/missing'],
  ['an overlong post slug', `/projects/${'a'.repeat(3000)}`],
  ['a service with no job', '/services/toilets'],
  ['a malformed cursor', '/projects?page=2-1-a/b'],
  ['a repeated cursor', '/projects?page=2-1-a&page=2-1-a'],
  ['a cursor past the end', '/reviews?page=2-1-a'],
])('%s answers 404 with a way back to the business', async (name, path) => {
  const { status, $ } = await fetchPage(`${businessUrl}${path}`);

  expect([status, $('main a').attr('href')]).toEqual([404, businessUrl]);
});

test('a URL that cannot be decoded answers 400', async () => {
  expect((await fetchPage(`${server.siteUrl}/%E0%A4%A`)).status).toBe(400);
});

test.each(['/projects', '/reviews'])(
  'the empty list at %s is not indexed',
  async path => {
    const { status, $ } = await fetchPage(`${businessUrl}${path}`);

    expect([status, $('meta[name=robots]').attr('content')]).toEqual([
      200,
      'noindex',
    ]);
  },
);

test('a database outage answers 503 without its cause', async () => {
  jest
    .spyOn(server.context.firestore, 'getAll')
    .mockRejectedValue(new Error('14 UNAVAILABLE'));

  const { status, headers, body } = await fetchPage(businessUrl);

  expect([status, headers.get('Retry-After')]).toEqual([503, '60']);
  expect(body).not.toContain('UNAVAILABLE');
});

test.each([
  ['a page', () => businessUrl],
  ['a link', () => `${server.siteUrl}/q/${'0'.repeat(32)}`],
])('%s answers 503 once the database has timed out', async (name, getUrl) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  jest.spyOn(server.context.firestore, 'getAll').mockImplementation(() => {
    setImmediate(() => jest.advanceTimersByTime(LOAD_TIMEOUT_MS));
    return new Promise(() => {});
  });

  expect((await fetchPage(getUrl())).status).toBe(503);
});

test('a page is compressed, revalidated on each load and allows no script', async () => {
  const { headers } = await fetchPage(businessUrl);

  expect(headers.get('Content-Encoding')).toMatch(/br|gzip/);
  expect(headers.get('Cache-Control')).toBe('no-cache');
  expect(headers.get('Content-Security-Policy')).toMatch(
    /^default-src 'none';.*style-src 'sha256-[^ ]+';/,
  );
  expect(headers.get('Content-Security-Policy')).not.toMatch(
    /script-src|unsafe/,
  );
});
