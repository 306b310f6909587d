import { getButton, getField, getRow, openTab, signIn } from './browser.js';

export const INES = { name: 'Ines Vale', phone: '(303) 555-0142' };

export const openContact = async (page, name = INES.name) => {
  await openTab(page, 'Leads and Customers');
  await getRow(page, name).click();
  await getButton(page, 'Add note').waitFor();
};

/** Signs in to an account that has contacts, and waits until the whole account is on the device. */
export const signInAndFill = async (page, account) => {
  await signIn(page, account);
  await page.getByRole('button', { name: /^Customers: \d/ }).waitFor();
};

export const addNote = async (page, body) => {
  await getButton(page, 'Add note').click();
  await getField(page, 'Note').fill(body);
  await getButton(page, 'Save').click();
};
