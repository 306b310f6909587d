// The only module that imports luxon: Hermes implements part of Intl, so all
// time zone code is kept here. An instant is epoch milliseconds, a date is
// YYYY-MM-DD, and weekday 0 is Sunday.
import { DateTime, IANAZone } from 'luxon';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;
export const DAYS_PER_WEEK = 7;

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export const INVOICE_TERM_DAYS = 14;

const LOCALE = 'en-US';

const parseInstant = (instant, timezone) =>
  DateTime.fromMillis(instant, { zone: timezone, locale: LOCALE });

const parseDate = (date, timezone = 'utc') =>
  DateTime.fromISO(date, { zone: timezone, locale: LOCALE });

export const getDeviceTimezone = () => DateTime.local().zoneName;

// `create` caches its result, while `isValidZone` builds an Intl formatter on each call.
export const isValidTimezone = timezone => IANAZone.create(timezone).isValid;

export const isValidDate = date =>
  /^\d{4}-\d{2}-\d{2}$/.test(date) && parseDate(date).isValid;

export const getLocalDate = (instant, timezone) =>
  parseInstant(instant, timezone).toISODate();

export const getMinuteOfDay = (instant, timezone) => {
  const { hour, minute } = parseInstant(instant, timezone);
  return hour * 60 + minute;
};

/**
 * Returns the instant of wall-clock time `minuteOfDay` (0 to 1440) on `date`.
 * A time that a clock change skips moves forward by the size of the gap.
 */
export const getInstant = (date, minuteOfDay, timezone) =>
  parseDate(date)
    .plus({ minutes: minuteOfDay })
    .setZone(timezone, { keepLocalTime: true })
    .toMillis();

export const addDays = (date, days) =>
  parseDate(date).plus({ days }).toISODate();

export const getWeekday = date => parseDate(date).weekday % 7;

/** Returns the due date of an invoice for work completed at `completedAt`. */
export const dueDate = (completedAt, timezone) =>
  addDays(getLocalDate(completedAt, timezone), INVOICE_TERM_DAYS);

/** `pattern` uses luxon's format tokens. The default gives "Mar 5, 2027". */
export const formatDate = (date, pattern = 'LLL d, yyyy') =>
  parseDate(date).toFormat(pattern);

/** `pattern` uses luxon's format tokens. The default gives "Mar 5, 2027". */
export const formatInstant = (instant, timezone, pattern = 'LLL d, yyyy') =>
  parseInstant(instant, timezone).toFormat(pattern);

/** Returns "9:30 AM". */
export const formatTime = (instant, timezone) =>
  formatInstant(instant, timezone, 'h:mm a');

/** Returns "Fri, Mar 5, 9:30 AM". */
export const formatDateTime = (instant, timezone) =>
  formatInstant(instant, timezone, 'ccc, LLL d, h:mm a');

/** Returns "9:30 AM" for 570. */
export const formatMinuteOfDay = minuteOfDay =>
  formatTime(minuteOfDay * MINUTE_MS, 'utc');

export const listDates = (firstDate, dayCount) =>
  Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));

/** Returns the range from the start of `firstDate` to the end of `lastDate`. */
export const getDateRange = (firstDate, lastDate, timezone) => ({
  start: getInstant(firstDate, 0, timezone),
  end: getInstant(addDays(lastDate, 1), 0, timezone),
});
