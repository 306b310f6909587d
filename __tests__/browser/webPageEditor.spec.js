import sharp from 'sharp';
import { getUrl } from '../../dev/addresses.js';
import { renderPicture } from '../../dev/seed/pictures/renderPicture.js';
import {
  createPublishedBroadcast,
  getBusinessPage,
} from '../support/broadcastFixtures.js';
import {
  expect,
  expectNoAxeViolations,
  getButton,
  getField,
  getRow,
  getText,
  openFromMore,
  signIn,
  test,
} from '../support/browser.js';
import { pickPhotos } from '../support/photoFlows.js';

const openWebPage = async (page, account) => {
  await signIn(page, account);
  await openFromMore(page, 'Web page');
  await getButton(page, 'Preview').waitFor();
};

const openShareScreen = async (page, account) => {
  await account.runCommand('publishPage');
  await openWebPage(page, account);
  await getButton(page, 'Share link').click();
};

test('edited details reach the preview, then the published page', async ({
  page,
  visitorPage,
  account,
}) => {
  const expectedTitle = 'Demo Drains | Plumber in Golden, CO';
  await openWebPage(page, account);
  await expectNoAxeViolations(page);
  await getRow(page, 'Business details').click();
  await getField(page, 'Business name').fill('Demo Drains');
  await getButton(page, 'Trades: Choose').click();
  await page.getByRole('checkbox', { name: 'Plumbing' }).click();
  await expectNoAxeViolations(page);
  await getButton(page, 'Done').click();
  await getField(page, 'Base town').fill('Golden');
  await getField(page, 'State').fill('CO');
  await expectNoAxeViolations(page);
  await getButton(page, 'Save').click();

  await getButton(page, 'Preview').click();
  await expect(getText(page, expectedTitle)).toBeVisible();
  await getButton(page, 'Publish page').click();
  await getButton(page, 'Open live page').waitFor();
  await visitorPage.goto(`/${account.slug}`);
  await expect(visitorPage).toHaveTitle(expectedTitle);
});

test('a checklist step opens its field and is ticked by the fix, offline too', async ({
  page,
  context,
  account,
}) => {
  await openWebPage(page, account);
  await context.setOffline(true);
  await getRow(page, 'Add your phone number').click();
  await expect(getField(page, 'Public phone')).toBeFocused();
  await page.keyboard.type('303 555 0100');
  await getButton(page, 'Save').click();
  await expect(getText(page, '1 of 9 done')).toBeVisible();
  await expect(getRow(page, 'Add your phone number')).toBeHidden();
});

test('publishing the page offline fails at once', async ({
  page,
  context,
  account,
}) => {
  await openWebPage(page, account);
  await context.setOffline(true);
  await getButton(page, 'Publish page').click();
  await expect(
    getText(page, "You're offline; try again when connected"),
  ).toBeVisible();
});

test('the page can be unpublished', async ({ page, account }) => {
  await account.runCommand('publishPage');
  await openWebPage(page, account);
  await getButton(page, 'Unpublish page').click();
  await getButton(page, 'Unpublish').click();
  await getButton(page, 'Publish page').waitFor();
  expect((await getBusinessPage(account)).published).toBe(false);
});

test('a chosen cover is served to visitors', async ({
  page,
  request,
  account,
}) => {
  await account.runCommand('publishPage');
  await openWebPage(page, account);
  await getRow(page, 'Logo and cover').click();
  await pickPhotos(page, 'Library: cover', [await renderPicture('cover')]);
  await getButton(page, 'Remove cover').waitFor();
  await expectNoAxeViolations(page);
  await getButton(page, 'Save').click();
  await expect(async () => {
    const { coverKey } = await getBusinessPage(account);
    await expect(
      await request.get(`${getUrl('site')}/media/${coverKey}/1200.jpeg`),
    ).toBeOK();
  }).toPass();
});

test('a refused web address can be corrected', async ({ page, account }) => {
  await openWebPage(page, account);
  await getRow(page, 'Web address').click();
  await getField(page, 'Web address').fill('media');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'That web address is taken')).toBeVisible();
  await expectNoAxeViolations(page);
  await getField(page, 'Web address').fill(`${account.slug} Golden`);
  await getButton(page, 'Save').click();
  await expect(getRow(page, 'Web address')).toContainText(
    `/${account.slug}-golden`,
  );
});

test('a Google review link without its scheme is saved with one', async ({
  page,
  account,
}) => {
  await openWebPage(page, account);
  await getRow(page, 'Google review link').click();
  await getField(page, 'Google review link').fill('g.page/r/sample/review');
  await expectNoAxeViolations(page);
  await getButton(page, 'Save').click();
  await expect
    .poll(() => getBusinessPage(account))
    .toMatchObject({ googleReviewUrl: 'https://g.page/r/sample/review' });
});

test('the preview shows published posts and the map of their areas', async ({
  page,
  account,
}) => {
  await createPublishedBroadcast(account);
  await openWebPage(page, account);
  await getButton(page, 'Preview').click();
  await expect(getText(page, 'New kitchen sink')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Map' })).toBeVisible();
  await expectNoAxeViolations(page);
});

test("Copy link copies the page's address", async ({
  page,
  context,
  account,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openShareScreen(page, account);
  await getButton(page, 'Copy link').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${getUrl('site')}/${account.slug}`);
});

test('the QR code is saved as a PNG', async ({ page, account }) => {
  await openShareScreen(page, account);
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Save QR code').click();
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe(`${account.slug}-qr-code.png`);
  const {
    channels: [red],
  } = await sharp(await download.path()).stats();
  expect(red).toMatchObject({ min: 0, max: 255 });
  await expectNoAxeViolations(page);
});
