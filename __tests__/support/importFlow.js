import { getButton, openFromMore, signIn } from './browser.js';

export const openImportExport = async (page, account) => {
  await signIn(page, account);
  await openFromMore(page, 'Import and export');
};

export const openFileChooser = async page => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a file').click(),
  ]);
  return fileChooser;
};

export const chooseFile = async (page, content, name = 'customers.csv') => {
  const fileChooser = await openFileChooser(page);
  await fileChooser.setFiles({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  });
};
