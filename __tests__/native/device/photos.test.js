import { unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createPhotoFiles } from '../../../src/services/device/photoFiles.js';
import { photoPicker } from '../../../src/services/device/photoPicker.js';
import { photoShrinker } from '../../../src/services/device/photoShrinker.js';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: async () => false,
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PHOTO = { uri: 'file:///tmp/photo.jpg', width: 3000, height: 4000 };

describe('photoPicker', () => {
  test('returns no photos when cancelled', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });

    expect(await photoPicker.takePhoto()).toEqual([]);
  });

  test.each([
    ['camera_unavailable', "The camera isn't available"],
    ['permission', 'in Settings'],
    ['others', "couldn't be added"],
  ])('rejects on the error code %s', async (errorCode, message) => {
    launchCamera.mockResolvedValue({ errorCode });

    await expect(photoPicker.takePhoto()).rejects.toThrow(message);
  });

  test('enforces a limit that the picker ignores', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [PHOTO, PHOTO] });

    expect(await photoPicker.pickPhotos({ limit: 1 })).toEqual([PHOTO]);
  });
});

describe('photoShrinker', () => {
  const createContext = ({ width, height }) => ({
    resize: createContext,
    release() {},
    renderAsync: async () => ({
      width,
      height,
      release() {},
      saveAsync: async () => ({
        uri: 'file:///app%20cache/output.jpg',
        base64: 'AAAA',
      }),
    }),
  });

  beforeEach(() => {
    ImageManipulator.manipulate.mockReturnValue(createContext(PHOTO));
  });

  test("scales the decoded size, not the picker's unrotated size", async () => {
    const photo = await photoShrinker.shrinkPhoto({
      ...PHOTO,
      width: 4000,
      height: 3000,
    });

    expect(photo).toEqual({ base64: 'AAAA', width: 1200, height: 1600 });
  });

  test('removes its temporary file', async () => {
    await photoShrinker.shrinkPhoto(PHOTO);

    expect(unlink).toHaveBeenCalledWith('file:///app cache/output.jpg');
  });

  test('rejects a photo that cannot be decoded', async () => {
    ImageManipulator.manipulate.mockReturnValue({
      release() {},
      renderAsync: () => Promise.reject(new Error('Decoding failed')),
    });

    await expect(photoShrinker.shrinkPhoto(PHOTO)).rejects.toThrow(
      "couldn't be read",
    );
  });
});

describe('photoFiles', () => {
  const photoFiles = createPhotoFiles('photos');

  test('saves a media key as one file in the document directory', async () => {
    await photoFiles.saveFile('account/photo/1', 'AAAA');

    expect(writeFile).toHaveBeenCalledWith(
      '/documents/photos/account_photo_1.jpg',
      'AAAA',
      'base64',
    );
  });

  test('reports a full disk', async () => {
    writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(photoFiles.saveFile('1', 'AAAA')).rejects.toThrow(
      'Free up space',
    );
  });

  test('does not unlink a missing file', async () => {
    await photoFiles.removeFile('1');

    expect(unlink).not.toHaveBeenCalled();
  });
});
