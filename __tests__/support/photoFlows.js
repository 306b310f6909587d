import { getButton, getRow } from './browser.js';
import { openContact } from './contacts.js';
import { createJpeg } from './testImages.js';

/** Opens the job of `createFinishedJob` from its customer. */
export const openFinishedJob = async page => {
  await openContact(page, 'Avery Sample');
  await getRow(page, 'Replace faucet').click();
  await page.getByRole('heading', { name: 'Photos' }).waitFor();
};

/** Presses `buttonName` and picks `buffers`, or one plain JPEG. Returns the file chooser. */
export const pickPhotos = async (page, buttonName, buffers = null) => {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const chooser = await chooserPromise;
  await chooser.setFiles(
    (buffers ?? [await createJpeg()]).map((buffer, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
  return chooser;
};

/** Locates the loaded picture of the MediaImage called `name`. */
export const getLoadedImage = (page, name) =>
  page.getByRole('img', { name, exact: true }).locator('img');
