import { getButton } from './browser.js';

/** Sets the open date or time picker to `value`, `YYYY-MM-DD` or `HH:mm`. */
export const submitPicker = async (page, value) => {
  await page.locator('input[type=date], input[type=time]').fill(value);
  await getButton(page, 'Done').click();
};

/** Sets the DateTimeField called `label` within `scope`. */
export const pickValue = async (page, label, value, scope = page) => {
  await scope.getByRole('button', { name: `${label}:` }).click();
  await submitPicker(page, value);
};
