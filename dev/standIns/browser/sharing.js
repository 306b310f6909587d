import { links } from './links.js';

export const sharing = {
  /** Desktop Chromium has no share sheet, so the link opens in a new tab. */
  shareLink: ({ url }) => links.openUrl(url),

  async shareFile({ fileName, mimeType, content, encoding }) {
    const anchor = document.createElement('a');
    anchor.download = fileName;
    anchor.href =
      encoding === 'base64'
        ? `data:${mimeType};base64,${content}`
        : URL.createObjectURL(new Blob([content], { type: mimeType }));
    anchor.click();
  },
};
