import { createPhotoFiles } from '../../src/services/device/photoFiles.js';

/** A MediaStore on the device's file system. The server never receives its files. */
export const createDeviceMediaStore = () => {
  const files = createPhotoFiles('media');

  return {
    async put({ base64 }, key) {
      await files.saveFile(key, base64);
      return files.getFileUri(key);
    },
    get: files.getFileUri,
    remove: files.removeFile,
  };
};
