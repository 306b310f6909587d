import sharp from 'sharp';

/** Returns a sharp pipeline of one color. */
export const createCanvas = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

export const createJpeg = background =>
  createCanvas(800, 600, background).jpeg().toBuffer();

/** Returns a 4032 × 3024 JPEG with orientation 6 and GPS tags. Upright, it is red above blue. */
export const createCameraJpeg = () =>
  createCanvas(2016, 3024, 'red')
    .extend({ right: 2016, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '39/1 44/1 21/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '104/1 59/1 25/1',
      },
    })
    .jpeg()
    .toBuffer();

/** Returns what case O4 checks about a copy of `createCameraJpeg`. */
export const inspectCameraPhoto = async bytes => {
  const { width, height, exif, xmp } = await sharp(bytes).metadata();
  const readRed = async left =>
    (
      await sharp(bytes)
        .extract({ left, top: 0, width: 1, height: 1 })
        .raw()
        .toBuffer()
    )[0];
  return {
    width,
    height,
    hasMetadata: Boolean(exif ?? xmp),
    isUpright: (await readRed(0)) > 200 && (await readRed(width - 1)) > 200,
  };
};

/** Stores `bytes`, or a plain JPEG, under a new key and returns the key. */
export const storeTestImage = async (account, purpose, bytes = null) => {
  const { key } = await account.storeImage(
    purpose,
    bytes ?? (await createJpeg()),
  );
  return key;
};

export const countStoredFiles = async ({ firestore }, key) =>
  (await firestore.collection('mediaBytes').where('key', '==', key).get()).size;
