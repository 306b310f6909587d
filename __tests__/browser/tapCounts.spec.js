import { DAY_MS } from '../../functions/domain/dates.js';
import {
  expect,
  expectRecords,
  getButton,
  getField,
  getRow,
  openTab,
  recordOpenedUrls,
  signIn,
  test,
} from '../support/browser.js';
import { INES, signInAndFill } from '../support/contacts.js';

/** Returns the number of taps that the page received during `performTask`. */
const countTaps = async (page, performTask) => {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  await performTask();
  return page.evaluate(() => window.tapCount);
};

/** Unlike `fill`, this needs the field to have focus already, as on a phone. */
const typeText = async (page, fieldName, text) => {
  await expect(getField(page, fieldName)).toBeFocused();
  await page.keyboard.type(text);
};

test('capturing a lead takes four taps from Home', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Add lead').click();
    await typeText(page, 'Name', INES.name);
    await getField(page, 'Phone').click();
    await typeText(page, 'Phone', INES.phone);
    await getField(page, 'What they need').click();
    await typeText(page, 'What they need', 'Leak');
    await getButton(page, 'Save').click();
  });
  expect(tapCount).toBe(4);
  await expectRecords(account, 'contacts').toMatchObject([
    { ...INES, need: 'Leak', kind: 'lead', stage: 'new' },
  ]);
});

test('case C3: finding and calling takes three taps, and the link has no spaces', async ({
  page,
  account,
}) => {
  await account.createRecords('contacts', [
    ...Array.from({ length: 60 }, (_, index) => ({
      name: `Avery ${index}`,
      phone: '555-0100',
    })),
    { name: 'Zoë Peña', phone: '(303)\u00a0555\u00a00142' },
  ]);
  const urls = await recordOpenedUrls(page);
  await signInAndFill(page, account);
  const tapCount = await countTaps(page, async () => {
    await openTab(page, 'Leads and Customers');
    await getField(page, 'Search').click();
    await typeText(page, 'Search', 'pena 0142');
    await getButton(page, 'Call Zoë Peña').click();
  });
  expect(tapCount).toBe(3);
  await expect.poll(() => urls).toEqual(['tel:+13035550142']);
});

test("a note on today's job takes three taps", async ({ page, account }) => {
  const { id: contactId } = await account.createRecord('contacts', INES);
  await account.createRecord('jobs', {
    contactId,
    title: 'Repipe',
    start: Date.now() - DAY_MS,
    end: Date.now() + DAY_MS,
  });
  await signInAndFill(page, account);
  const tapCount = await countTaps(page, async () => {
    await getRow(page, 'Repipe').click();
    await getButton(page, 'Add note').click();
    await typeText(page, 'Note', 'Needs a valve');
    await getButton(page, 'Save').click();
  });
  expect(tapCount).toBe(3);
  await expectRecords(account, 'notes').toMatchObject([
    { contactId, body: 'Needs a valve' },
  ]);
});
