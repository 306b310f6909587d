import { unlink } from '@dr.pogodin/react-native-fs';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createUnreadablePhotoError, fitPhoto } from '../../utils/fitPhoto';

const renderImage = async context => {
  try {
    return await context.renderAsync();
  } catch (cause) {
    throw createUnreadablePhotoError(cause);
  } finally {
    context.release();
  }
};

const encodeJpeg = async (image, { width, height, quality }) => {
  const resizedImage = await renderImage(
    ImageManipulator.manipulate(image).resize({ width, height }),
  );
  try {
    const { uri, base64 } = await resizedImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    // saveAsync always writes a cache file as well.
    await unlink(decodeURI(uri));
    return base64;
  } finally {
    resizedImage.release();
  }
};

export const photoShrinker = {
  /** Returns `{base64, width, height}`: an upright JPEG without metadata. */
  async shrinkPhoto({ uri }) {
    // Decoding applies the EXIF orientation and discards all other metadata.
    const image = await renderImage(ImageManipulator.manipulate(uri));
    try {
      return await fitPhoto(image, options => encodeJpeg(image, options));
    } finally {
      image.release();
    }
  },
};
