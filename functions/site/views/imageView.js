import {
  MEDIA_FORMATS,
  MEDIA_VARIANTS,
  buildJpegPath,
  buildMediaPath,
  parseMediaKey,
} from '../../domain/media.js';

/** Returns the `{url, sources}` that partials/picture.eta takes, or null when `key` is no media key. */
export const buildImageView = (siteUrl, key) => {
  const variants = MEDIA_VARIANTS[parseMediaKey(key)?.purpose];
  if (!variants) {
    return null;
  }
  const buildSrcset = format =>
    variants.widths
      .map(width => `${siteUrl}${buildMediaPath(key, width, format)} ${width}w`)
      .join(', ');
  return {
    url: `${siteUrl}${buildJpegPath(key)}`,
    sources: MEDIA_FORMATS.map(format => ({
      type: `image/${format}`,
      srcset: buildSrcset(format),
    })),
  };
};
