import { fitPhoto } from '../../../src/utils/fitPhoto.js';
import { loadImage } from './loadImage.js';

const encodeJpeg = (image, { width, height, quality }) => {
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width, height });
  const context = canvas.getContext('2d');
  // JPEG has no alpha channel; transparent pixels would otherwise be black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return canvas.toDataURL('image/jpeg', quality).split(',')[1];
};

export const photoShrinker = {
  async shrinkPhoto({ uri }) {
    const image = await loadImage(uri);
    return fitPhoto(image, options => encodeJpeg(image, options));
  },
};
