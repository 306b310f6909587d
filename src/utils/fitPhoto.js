import { UserError } from '../../functions/domain/errors';
import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_SIDE_PX,
} from '../../functions/domain/media';

// Tried in order. Quality drops before resolution does.
const ENCODING_ATTEMPTS = [
  { longSidePx: MAX_IMAGE_SIDE_PX, quality: 0.8 },
  { longSidePx: MAX_IMAGE_SIDE_PX, quality: 0.6 },
  { longSidePx: 1200, quality: 0.6 },
  { longSidePx: 800, quality: 0.6 },
];

const scaleDown = ({ width, height }, longSidePx) => {
  const scale = Math.min(1, longSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};

const getByteCount = base64 => {
  const paddingIndex = base64.indexOf('=');
  const digitCount = paddingIndex === -1 ? base64.length : paddingIndex;
  return Math.floor((digitCount * 3) / 4);
};

export const createUnreadablePhotoError = cause =>
  new UserError(
    "That photo couldn't be read. Try another one.",
    'invalid-argument',
    { cause },
  );

/**
 * Encodes a photo within the pixel and byte limits and returns
 * `{base64, width, height}`. `uprightSize` is the size after EXIF orientation.
 * `encodeJpeg({width, height, quality})` resolves to base64; `quality` is 0 to 1.
 */
export const fitPhoto = async (uprightSize, encodeJpeg) => {
  for (const { longSidePx, quality } of ENCODING_ATTEMPTS) {
    const size = scaleDown(uprightSize, longSidePx);
    const base64 = await encodeJpeg({ ...size, quality });
    if (getByteCount(base64) <= MAX_IMAGE_BYTES) {
      return { base64, ...size };
    }
  }
  throw new UserError(
    'That photo is too large. Try another one.',
    'invalid-argument',
  );
};
