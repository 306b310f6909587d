import { OFFLINE_MESSAGE } from '../../functions/domain/errors.js';
import { UploadQueue } from '../../src/services/media/UploadQueue.js';
import { StorageFullError } from '../../src/utils/jsonStorage.js';
import { createMemoryStorageFactory } from '../support/memoryStorage.js';

const KEY = 'owner/photo/first';
const SECOND_KEY = 'owner/photo/second';

let files;
let uploads;
let put;
let createStorage;
let isStorageFull;
let queue;

const photoFiles = {
  saveFile: async (key, base64) => files.set(key, base64),
  readFile: async key => files.get(key),
  getFileUri: async key => `file://${key}`,
  removeFile: async key => files.delete(key),
};

const acceptUpload = async ({ base64 }, key) => uploads.set(key, base64);

const refuseUploads = () => put.mockRejectedValue(new Error('Unreachable'));

/** Makes the next upload hang, and returns the function that fails it. */
const suspendNextUpload = () => {
  let rejectUpload;
  put.mockImplementationOnce(
    () =>
      new Promise((resolve, reject) => {
        rejectUpload = reject;
      }),
  );
  return () => {
    rejectUpload(new Error('Connection lost'));
    return jest.runAllTimersAsync();
  };
};

const setOnline = async isOnline => {
  await queue.setOnline(isOnline);
  await jest.runAllTimersAsync();
};

const startApp = ({ accountId = 'owner', ...options } = {}) => {
  queue = new UploadQueue({
    storage: createStorage(accountId),
    photoFiles,
    mediaStore: { put, get: jest.fn(), remove: jest.fn() },
    ...options,
  });
  return setOnline(true);
};

const addPhoto = async (key = KEY) => {
  await queue.addPhoto(key, `bytes of ${key}`);
  await jest.runAllTimersAsync();
};

beforeEach(async () => {
  jest.useFakeTimers();
  files = new Map();
  uploads = new Map();
  put = jest.fn(acceptUpload);
  isStorageFull = false;
  createStorage = createMemoryStorageFactory(() => {
    if (isStorageFull) {
      throw new Error('SQLITE_FULL');
    }
  });
  await startApp();
});

afterEach(() => jest.useRealTimers());

test('a photo added offline waits without an attempt', async () => {
  await setOnline(false);
  await addPhoto();
  expect(queue.getStatus(KEY)).toBe('waiting');
  expect(put).not.toHaveBeenCalled();
});

test('photos added offline upload in order after a restart', async () => {
  await setOnline(false);
  await addPhoto(SECOND_KEY);
  await addPhoto(KEY);
  await startApp();
  expect([...uploads.keys()]).toEqual([SECOND_KEY, KEY]);
});

test('an upload fails after three retries', async () => {
  refuseUploads();
  await addPhoto();
  expect(put).toHaveBeenCalledTimes(4);
  expect(queue.getStatus(KEY)).toBe('failed');
});

test.each([
  ['a manual retry', () => queue.retryFailed().then(jest.runAllTimersAsync)],
  ['a reconnect', () => setOnline(false).then(() => setOnline(true))],
  ['a restart', () => startApp()],
])('a failed upload is retried after %s', async (name, retry) => {
  refuseUploads();
  await addPhoto();
  put.mockImplementation(acceptUpload);
  await retry();
  expect(uploads.get(KEY)).toBe(`bytes of ${KEY}`);
});

test('a failed upload does not block the next', async () => {
  put.mockImplementation((file, key) =>
    key === KEY
      ? Promise.reject(new Error('Refused'))
      : acceptUpload(file, key),
  );
  await addPhoto(KEY);
  await addPhoto(SECOND_KEY);
  expect([...uploads.keys()]).toEqual([SECOND_KEY]);
});

test('losing the connection mid-upload leaves the photo waiting', async () => {
  const failUpload = suspendNextUpload();
  await addPhoto();
  await setOnline(false);
  await failUpload();
  expect(queue.getStatus(KEY)).toBe('waiting');
  expect(put).toHaveBeenCalledTimes(1);
});

test('an app killed mid-upload uploads on its next start', async () => {
  suspendNextUpload();
  await addPhoto();
  await startApp();
  expect(uploads.get(KEY)).toBe(`bytes of ${KEY}`);
});

test('a finished upload is not repeated after a restart', async () => {
  await addPhoto();
  await startApp();
  expect(put).toHaveBeenCalledTimes(1);
});

test('a discarded photo is not retried and leaves no file', async () => {
  const failUpload = suspendNextUpload();
  await addPhoto();
  await queue.discardPhoto(KEY);
  await failUpload();
  await startApp();
  expect(put).toHaveBeenCalledTimes(1);
  expect(files.size).toBe(0);
});

test('full storage refuses the photo and leaves no file', async () => {
  isStorageFull = true;
  await expect(addPhoto()).rejects.toThrow(StorageFullError);
  expect(files.size).toBe(0);
});

test('only the newest uploaded files stay on the device', async () => {
  await startApp({ maxCachedCount: 1 });
  await addPhoto(KEY);
  await addPhoto(SECOND_KEY);
  expect([...files.keys()]).toEqual([SECOND_KEY]);
  expect(await queue.findLocalUri(KEY)).toBeNull();
});

test('clearing the cache keeps photos that are not uploaded', async () => {
  await addPhoto(KEY);
  refuseUploads();
  await addPhoto(SECOND_KEY);
  await queue.clearCache();
  expect([...files.keys()]).toEqual([SECOND_KEY]);
});

describe('waitForUploads', () => {
  const settleWait = async () => {
    const resultsPromise = Promise.allSettled([queue.waitForUploads([KEY])]);
    await jest.runAllTimersAsync();
    return (await resultsPromise)[0];
  };

  beforeEach(async () => {
    refuseUploads();
    await addPhoto();
  });

  test('retries a failed photo and resolves once it is uploaded', async () => {
    put.mockImplementation(acceptUpload);
    expect((await settleWait()).status).toBe('fulfilled');
    expect(uploads.has(KEY)).toBe(true);
  });

  test('rejects when the photo fails again', async () => {
    expect((await settleWait()).reason.message).toBe('Upload failed – retry');
  });

  test('rejects with the offline message while offline', async () => {
    await setOnline(false);
    expect((await settleWait()).reason.message).toBe(OFFLINE_MESSAGE);
  });
});
