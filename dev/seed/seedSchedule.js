import { SERVER_ID_PREFIX } from '../../functions/domain/collections.js';
import {
  addDays,
  getInstant,
  getLocalDate,
} from '../../functions/domain/dates.js';
import { readBookingDays } from '../../functions/features/bookings/bookingDays.js';
import { attachSubmission } from '../../functions/features/webRequests/attachSubmission.js';
import { saveSubmission } from '../../functions/features/webRequests/submissions.js';

/** Opens `weekdays` of `account`, an AccountDriver, with the availability `fields`. */
export const openWeekdays = (account, weekdays, fields = {}) =>
  account.runTransaction(async transaction => {
    const rows = await transaction.queryRecords('availability');
    for (const { id } of rows.filter(row => weekdays.includes(row.weekday))) {
      transaction.updateRecord('availability', id, {
        closed: false,
        ...fields,
      });
    }
  });

/** Saves and attaches a visitor's booking, `{name, start, end, ...}`, and returns its requested job. */
export const requestBooking = async (account, fields) => {
  const submissionId = await saveSubmission(account.context, {
    accountId: account.accountId,
    kind: 'booking',
    pagePath: `/${account.slug}/book`,
    phone: '',
    email: '',
    address: '',
    town: '',
    message: '',
    ...fields,
  });
  await attachSubmission(account.context, submissionId);
  const { jobId } = await account.getRecord(
    'webRequests',
    `${SERVER_ID_PREFIX}${submissionId}`,
  );
  return account.getRecord('jobs', jobId);
};

const seedJobs = async (account, today) => {
  const getTime = (dayOffset, hour) =>
    getInstant(addDays(today, dayOffset), hour * 60, account.timezone);
  const customers = await account.listRecordsBy('contacts', 'kind', 'customer');
  const jobs = [
    {
      title: 'Annual water heater flush',
      service: 'Water heaters',
      start: getTime(1, 13),
      end: getTime(1, 14),
      lat: 39.7555,
      lng: -105.0811,
    },
    {
      title: 'Repipe the upstairs bathroom',
      service: 'Leak repair',
      start: getTime(4, 8),
      end: getTime(5, 12),
    },
    { title: 'Add a shut-off valve for the ice maker' },
  ];
  await account.createRecords(
    'jobs',
    jobs.map((job, index) => {
      const { id: contactId, address, town } = customers[index];
      return { ...job, contactId, address, town };
    }),
  );
};

const seedBookingRequest = async (account, now) => {
  const availability = await account.queryRecords('availability');
  const [, ...laterDays] = await readBookingDays(
    { reader: account, account, availability },
    now,
  );
  await requestBooking(account, {
    ...laterDays.flatMap(day => day.slots)[0],
    name: 'Indigo Sample',
    phone: '(303) 555-0161',
    email: 'indigo@example.com',
    address: '63 Example Terrace',
    town: 'Denver',
    message: 'Shower valve drips all night',
  });
};

/** Sets weekday hours, and creates upcoming jobs, one that needs scheduling and a booking request. */
export const seedSchedule = async account => {
  const now = account.context.getNow();
  await openWeekdays(account, [1, 2, 3, 4, 5], {
    startMin: 8 * 60,
    bufferMin: 30,
  });
  await seedJobs(account, getLocalDate(now, account.timezone));
  await seedBookingRequest(account, now);
};
