import { openWeekdays } from '../../dev/seed/seedSchedule.js';
import { getInstant } from '../../functions/domain/dates.js';

/** Returns `{start, end}` for wall-clock hours, which may be fractional, in the time zone of `account`. */
export const buildRange = (
  account,
  date,
  startHour,
  endHour = startHour + 1,
) => ({
  start: getInstant(date, startHour * 60, account.timezone),
  end: getInstant(date, endHour * 60, account.timezone),
});

/** Publishes the page and opens Mondays from 9 to 17, with 60-minute slots unless `hours` differs. */
export const openMondayBookings = async (account, hours) => {
  await account.updateRecord('businessPages', account.accountId, {
    published: true,
  });
  await openWeekdays(account, [1], hours);
};
