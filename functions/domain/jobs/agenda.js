import {
  addDays,
  DAYS_PER_WEEK,
  getDateRange,
  getInstant,
  getWeekday,
  listDates,
} from '../dates.js';
import { isBlockingJob } from './status.js';
import { compareByStart, overlapsRange } from './times.js';

/** Returns the dates from Sunday to Saturday of the week that contains `date`. */
export const listWeekDates = date =>
  listDates(addDays(date, -getWeekday(date)), DAYS_PER_WEEK);

/**
 * Returns `{date, jobs}` for each of the consecutive `dates`, without cancelled jobs.
 * A job that spans days is listed on each of them.
 */
export const buildAgenda = (jobs, dates, timezone) => {
  const midnights = listDates(dates[0], dates.length + 1).map(date =>
    getInstant(date, 0, timezone),
  );
  const range = { start: midnights[0], end: midnights[dates.length] };
  const jobsInRange = jobs
    .filter(job => overlapsRange(job, range) && job.status !== 'cancelled')
    .sort(compareByStart);
  return dates.map((date, index) => {
    const dayRange = { start: midnights[index], end: midnights[index + 1] };
    return {
      date,
      jobs: jobsInRange.filter(job => overlapsRange(job, dayRange)),
    };
  });
};

/** Returns the confirmed jobs of `today`, and jobs of any date that are in progress. */
export const listTodayJobs = (jobs, today, timezone) => {
  const range = getDateRange(today, today, timezone);
  return jobs
    .filter(
      job =>
        job.status === 'in_progress' ||
        (overlapsRange(job, range) && isBlockingJob(job)),
    )
    .sort(compareByStart);
};

/** Returns the jobs that ended before `today` and are still scheduled, oldest first. */
export const listOverdueJobs = (jobs, today, timezone) => {
  const midnight = getInstant(today, 0, timezone);
  return jobs
    .filter(
      ({ status, end }) =>
        status === 'scheduled' && end !== null && end <= midnight,
    )
    .sort(compareByStart);
};

/** Returns the blocking jobs that overlap `range`, without the job whose id is `range.id`. */
export const listOverlappingJobs = (jobs, range) =>
  jobs
    .filter(
      job =>
        overlapsRange(job, range) && isBlockingJob(job) && job.id !== range.id,
    )
    .sort(compareByStart);
