import { chooseFiles } from './chooseFiles.js';
import { loadImage } from './loadImage.js';

const readPhoto = async file => {
  const uri = URL.createObjectURL(file);
  const { width, height } = await loadImage(uri);
  return { uri, width, height };
};

const pickPhotos = async ({ limit }) => {
  const files = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
  return Promise.all(files.slice(0, limit).map(readPhoto));
};

export const photoPicker = {
  takePhoto: () => pickPhotos({ limit: 1 }),
  pickPhotos,
};
