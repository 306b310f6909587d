// The job form holds `time` as wall-clock `{startDate, startMin, endDate, endMin}`.
// A null `startDate` means that the job needs scheduling.
import * as yup from 'yup';
import { listAddresses } from '../contacts/details.js';
import {
  getDateRange,
  getInstant,
  getLocalDate,
  getMinuteOfDay,
  HOUR_MS,
} from '../dates.js';
import { createTextField, dateField } from '../fields.js';
import { MAX_LENGTH } from '../limits.js';
import { listOverlappingJobs } from './agenda.js';
import { overlapsRange } from './times.js';

const DEFAULT_START_MIN = 9 * 60;
const DEFAULT_END_MIN = 10 * 60;
const SUPPORTED_DATE_PATTERN = /^(19[89]\d|20\d\d)-/;

export const buildDefaultTime = date => ({
  startDate: date,
  startMin: DEFAULT_START_MIN,
  endDate: date,
  endMin: DEFAULT_END_MIN,
});

export const convertTimeToRange = (time, timezone) =>
  time.startDate === null
    ? { start: null, end: null }
    : {
        start: getInstant(time.startDate, time.startMin, timezone),
        end: getInstant(time.endDate, time.endMin, timezone),
      };

const convertRangeToTime = ({ start, end }, timezone) =>
  start === null
    ? buildDefaultTime(null)
    : {
        startDate: getLocalDate(start, timezone),
        startMin: getMinuteOfDay(start, timezone),
        endDate: getLocalDate(end, timezone),
        endMin: getMinuteOfDay(end, timezone),
      };

/** Returns the first free hour of `date` from 9:00 that has not begun, or else the default time. */
export const suggestTime = (jobs, { date, timezone, now }) => {
  const day = getDateRange(date, date, timezone);
  const dayJobs = listOverlappingJobs(jobs, day);
  const firstStart = getInstant(date, DEFAULT_START_MIN, timezone);
  for (let start = firstStart; start + HOUR_MS < day.end; start += HOUR_MS) {
    const range = { start, end: start + HOUR_MS };
    if (start >= now && !dayJobs.some(job => overlapsRange(job, range))) {
      return convertRangeToTime(range, timezone);
    }
  }
  return buildDefaultTime(date);
};

/** Applies `change`, `{startDate}` or `{startMin}`, and keeps the wall-clock duration. */
export const moveStart = (time, change) => {
  const moved = { ...time, ...change };
  if (time.startDate === null || moved.startDate === null) {
    return buildDefaultTime(moved.startDate);
  }
  const previous = convertTimeToRange(time, 'utc');
  const { start } = convertTimeToRange(moved, 'utc');
  return convertRangeToTime(
    { start, end: start + previous.end - previous.start },
    'utc',
  );
};

/** Returns the form's `location` value for a job or a contact. */
export const getLocation = ({ address, town, lat, lng }) => ({
  address,
  town,
  lat,
  lng,
});

export const EMPTY_LOCATION = { address: '', town: '', lat: null, lng: null };

/** Returns whether the Pro entered `location`, as opposed to taking it from `contact`, which may be null. */
export const isTypedLocation = ({ address, lat }, contact) => {
  if (address === '') {
    return lat !== null;
  }
  return (
    !contact || listAddresses(contact).every(({ value }) => value !== address)
  );
};

export const convertJobToValues = (job, timezone) => ({
  contactId: job.contactId,
  title: job.title,
  service: job.service,
  location: getLocation(job),
  time: convertRangeToTime(job, timezone),
});

export const convertValuesToFields = (
  { location, time, ...fields },
  timezone,
) => ({ ...fields, ...location, ...convertTimeToRange(time, timezone) });

/** Returns `[field, message]` for the first invalid field of `time`, or null. */
const findTimeError = (time, { timezone, isPast }) => {
  if (time.startDate === null) {
    return null;
  }
  const unsupportedField = ['startDate', 'endDate'].find(
    field => !SUPPORTED_DATE_PATTERN.test(time[field]),
  );
  if (unsupportedField) {
    return [unsupportedField, 'Choose a year from 1980 to 2099'];
  }
  const { start, end } = convertTimeToRange(time, timezone);
  if (end <= start) {
    const field = time.endDate < time.startDate ? 'endDate' : 'endMin';
    return [field, 'End after the start'];
  }
  if (isPast && time.endDate > getLocalDate(Date.now(), timezone)) {
    return ['endDate', 'A past job ends today or earlier'];
  }
  return null;
};

const timeField = yup.object({
  startDate: dateField,
  startMin: yup.number().required(),
  endDate: dateField,
  endMin: yup.number().required(),
});

/** `options` is `{timezone, isPast}`. */
export const createJobSchema = options =>
  yup.object({
    contactId: yup.string().required('Choose who the job is for'),
    title: createTextField(MAX_LENGTH.title).required('Say what the job is'),
    service: createTextField(MAX_LENGTH.service),
    location: yup.object({
      address: createTextField(MAX_LENGTH.address),
      town: createTextField(MAX_LENGTH.town),
      lat: yup.number().nullable(),
      lng: yup.number().nullable(),
    }),
    time: timeField.test('time', (time, { path, createError }) => {
      const error = findTimeError(time, options);
      if (!error) {
        return true;
      }
      const [field, message] = error;
      return createError({ path: `${path}.${field}`, message });
    }),
  });
