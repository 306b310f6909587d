import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('pending-photos');

const readFile = async id => {
  const base64 = await storage.getItem(id);
  if (base64 === null) {
    throw new Error(`No photo file has id "${id}".`);
  }
  return base64;
};

export const photoFiles = {
  saveFile: (id, base64) => storage.setItem(id, base64),
  readFile,
  getFileUri: async id => `data:image/jpeg;base64,${await readFile(id)}`,
  removeFile: id => storage.removeItem(id),
};
