import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { UserError } from '../../functions/domain/errors.js';
import { fitPhoto } from '../../src/utils/fitPhoto.js';

const CAMERA_SIZE = { width: 4032, height: 3024 };

const createBase64 = byteCount => Buffer.alloc(byteCount).toString('base64');

test.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [640, 480, 640, 480],
  [20000, 2, 1600, 1],
])(
  'fits %i x %i to %i x %i',
  async (width, height, expectedWidth, expectedHeight) => {
    const photo = await fitPhoto({ width, height }, async () =>
      createBase64(1),
    );

    expect(photo).toMatchObject({
      width: expectedWidth,
      height: expectedHeight,
    });
  },
);

test.each([
  [1000000, 1],
  [1000001, 2],
])(
  'a first result of %i bytes takes %i encodings',
  async (byteCount, expectedCount) => {
    const encodeJpeg = jest
      .fn()
      .mockResolvedValueOnce(createBase64(byteCount))
      .mockResolvedValue(createBase64(1));

    await fitPhoto(CAMERA_SIZE, encodeJpeg);

    expect(encodeJpeg).toHaveBeenCalledTimes(expectedCount);
  },
);

test('lowers quality before resolution', async () => {
  const photo = await fitPhoto(CAMERA_SIZE, async ({ width, quality }) =>
    createBase64(width * quality * 1000),
  );

  expect(photo.width).toBe(1600);
});

test('fits random noise, the worst case for JPEG, in 1,000,000 bytes', async () => {
  const encodeNoise = async ({ width, height, quality }) => {
    const jpeg = await sharp(randomBytes(width * height * 3), {
      raw: { width, height, channels: 3 },
    })
      .jpeg({ quality: quality * 100 })
      .toBuffer();
    return jpeg.toString('base64');
  };

  const { base64 } = await fitPhoto({ width: 1600, height: 1600 }, encodeNoise);

  expect(Buffer.byteLength(base64, 'base64')).toBeLessThanOrEqual(1000000);
});

test('rejects with a UserError when no encoding fits', async () => {
  await expect(
    fitPhoto(CAMERA_SIZE, async () => createBase64(1000001)),
  ).rejects.toThrow(UserError);
});
