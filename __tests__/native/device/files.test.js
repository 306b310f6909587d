import { readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { filePicker } from '../../../src/services/device/filePicker.js';
import { sharing } from '../../../src/services/device/sharing.js';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  readFile: jest.fn(async () => 'AQID'),
  stat: async () => ({ size: 3 }),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(async () => [{ uri: 'content://files/1', name: 'book.csv' }]),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

describe('filePicker', () => {
  test('reads the local copy instead of the short-lived URI', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///app%20cache/copy' },
    ]);

    const file = await filePicker.pickFile();

    expect([...(await file.readBytes())]).toEqual([1, 2, 3]);
    expect(readFile).toHaveBeenCalledWith('file:///app cache/copy', 'base64');
  });

  test('returns null when cancelled', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await filePicker.pickFile()).toBeNull();
  });

  test('rejects a file that cannot be copied', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'Not downloaded' },
    ]);

    await expect(filePicker.pickFile()).rejects.toThrow("couldn't be opened");
  });
});

describe('sharing', () => {
  test('shares a file from the cache directory', async () => {
    await sharing.shareFile({
      fileName: 'my book.csv',
      mimeType: 'text/csv',
      content: 'Name',
      encoding: 'utf8',
    });

    expect(writeFile).toHaveBeenCalledWith(
      '/cache/my book.csv',
      'Name',
      'utf8',
    );
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'file:///cache/my%20book.csv' }),
    );
  });

  test('does not treat a cancelled share as a failure', async () => {
    await sharing.shareLink({ title: 'Sample', url: 'https://example.com' });

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ failOnCancel: false }),
    );
  });
});
