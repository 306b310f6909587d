import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import {
  MEDIA_FORMATS,
  buildJpegPath,
  buildMediaPath,
} from '../../functions/domain/media.js';
import { handlePhotoChange } from '../../functions/features/media/handlePhotoChange.js';
import {
  USAGE_CHECK_INTERVAL_MS,
  readOriginal,
} from '../../functions/features/media/imageStorage.js';
import { removeUnusedImages } from '../../functions/features/media/removeUnusedImages.js';
import {
  addStoredPhoto,
  createFinishedJob,
  publishPhotos,
} from '../support/finishedJobs.js';
import {
  countStoredFiles,
  createCameraJpeg,
  inspectCameraPhoto,
  storeTestImage,
} from '../support/testImages.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let account;
let job;
let photo;

const fetchPath = (path, headers = {}) =>
  fetch(`${server.siteUrl}${path}`, { headers });

const fetchBytes = async path =>
  Buffer.from(await (await fetchPath(path)).arrayBuffer());

const fetchStatus = async (key, headers) =>
  (await fetchPath(buildMediaPath(key, 480, 'webp'), headers)).status;

const updatePage = fields =>
  account.updateRecord('businessPages', account.accountId, fields);

const deletePhoto = async () => {
  await account.runTransaction(async transaction => {
    await transaction.getRecord('photos', photo.id);
    transaction.deleteRecord('photos', photo.id);
  });
  await handlePhotoChange(server.context, photo.id, photo, { deleted: true });
};

const runUsageCheck = () => {
  server.now += USAGE_CHECK_INTERVAL_MS;
  return removeUnusedImages(server.context);
};

beforeEach(async () => {
  account = await server.createAccount();
  job = await createFinishedJob(account);
  photo = await addStoredPhoto(account, job);
});

test('case O4: the server stores a camera photo upright at 1200 × 1600 without GPS', async () => {
  const cameraJpeg = await createCameraJpeg();
  expect(await inspectCameraPhoto(cameraJpeg)).toMatchObject({
    hasMetadata: true,
    isUpright: false,
  });
  const key = await storeTestImage(account, 'photo', cameraJpeg);
  expect(
    await inspectCameraPhoto(await readOriginal(server.context, key)),
  ).toEqual({ width: 1200, height: 1600, hasMetadata: false, isUpright: true });
});

test('case O4: no published format carries GPS', async () => {
  photo = await addStoredPhoto(account, job, await createCameraJpeg());
  await publishPhotos(account, [photo]);
  for (const path of [
    buildJpegPath(photo.storageKey),
    ...MEDIA_FORMATS.map(format =>
      buildMediaPath(photo.storageKey, 320, format),
    ),
  ]) {
    expect(await inspectCameraPhoto(await fetchBytes(path))).toMatchObject({
      hasMetadata: false,
      isUpright: true,
    });
  }
});

test('a photo that grows when re-encoded is stored within 1 MB', async () => {
  const noise = await sharp(randomBytes(1600 * 1600 * 3), {
    raw: { width: 1600, height: 1600, channels: 3 },
  })
    .jpeg({ quality: 45 })
    .toBuffer();
  const key = await storeTestImage(account, 'photo', noise);
  expect((await readOriginal(server.context, key)).length).toBeLessThanOrEqual(
    1000000,
  );
});

describe('with a published post', () => {
  let broadcastId;

  beforeEach(async () => {
    broadcastId = await publishPhotos(account, [photo]);
  });

  test.each(MEDIA_FORMATS)('its photo is served as %s', async format => {
    const path = buildMediaPath(photo.storageKey, 320, format);
    const { headers } = await fetchPath(path);
    expect(headers.get('Content-Type')).toBe(`image/${format}`);
    expect(await sharp(await fetchBytes(path)).metadata()).toMatchObject({
      width: 320,
      height: 240,
    });
  });

  test.each([
    ['cover', 480, 270],
    ['logo', 96, 96],
  ])('the %s is served at %i × %i', async (purpose, width, height) => {
    const key = await storeTestImage(account, purpose);
    await updatePage({ [`${purpose}Key`]: key });
    const bytes = await fetchBytes(buildMediaPath(key, width, 'webp'));
    expect(await sharp(bytes).metadata()).toMatchObject({ width, height });
  });

  test.each([
    [321, 'webp'],
    [320, 'png'],
    ['original', 'jpeg'],
  ])('the unlisted variant %s.%s is not found', async (width, format) => {
    const path = buildMediaPath(photo.storageKey, width, format);
    expect((await fetchPath(path)).status).toBe(404);
  });

  test("the job's other photo is not served", async () => {
    const otherPhoto = await addStoredPhoto(account, job);
    expect(await fetchStatus(otherPhoto.storageKey)).toBe(404);
  });

  test('a cover that is not on the page is not served', async () => {
    expect(await fetchStatus(await storeTestImage(account, 'cover'))).toBe(404);
  });

  test("a verified qualification's document is not served", async () => {
    const documentKey = await storeTestImage(account, 'qualification');
    await account.createRecord('qualifications', {
      documentKey,
      status: 'verified',
    });
    expect(await fetchStatus(documentKey)).toBe(404);
  });

  test.each([
    [
      'the post is unpublished',
      () => account.runCommand('unpublishBroadcast', { broadcastId }),
    ],
    ['the page is unpublished', () => account.runCommand('unpublishPage')],
    [
      'the account is deactivated',
      () =>
        account.updateAccount({
          status: 'inactive',
        }),
    ],
    ['the photo is deleted', deletePhoto],
  ])('a cached photo stops being valid when %s', async (name, withdraw) => {
    const key = photo.storageKey;
    const { headers } = await fetchPath(buildMediaPath(key, 480, 'webp'));
    const validator = { 'If-None-Match': headers.get('ETag') };
    expect(headers.get('Cache-Control')).toContain('no-cache');
    expect(await fetchStatus(key, validator)).toBe(304);
    await withdraw();
    expect(await fetchStatus(key, validator)).toBe(404);
  });

  test('deleting its only photo unpublishes it', async () => {
    await deletePhoto();
    expect(await account.getRecord('broadcasts', broadcastId)).toMatchObject({
      published: false,
      photoIds: [],
    });
  });

  test('deleting its photo removes every stored size', async () => {
    await fetchStatus(photo.storageKey);
    await deletePhoto();
    expect(await countStoredFiles(account, photo.storageKey)).toBe(0);
  });
});

test('a post keeps its other photo when one is deleted', async () => {
  const otherPhoto = await addStoredPhoto(account, job);
  const broadcastId = await publishPhotos(account, [photo, otherPhoto]);
  await deletePhoto();
  expect(await account.getRecord('publishedPosts', broadcastId)).toMatchObject({
    photos: [{ key: otherPhoto.storageKey }],
    photoKeys: [otherPhoto.storageKey],
  });
});

test('the sweep removes an unused image at its second check', async () => {
  const key = await storeTestImage(account, 'cover');
  await runUsageCheck();
  expect(await countStoredFiles(account, key)).toBe(1);
  await runUsageCheck();
  expect(await countStoredFiles(account, key)).toBe(0);
});

test('the sweep keeps the images that records use', async () => {
  const logoKey = await storeTestImage(account, 'logo');
  const coverKey = await storeTestImage(account, 'cover');
  const documentKey = await storeTestImage(account, 'qualification');
  await updatePage({ logoKey, coverKey });
  await account.createRecord('qualifications', { documentKey });
  await runUsageCheck();
  await runUsageCheck();
  for (const key of [photo.storageKey, logoKey, coverKey, documentKey]) {
    expect(await countStoredFiles(account, key)).toBe(1);
  }
});
