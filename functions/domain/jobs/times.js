// A range is `{start, end}` in epoch milliseconds, with `end` exclusive.
import {
  formatDate,
  formatMinuteOfDay,
  getLocalDate,
  getMinuteOfDay,
} from '../dates.js';

const NO_BREAK_SPACE = '\u00a0';

/** A job that needs scheduling has a null `start` and overlaps nothing. */
export const overlapsRange = (job, range) =>
  job.start !== null && job.start < range.end && job.end > range.start;

export const compareByStart = (first, second) =>
  first.start - second.start || first.createdAt - second.createdAt;

/** Returns "Today", "Fri, Mar 5", or "Mar 5, 2026" in another year than `today`. */
export const formatDay = (date, today) => {
  if (date === today) {
    return 'Today';
  }
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return isSameYear ? formatDate(date, 'ccc, LLL d') : formatDate(date);
};

/**
 * Returns "Fri, Mar 5, 9:00 AM – 11:00 AM". The end has its own day when it differs
 * from the start's. `impliedDate` is a date that the reader already sees, and is omitted.
 */
export const formatRange = (range, { timezone, today, impliedDate }) => {
  const [start, end] = [range.start, range.end].map(instant => ({
    date: getLocalDate(instant, timezone),
    time: formatMinuteOfDay(getMinuteOfDay(instant, timezone)).replace(
      ' ',
      NO_BREAK_SPACE,
    ),
  }));
  const formatWithDay = ({ date, time }) =>
    date === impliedDate ? time : `${formatDay(date, today)}, ${time}`;

  if (start.date === end.date) {
    return `${formatWithDay(start)} – ${end.time}`;
  }
  return end.date === impliedDate
    ? `Until ${end.time}`
    : `${formatWithDay(start)} – ${formatWithDay(end)}`;
};
