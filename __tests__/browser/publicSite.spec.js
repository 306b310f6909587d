import { getUrl } from '../../dev/addresses.js';
import {
  expect,
  expectNoAxeViolations,
  getButton,
  getField,
  getLink,
  test,
} from '../support/browser.js';
import { fetchSitemapUrls } from '../support/siteClient.js';
import { createFullSite, publishPage } from '../support/siteContent.js';

const SITE_URL = getUrl('site');

const expectNoHorizontalScroll = async page =>
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    page.viewportSize().width,
  );

for (const width of [320, 1280]) {
  test(`every page in the sitemap passes axe and fits ${width} px`, async ({
    page,
    account,
  }) => {
    await createFullSite(account, 1);
    await page.setViewportSize({ width, height: 700 });
    const urls = await fetchSitemapUrls(SITE_URL, account.slug);
    expect(urls).toHaveLength(7);

    for (const url of urls) {
      await page.goto(url);
      await expectNoAxeViolations(page);
      await expectNoHorizontalScroll(page);
    }
  });
}

test('an empty business with an unbreakable name, the root page and the 404 pass axe and fit', async ({
  page,
  account,
}) => {
  await account.updateAccount({
    businessName: 'W'.repeat(120),
  });
  await publishPage(account);

  for (const path of [account.slug, `${account.slug}/reviews`, '', 'missing']) {
    await page.goto(`${SITE_URL}/${path}`);
    await expectNoAxeViolations(page);
    await expectNoHorizontalScroll(page);
  }
});

test('the first screen shows the cover, headline, rating, badge and both buttons', async ({
  visitorPage: page,
  account,
}) => {
  await createFullSite(account, 3);

  await page.goto(`/${account.slug}`);

  const cover = page.getByRole('img', { name: /^Sample Trades/ });
  await expect(cover).not.toHaveJSProperty('naturalWidth', 0);
  for (const element of [
    cover,
    page.getByRole('heading', { name: 'Plumber in Golden, CO' }),
    getLink(page, '3 reviews'),
    page.getByText('Licensed'),
    getLink(page.getByRole('main'), 'Call (303) 555-0100').first(),
    getLink(page, 'Request a quote').first(),
  ]) {
    await expect(element).toBeInViewport({ ratio: 1 });
  }
});

test('the Call, Request and Book bar stays on screen while the page scrolls', async ({
  visitorPage: page,
  account,
}) => {
  await createFullSite(account, 3);
  await page.goto(`/${account.slug}`);

  await page.getByRole('heading', { name: 'Reviews' }).scrollIntoViewIfNeeded();

  for (const name of ['Call', 'Request', 'Book']) {
    await expect(getLink(page, name)).toBeInViewport({ ratio: 1 });
  }
});

test('a visitor corrects a refused form without typing it again', async ({
  page,
  account,
}) => {
  await publishPage(account);
  await page.goto(`${SITE_URL}/${account.slug}/request`);
  await getField(page, 'Name').fill('Otto Vale');

  await getButton(page, 'Send request').click();
  await expect(getField(page, 'Phone')).toHaveAccessibleDescription(
    'Add a phone or email',
  );
  await expectNoAxeViolations(page);

  await getField(page, 'Email').fill('otto@example.com');
  await getButton(page, 'Send request').click();
  await expect(page.getByRole('heading')).toHaveText('Request sent');
  await expectNoAxeViolations(page);
});
