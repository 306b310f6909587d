export const MAX_IMAGE_BYTES = 1000000;
export const MAX_IMAGE_SIDE_PX = 1600;

/** The site path under which an owner reads and writes images by key. */
export const MEDIA_API_PATH = '/api/media';

/** The formats of a srcset, in order of preference. */
export const MEDIA_FORMATS = ['avif', 'webp'];

/**
 * The public variants by purpose: each of `widths` in each of `MEDIA_FORMATS`, and one
 * JPEG of `jpegWidth`. A null `aspectRatio` keeps the image's own. A qualification
 * document has no public variant.
 */
export const MEDIA_VARIANTS = {
  photo: {
    widths: [200, 320, 480, 720, 960, 1280],
    jpegWidth: 1200,
    aspectRatio: null,
    fit: 'inside',
  },
  cover: {
    widths: [480, 750, 960, 1280, 1600],
    jpegWidth: 1200,
    aspectRatio: 16 / 9,
    fit: 'cover',
  },
  logo: {
    widths: [48, 96, 192],
    jpegWidth: 512,
    aspectRatio: 1,
    fit: 'contain',
  },
};

const KEY_PATTERN =
  /^([\w-]{1,128})\/(photo|logo|cover|qualification)\/[\w-]{1,64}$/;

/** `purpose` is photo, logo, cover or qualification. */
export const buildMediaKey = (accountId, purpose, id) =>
  `${accountId}/${purpose}/${id}`;

/** Returns `{accountId, purpose}`, or null when `key` is not a media key. */
export const parseMediaKey = key => {
  const match = KEY_PATTERN.exec(key);
  return match && { accountId: match[1], purpose: match[2] };
};

export const isPublicVariant = (purpose, width, format) => {
  const variants = MEDIA_VARIANTS[purpose];
  if (!variants) {
    return false;
  }
  return format === 'jpeg'
    ? width === variants.jpegWidth
    : MEDIA_FORMATS.includes(format) && variants.widths.includes(width);
};

/** Returns the site path of a variant in `MEDIA_VARIANTS`. */
export const buildMediaPath = (key, width, format) =>
  `/media/${key}/${width}.${format}`;

/** Returns the site path of the JPEG variant, for Open Graph, JSON-LD and sitemaps. */
export const buildJpegPath = key =>
  buildMediaPath(
    key,
    MEDIA_VARIANTS[parseMediaKey(key).purpose].jpegWidth,
    'jpeg',
  );
