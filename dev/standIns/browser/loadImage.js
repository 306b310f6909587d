import { createUnreadablePhotoError } from '../../../src/utils/fitPhoto.js';

/** Returns the decoded image at `uri`, with its EXIF orientation applied. */
export const loadImage = async uri => {
  const image = new Image();
  image.src = uri;
  try {
    await image.decode();
  } catch (cause) {
    throw createUnreadablePhotoError(cause);
  }
  return image;
};
