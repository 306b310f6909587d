import { createAccountDriver } from '../../dev/AccountDriver.js';
import { getUrl } from '../../dev/addresses.js';
import { buildJpegPath } from '../../functions/domain/media.js';
import {
  expect,
  expectNoAxeViolations,
  expectRecords,
  getButton,
  getText,
  openFromMore,
  signIn,
  test,
} from '../support/browser.js';
import {
  addStoredPhoto,
  createFinishedJob,
  publishPhotos,
} from '../support/finishedJobs.js';
import {
  getLoadedImage,
  openFinishedJob,
  pickPhotos,
} from '../support/photoFlows.js';
import {
  countStoredFiles,
  createCameraJpeg,
  createJpeg,
  inspectCameraPhoto,
} from '../support/testImages.js';

const MEDIA_API_PATTERN = '**/api/media/**';
const RETRY_LABEL = 'Upload failed – retry';

let job;

const expectUploadCount = (account, count) =>
  expectRecords(account, 'media').toHaveLength(count);

const blockMediaApi = page =>
  page.context().route(MEDIA_API_PATTERN, route => route.abort());

const unblockMediaApi = page => page.context().unroute(MEDIA_API_PATTERN);

const signOut = async page => {
  await page.reload();
  await openFromMore(page, 'Sign out');
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await getButton(page, 'Sign in').waitFor();
};

test.beforeEach(async ({ page, account }) => {
  job = await createFinishedJob(account);
  await signIn(page, account);
  await openFinishedJob(page);
});

test('case O4: the phone uploads a camera photo upright at 1200 × 1600 without GPS', async ({
  page,
}) => {
  const requestPromise = page.waitForRequest(
    request => request.method() === 'PUT',
  );
  await pickPhotos(page, 'Camera: before photo', [await createCameraJpeg()]);
  const bytes = (await requestPromise).postDataBuffer();
  expect(bytes.length).toBeLessThanOrEqual(1000000);
  expect(await inspectCameraPhoto(bytes)).toEqual({
    width: 1200,
    height: 1600,
    hasMetadata: false,
    isUpright: true,
  });
});

test('acceptance check 12: denied camera access opens the library with a Settings hint', async ({
  page,
}) => {
  // Granting one permission denies all the others.
  await page.context().grantPermissions(['geolocation']);
  const chooser = await pickPhotos(page, 'Camera: after photo');
  expect(chooser.isMultiple()).toBe(true);
  await expect(getText(page, 'Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Settings')).toBeVisible();
  await expect(getLoadedImage(page, 'After photo 1')).toBeAttached();
  await expectNoAxeViolations(page);
});

test('photos from the library show on another phone', async ({
  page,
  secondPage,
  account,
}) => {
  const buffers = [await createJpeg('red'), await createJpeg('blue')];
  await pickPhotos(page, 'Library: before photo', buffers);
  await expectUploadCount(account, 2);
  await signIn(secondPage, account);
  await openFinishedJob(secondPage);
  await expect(getLoadedImage(secondPage, 'Before photo 2')).toBeAttached();
});

test('a photo added offline survives a restart and uploads on reconnect', async ({
  page,
  account,
}) => {
  await page.context().setOffline(true);
  await pickPhotos(page, 'Library: after photo');
  await expect(getText(page, 'Uploads when you')).toBeVisible();
  await page.reload();
  await openFinishedJob(page);
  await expect(getLoadedImage(page, 'After photo 1')).toBeAttached();
  await page.context().setOffline(false);
  await expectUploadCount(account, 1);
});

test('an unreachable server shows "Upload failed – retry", which uploads', async ({
  page,
  account,
}) => {
  await blockMediaApi(page);
  await pickPhotos(page, 'Library: after photo');
  await getButton(page, RETRY_LABEL).waitFor();
  await expectNoAxeViolations(page);
  await unblockMediaApi(page);
  await getButton(page, RETRY_LABEL).click();
  await expectUploadCount(account, 1);
});

test('an unsent photo waits while another account uses the phone', async ({
  page,
  account,
}) => {
  await blockMediaApi(page);
  await pickPhotos(page, 'Library: after photo');
  await getLoadedImage(page, 'After photo 1').waitFor();
  await signOut(page);
  await unblockMediaApi(page);
  await signIn(page, await createAccountDriver(account.context));
  await signOut(page);
  await expectUploadCount(account, 0);
  await signIn(page, account);
  await expectUploadCount(account, 1);
});

test('a file that is no photo is refused with a user message', async ({
  page,
}) => {
  await pickPhotos(page, 'Library: after photo', [Buffer.from('text')]);
  await expect(getText(page, "That photo couldn't be read")).toBeVisible();
});

test('a photo moves from After to Before', async ({ page, account }) => {
  await addStoredPhoto(account, job);
  await getButton(page, 'After photo 1').click();
  await expect(getLoadedImage(page, 'Job photo')).toBeAttached();
  await page.getByRole('radio', { name: 'Before' }).click();
  await expectNoAxeViolations(page);
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Before photo 1')).toBeVisible();
});

test('deleting a published photo takes it off the web and removes its bytes', async ({
  page,
  account,
}) => {
  const photo = await addStoredPhoto(account, job);
  await publishPhotos(account, [photo]);
  const url = `${getUrl('site')}${buildJpegPath(photo.storageKey)}`;
  expect((await fetch(url)).status).toBe(200);

  await getButton(page, 'After photo 1').click();
  await getButton(page, 'Delete photo').click();
  await expect(getText(page, 'only photo of a broadcast')).toBeVisible();
  await getButton(page, 'Delete').click();
  await expect.poll(() => countStoredFiles(account, photo.storageKey)).toBe(0);
  expect((await fetch(url)).status).toBe(404);
});

test('a failed upload can be retried from another screen', async ({
  page,
  account,
}) => {
  await blockMediaApi(page);
  await pickPhotos(page, 'Library: after photo');
  await getButton(page, RETRY_LABEL).waitFor();
  await getButton(page, 'Back').click();
  await expect(getText(page, "1 photo didn't upload")).toBeVisible();
  await unblockMediaApi(page);
  await getButton(page, 'Retry').click();
  await expectUploadCount(account, 1);
});

test('Sign out counts unsent photos', async ({ page }) => {
  await page.context().setOffline(true);
  await pickPhotos(page, 'Library: after photo');
  await getText(page, 'Uploads when you').waitFor();
  await page.reload();
  await openFromMore(page, 'Sign out');
  await expect(getText(page, '1 unsent photo')).toBeVisible();
});
