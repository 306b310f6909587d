import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import sharp from 'sharp';
import { createAccountDriver } from '../../dev/AccountDriver.js';
import { PROJECT_ID, getUrl } from '../../dev/addresses.js';
import { createEmulatorServices } from '../../dev/emulatorServices.js';
import { createServerMediaStore } from '../../functions/client/serverMediaStore.js';
import { buildMediaKey } from '../../functions/domain/media.js';
import { getIdToken, signInUser } from '../../src/services/firebase/auth.js';
import { stackContext } from '../support/stackContext.js';
import {
  countStoredFiles,
  createCanvas,
  createJpeg,
  storeTestImage,
} from '../support/testImages.js';

let account;
let firebase;
let mediaStore;
let key;

const putBytes = bytes =>
  mediaStore.put({ base64: bytes.toString('base64') }, key);

const putJpeg = async background => putBytes(await createJpeg(background));

const getMetadata = async options => {
  const uri = await mediaStore.get(key, options);
  return sharp(Buffer.from(uri.split(',')[1], 'base64')).metadata();
};

const OPERATIONS = [
  ['put', () => putJpeg()],
  ['get', () => mediaStore.get(key)],
  ['remove', () => mediaStore.remove(key)],
];

beforeEach(async () => {
  account = await createAccountDriver(stackContext);
  ({ firebase, mediaStore } = createEmulatorServices({
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  }));
  await signInUser(firebase, account.email, account.password);
  key = buildMediaKey(account.accountId, 'qualification', randomUUID());
});

afterEach(() => Promise.all(getApps().map(deleteApp)));

afterAll(() => stackContext.firestore.terminate());

test.each([
  ['on its own port', getUrl('site')],
  [
    'under Cloud Functions',
    `${getUrl('functions')}/${PROJECT_ID}/us-central1/site`,
  ],
])('the owner gets an upload back from the site %s', async (name, siteUrl) => {
  mediaStore = createServerMediaStore({
    siteUrl,
    getIdToken: () => getIdToken(firebase),
  });
  expect(await putJpeg()).toBe(`${siteUrl}/api/media/${key}`);
  expect(await getMetadata()).toMatchObject({ format: 'jpeg', width: 800 });
});

test('a preview is smaller than the original', async () => {
  await putJpeg();
  expect(await getMetadata({ isPreview: true })).toMatchObject({ width: 640 });
});

test('a repeated upload stores one file', async () => {
  await Promise.all([putJpeg(), putJpeg()]);
  expect(await countStoredFiles(account, key)).toBe(1);
});

test('a key refuses a different image', async () => {
  await putJpeg('red');
  await expect(putJpeg('blue')).rejects.toMatchObject({
    code: 'already-exists',
  });
});

test('removing an image deletes its variants too', async () => {
  await putJpeg();
  await mediaStore.get(key, { isPreview: true });
  await mediaStore.remove(key);
  expect(await countStoredFiles(account, key)).toBe(0);
});

test('an upload that arrives after the removal stores nothing', async () => {
  await mediaStore.remove(key);
  await putJpeg();
  expect(await countStoredFiles(account, key)).toBe(0);
});

test('an image that a record uses cannot be removed', async () => {
  await putJpeg();
  await account.createRecord('qualifications', { documentKey: key });
  await expect(mediaStore.remove(key)).rejects.toThrow('still in use');
});

test.each([
  ['an empty body', async () => Buffer.alloc(0), 'invalid-argument'],
  ['text', async () => Buffer.from('not an image'), 'invalid-argument'],
  [
    'an SVG',
    async () => Buffer.from('<svg width="9" height="9"></svg>'),
    'invalid-argument',
  ],
  [
    'a truncated JPEG',
    async () => (await createJpeg()).subarray(0, 1000),
    'invalid-argument',
  ],
  ['1,000,001 bytes', async () => Buffer.alloc(1000001), 'out-of-range'],
  [
    'a small file of 25 megapixels',
    () => createCanvas(5000, 5000).jpeg().toBuffer(),
    'out-of-range',
  ],
])('%s is refused', async (name, createBytes, code) => {
  await expect(putBytes(await createBytes())).rejects.toMatchObject({ code });
  expect(await countStoredFiles(account, key)).toBe(0);
});

describe.each(OPERATIONS)('%s', (name, runOperation) => {
  test("refuses another account's key", async () => {
    const otherAccount = await createAccountDriver(stackContext);
    key = await storeTestImage(otherAccount, 'photo');
    await expect(runOperation()).rejects.toThrow("This photo isn't yours");
  });

  test('refuses an inactive account', async () => {
    await account.updateAccount({
      status: 'inactive',
    });
    await expect(runOperation()).rejects.toThrow('This account is not active');
  });

  test('refuses an invalid token', async () => {
    mediaStore = createServerMediaStore({
      siteUrl: getUrl('site'),
      getIdToken: async () => 'invalid',
    });
    await expect(runOperation()).rejects.toThrow('Sign in again');
  });
});
