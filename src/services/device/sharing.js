import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

const openShareSheet = async options => {
  await Share.open({ ...options, failOnCancel: false });
};

export const sharing = {
  shareLink: ({ title, url }) => openShareSheet({ title, subject: title, url }),

  /** `encoding` is the encoding of `content`: 'utf8' or 'base64'. */
  async shareFile({ fileName, mimeType, content, encoding }) {
    // react-native-share's Android FileProvider exposes the cache directory.
    await writeFile(`${CachesDirectoryPath}/${fileName}`, content, encoding);
    await openShareSheet({
      url: `file://${CachesDirectoryPath}/${encodeURIComponent(fileName)}`,
      type: mimeType,
    });
  },
};
