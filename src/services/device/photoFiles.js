import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { UserError } from '../../../functions/domain/errors';

/**
 * Stores JPEG files by id in `directoryName`. Callers persist the id and never
 * the URI, because iOS moves the app container on update.
 */
export const createPhotoFiles = directoryName => {
  const directory = `${DocumentDirectoryPath}/${directoryName}`;
  // An id may be a media key, which contains slashes.
  const getPath = id => `${directory}/${id.replaceAll('/', '_')}.jpg`;

  return {
    async saveFile(id, base64) {
      try {
        await mkdir(directory);
        await writeFile(getPath(id), base64, 'base64');
      } catch (cause) {
        throw new UserError(
          "The photo couldn't be saved. Free up space on your phone and try again.",
          'resource-exhausted',
          { cause },
        );
      }
    },

    readFile: id => readFile(getPath(id), 'base64'),

    getFileUri: async id => `file://${getPath(id)}`,

    /** Does nothing if `id` has no file. */
    async removeFile(id) {
      if (await exists(getPath(id))) {
        await unlink(getPath(id));
      }
    },
  };
};
