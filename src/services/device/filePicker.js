import { readFile, stat } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { UserError } from '../../../functions/domain/errors';

// A picked URI is short-lived, and its provider may not report a size.
const copyToCache = async uri => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return decodeURI(copy.localUri);
};

export const filePicker = {
  /** Returns `{name, size, readBytes}`, or null if the user cancels. */
  async pickFile() {
    try {
      // No type filter: providers disagree on the MIME types of CSV and vCard.
      const [{ uri, name }] = await pick();
      const path = await copyToCache(uri);
      const { size } = await stat(path);
      return {
        name: name ?? 'Untitled',
        size,
        readBytes: async () => fromBase64(await readFile(path, 'base64')),
      };
    } catch (cause) {
      if (cause.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw new UserError(
        "That file couldn't be opened. Save it to your phone and try again.",
        'failed-precondition',
        { cause },
      );
    }
  },
};
