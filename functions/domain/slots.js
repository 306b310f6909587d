import {
  DAY_MS,
  formatInstant,
  getDateRange,
  getInstant,
  getMinuteOfDay,
  getWeekday,
  HOUR_MS,
  MINUTE_MS,
} from './dates.js';
import { isBlockingJob } from './jobs/status.js';
import { overlapsRange } from './jobs/times.js';

export const SLOT_UNAVAILABLE_MESSAGE = 'Slot no longer available';

const MIN_NOTICE_MS = 2 * HOUR_MS;

/** Returns `range` widened by `bufferMin` minutes on both sides. */
export const addBuffer = (range, bufferMin) => ({
  start: range.start - bufferMin * MINUTE_MS,
  end: range.end + bufferMin * MINUTE_MS,
});

const hasClockChange = (date, timezone) => {
  const { start, end } = getDateRange(date, date, timezone);
  return end - start !== DAY_MS;
};

/** Returns the slots of one availability row on `date`, stepping from its opening time. */
const listRowSlots = ({ startMin, endMin, slotMin }, date, timezone) => {
  const openingTime = getInstant(date, startMin, timezone);
  const closingTime = getInstant(date, endMin, timezone);
  const slotMs = slotMin * MINUTE_MS;
  const slots = [];
  for (let end = openingTime + slotMs; end <= closingTime; end += slotMs) {
    slots.push({ start: end - slotMs, end });
  }
  if (!hasClockChange(date, timezone)) {
    return slots;
  }
  // A clock change that skips or repeats the opening or closing time puts
  // some of the minutes between them outside the wall-clock hours.
  return slots.filter(({ start }) =>
    Array.from({ length: slotMin }, (_, index) =>
      getMinuteOfDay(start + index * MINUTE_MS, timezone),
    ).every(minuteOfDay => minuteOfDay >= startMin && minuteOfDay < endMin),
  );
};

/**
 * Returns the bookable `{start, end}` ranges of `date`, in order: inside `availability`,
 * clear of blocking `jobs` by the buffer, and at least two hours after `now`.
 */
export const listOpenRanges = ({ date, timezone, availability, jobs, now }) => {
  const weekday = getWeekday(date);
  const blockingJobs = jobs.filter(isBlockingJob);
  const isFree = range => !blockingJobs.some(job => overlapsRange(job, range));
  return availability
    .filter(row => row.weekday === weekday && !row.closed)
    .flatMap(row =>
      listRowSlots(row, date, timezone).filter(
        slot =>
          slot.start >= now + MIN_NOTICE_MS &&
          isFree(addBuffer(slot, row.bufferMin)),
      ),
    )
    .sort((first, second) => first.start - second.start);
};

/** Returns the distinct start instants of `listOpenRanges(options)`. */
export const openSlots = options => [
  ...new Set(listOpenRanges(options).map(slot => slot.start)),
];

/** Returns "Monday, March 8 at 9:00 AM MST". */
export const formatSlotStart = (start, timezone) =>
  formatInstant(start, timezone, "cccc, LLLL d 'at' h:mm a ZZZZ");
