import { MAX_BUFFER_MIN } from '../../domain/availability.js';
import { getDateRange, getLocalDate, listDates } from '../../domain/dates.js';
import { addBuffer, listOpenRanges } from '../../domain/slots.js';
import { queryOverlappingJobs } from './queryJobs.js';

const BOOKING_DAY_COUNT = 28;

/** Returns `{date, slots}` for each day on which a customer may book, starting with today. */
export const readBookingDays = async (
  { reader, account, availability },
  now,
) => {
  const { timezone } = account;
  const dates = listDates(getLocalDate(now, timezone), BOOKING_DAY_COUNT);
  const jobs = await queryOverlappingJobs(
    reader,
    addBuffer(getDateRange(dates[0], dates.at(-1), timezone), MAX_BUFFER_MIN),
  );
  return dates.map(date => ({
    date,
    slots: listOpenRanges({ date, timezone, availability, jobs, now }),
  }));
};
