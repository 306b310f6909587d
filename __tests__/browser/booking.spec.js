import { getUrl } from '../../dev/addresses.js';
import { requestBooking } from '../../dev/seed/seedSchedule.js';
import {
  addDays,
  formatDate,
  getLocalDate,
  getWeekday,
} from '../../functions/domain/dates.js';
import {
  expect,
  expectNoAxeViolations,
  getButton,
  getField,
  getLink,
  getRow,
  getText,
  openFromMore,
  openTab,
  signIn,
  test,
} from '../support/browser.js';
import { pickValue } from '../support/datePicker.js';
import { buildRange, openMondayBookings } from '../support/schedule.js';
import { fetchMessagesTo } from '../support/stackContext.js';

/** Returns next week's Monday, which is at least two days away. */
const getNextMonday = account => {
  const today = getLocalDate(Date.now(), account.timezone);
  return addDays(today, 8 - getWeekday(today));
};

const buildMondayRange = (account, hour) =>
  buildRange(account, getNextMonday(account), hour);

const openMondaySlots = async (page, account) => {
  await page.goto(`${getUrl('site')}/${account.slug}/book`);
  await getLink(
    page,
    formatDate(getNextMonday(account), 'cccc, LLLL d'),
  ).click();
};

const expectSlots = (page, times) =>
  expect(page.getByRole('link', { name: /^\d+:\d\d [AP]M$/ })).toHaveText(
    times,
  );

const buildEmail = (account, name) =>
  `${name}.${account.slug}@example.com`.toLowerCase();

const requestMondaySlot = (account, name) =>
  requestBooking(account, {
    name,
    email: buildEmail(account, name),
    message: `Leak for ${name}`,
    ...buildMondayRange(account, 14),
  });

const expectMessage = (email, text) =>
  expect
    .poll(() => fetchMessagesTo(email))
    .toMatchObject([{ text: expect.stringContaining(text) }]);

test('acceptance check 6: the slot of a job is not offered', async ({
  page,
  visitorPage,
  account,
}) => {
  await openMondayBookings(account, { closed: true });
  await account.createRecord('jobs', {
    title: 'Water heater',
    ...buildMondayRange(account, 10),
  });
  await signIn(page, account);
  await openTab(page, 'Calendar');
  await getButton(page, 'Availability').click();
  await page.getByRole('switch', { name: 'Monday' }).click();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => account.listRecordsBy('availability', 'closed', false))
    .toMatchObject([{ weekday: 1, startMin: 540, endMin: 1020, slotMin: 60 }]);

  await openMondaySlots(visitorPage, account);
  await expectSlots(visitorPage, [
    '9:00 AM',
    '11:00 AM',
    '12:00 PM',
    '1:00 PM',
    '2:00 PM',
    '3:00 PM',
    '4:00 PM',
  ]);
});

test('Availability refuses a short slot', async ({ page, account }) => {
  await signIn(page, account);
  await openFromMore(page, 'Availability');
  await getField(page, 'Slot length').fill('20');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Enter 30 to 240 minutes')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('Availability saves hours copied to each weekday', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await openFromMore(page, 'Availability');
  await getButton(page, 'Open Mon–Fri').click();
  await pickValue(
    page,
    'Until',
    '00:00',
    page.getByRole('group', { name: 'Monday' }),
  );
  await getButton(page, 'Copy to all open days').click();
  await getField(page, 'Buffer').fill('15');
  await getField(page, 'Slot length').fill('90');
  await expectNoAxeViolations(page);
  await getButton(page, 'Save').click();
  await expect
    .poll(() => account.listRecordsBy('availability', 'closed', false))
    .toMatchObject(
      [1, 2, 3, 4, 5].map(weekday => ({
        weekday,
        endMin: 1440,
        slotMin: 90,
        bufferMin: 15,
      })),
    );
});

test('a visitor books without scripts, and the Pro confirms on Home', async ({
  page,
  visitorPage,
  account,
}) => {
  const email = buildEmail(account, 'Avery');
  await openMondayBookings(account, { slotMin: 240 });
  await signIn(page, account);

  await openMondaySlots(visitorPage, account);
  await getLink(visitorPage, '1:00 PM').click();
  await getField(visitorPage, 'Name').fill('Avery Sample');
  await getField(visitorPage, 'Email').fill(email);
  await getButton(visitorPage, 'Request this time').click();
  await expect(
    visitorPage.getByRole('heading', { name: 'Booking requested' }),
  ).toBeVisible();

  await expect(getRow(page, 'Online booking')).toContainText('Requested');
  await expectNoAxeViolations(page);
  await getButton(page, 'Confirm').click();
  await expectMessage(email, 'has confirmed your booking');
  await openMondaySlots(visitorPage, account);
  await expectSlots(visitorPage, ['9:00 AM']);
});

test('confirming one of two requests for a slot on Calendar answers both', async ({
  page,
  account,
}) => {
  await openMondayBookings(account);
  await requestMondaySlot(account, 'Avery');
  await requestMondaySlot(account, 'Blake');
  await signIn(page, account);
  await openTab(page, 'Calendar');
  await getButton(
    page.getByRole('group', { name: 'Leak for Blake' }),
    'Confirm',
  ).click();
  await expect(getButton(page, 'Confirm')).toHaveCount(0);
  await expectMessage(buildEmail(account, 'Avery'), 'Slot no longer available');
});

test('declining needs a connection, and sends a link to choose again', async ({
  page,
  account,
}) => {
  await openMondayBookings(account);
  await requestMondaySlot(account, 'Avery');
  await signIn(page, account);
  await getButton(page, 'Decline').click();
  const declineButton = getButton(page.getByRole('dialog'), 'Decline');

  await page.context().setOffline(true);
  await declineButton.click();
  await expect(
    getText(page, "You're offline; try again when connected"),
  ).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Offline. Your work')).toHaveCount(0);
  await declineButton.click();
  await expectMessage(buildEmail(account, 'Avery'), `/${account.slug}/book`);
});

test('the booking pages pass axe', async ({ page, account }) => {
  await openMondayBookings(account);
  await openMondaySlots(page, account);
  await expectNoAxeViolations(page);
  await getLink(page, '2:00 PM').click();
  await getField(page, 'Name').fill('Avery Sample');
  await getField(page, 'Phone').fill('303 555 0142');
  await expectNoAxeViolations(page);

  await account.createRecord('jobs', buildMondayRange(account, 14));
  await getButton(page, 'Request this time').click();
  await expect(page.getByRole('alert')).toContainText(
    'Slot no longer available',
  );
  await expectNoAxeViolations(page);

  await page
    .getByRole('combobox', { name: 'Time' })
    .selectOption(String(buildMondayRange(account, 15).start));
  await getButton(page, 'Request this time').click();
  await expect(page).toHaveTitle('Booking requested');
  await expectNoAxeViolations(page);
});

test('a day is at least 44 px wide on a 320 px screen', async ({
  visitorPage,
  account,
}) => {
  await openMondayBookings(account);
  await visitorPage.setViewportSize({ width: 320, height: 640 });
  await visitorPage.goto(`/${account.slug}/book`);
  const { width } = await getLink(visitorPage, /^Monday/)
    .first()
    .boundingBox();
  expect(width).toBeGreaterThanOrEqual(44);
});
