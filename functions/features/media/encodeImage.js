import sharp from 'sharp';
import { UserError } from '../../domain/errors.js';
import { MAX_IMAGE_BYTES, MAX_IMAGE_SIDE_PX } from '../../domain/media.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
// A small file can declare a huge canvas, which would exhaust memory when decoded.
const MAX_PIXEL_COUNT = 16000000;
// Tried in order, because re-encoding can enlarge a file.
const ORIGINAL_QUALITIES = [82, 60, 40];

// An AVIF effort above 3 takes several times as long for a few percent fewer bytes.
const ENCODER_OPTIONS = {
  avif: { quality: 45, effort: 3, chromaSubsampling: '4:2:0' },
  webp: { quality: 65 },
  jpeg: { quality: 72, progressive: true },
};

export const createOversizedImageError = () =>
  new UserError('That photo is too large. Try another one.', 'out-of-range');

const createUnreadableImageError = cause =>
  new UserError('Use a JPEG, PNG or WebP photo', 'invalid-argument', { cause });

const rejectAsUnreadable = cause =>
  Promise.reject(createUnreadableImageError(cause));

const assertAcceptedImage = async buffer => {
  if (buffer.length === 0) {
    throw createUnreadableImageError();
  }
  if (buffer.length > MAX_IMAGE_BYTES) {
    throw createOversizedImageError();
  }
  // Reading the header decodes no pixels.
  const { format, width, height } = await sharp(buffer, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(rejectAsUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw createUnreadableImageError();
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw createOversizedImageError();
  }
};

/**
 * Checks an uploaded `buffer` and returns `{bytes, width, height}`: an upright JPEG
 * within the size limits. sharp writes no metadata unless asked, so GPS tags are dropped.
 */
export const encodeOriginal = async buffer => {
  await assertAcceptedImage(buffer);
  for (const quality of ORIGINAL_QUALITIES) {
    const { data, info } = await sharp(buffer)
      .autoOrient()
      .resize(MAX_IMAGE_SIDE_PX, MAX_IMAGE_SIDE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg({ quality })
      .toBuffer({ resolveWithObject: true })
      .catch(rejectAsUnreadable);
    if (data.length <= MAX_IMAGE_BYTES) {
      return { bytes: data, width: info.width, height: info.height };
    }
  }
  throw createOversizedImageError();
};

/** With an `aspectRatio` the result has exactly `width`; without one it is never enlarged. */
export const encodeVariant = (original, { width, format, aspectRatio, fit }) =>
  sharp(original)
    .resize({
      width,
      height: aspectRatio ? Math.round(width / aspectRatio) : undefined,
      fit,
      background: 'white',
      withoutEnlargement: !aspectRatio,
    })
    .toFormat(format, ENCODER_OPTIONS[format])
    .toBuffer();
