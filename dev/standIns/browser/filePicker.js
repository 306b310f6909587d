import { chooseFiles } from './chooseFiles.js';

export const filePicker = {
  async pickFile() {
    const [file] = await chooseFiles();
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      size: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
