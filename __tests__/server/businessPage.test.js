import { getBusinessPage } from '../support/broadcastFixtures.js';
import { fetchPage } from '../support/siteClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let account;

beforeEach(async () => {
  account = await server.createAccount();
});

const fetchBusinessPage = slug => fetchPage(`${server.siteUrl}/${slug}`);

const changeSlug = (driver, slug) => driver.runCommand('changeSlug', { slug });

describe('publishing', () => {
  test("a new account's page is public only after publishPage", async () => {
    expect((await fetchBusinessPage(account.slug)).status).toBe(404);
    await account.runCommand('publishPage');
    expect((await fetchBusinessPage(account.slug)).status).toBe(200);
  });

  test('unpublishPage takes the page down', async () => {
    await account.runCommand('publishPage');
    await account.runCommand('unpublishPage');
    expect((await fetchBusinessPage(account.slug)).status).toBe(404);
  });

  test("publishPage ignores another account's id", async () => {
    const stranger = await server.createAccount();
    await stranger.runCommand('publishPage', { accountId: account.accountId });
    expect((await getBusinessPage(account)).published).toBe(false);
  });
});

describe('changeSlug', () => {
  test('lower-cases the slug and joins its words', async () => {
    await changeSlug(account, ' Golden Drains ');
    expect((await getBusinessPage(account)).slug).toBe('golden-drains');
  });

  test('redirects the old slug', async () => {
    await account.runCommand('publishPage');
    await changeSlug(account, 'golden-drains');
    const response = await fetchBusinessPage(account.slug);
    expect(response.status).toBe(301);
    expect(response.headers.get('location')).toMatch(/\/golden-drains$/);
  });

  test('never gives an old slug to another account', async () => {
    await changeSlug(account, 'golden-drains');
    await expect(
      changeSlug(await server.createAccount(), account.slug),
    ).rejects.toThrow('is taken');
  });

  test('gives a slug to one of two accounts that ask at once', async () => {
    const accounts = [account, await server.createAccount()];
    const results = await Promise.allSettled(
      accounts.map(driver => changeSlug(driver, 'golden-drains')),
    );
    expect(results.map(({ status }) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  test.each([
    ['media', 'is taken'],
    ['q', 'Use 3 characters or more'],
    ['a'.repeat(61), 'Use 60 characters or fewer'],
    ['robots.txt', 'Use letters and numbers'],
    ['a/b/c', 'Use letters and numbers'],
    [{ text: 'abc' }, 'Enter text'],
    [null, 'Add a web address'],
  ])('refuses %j', async (slug, expectedMessage) => {
    await expect(changeSlug(account, slug)).rejects.toThrow(expectedMessage);
  });

  describe('after 20 slugs', () => {
    beforeEach(() =>
      account.createRecords(
        'slugs',
        Array.from({ length: 19 }, (_, index) => ({ id: `earlier-${index}` })),
      ),
    );

    test('refuses a new one', async () => {
      await expect(changeSlug(account, 'one-more')).rejects.toThrow(
        'the most allowed',
      );
    });

    test("accepts one of the account's own", async () => {
      await changeSlug(account, 'earlier-3');
      expect((await getBusinessPage(account)).slug).toBe('earlier-3');
    });
  });
});
