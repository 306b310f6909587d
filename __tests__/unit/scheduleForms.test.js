import {
  availabilitySchema,
  convertValuesToRow,
} from '../../functions/domain/availability.js';
import { parseInput } from '../../functions/domain/fields.js';
import {
  buildDefaultTime,
  createJobSchema,
  moveStart,
  suggestTime,
} from '../../functions/domain/jobs/form.js';
import {
  listKnownServices,
  suggestServices,
} from '../../functions/domain/jobs/services.js';

describe('the job form', () => {
  const TIME = buildDefaultTime('2027-03-14');

  const validateTime = (time, isPast = false) =>
    parseInput(createJobSchema({ timezone: 'America/Denver', isPast }), {
      contactId: 'contact',
      title: 'Fix a leak',
      time: { ...TIME, ...time },
    });

  test('suggests the next free hour', () => {
    const getTime = time => Date.parse(`${TIME.startDate}T${time}Z`);
    const jobs = [
      { id: 'job', start: getTime('11:00'), end: getTime('12:30') },
    ];
    const options = {
      date: TIME.startDate,
      timezone: 'UTC',
      now: getTime('10:05'),
    };
    expect(suggestTime(jobs, options)).toEqual({
      ...TIME,
      startMin: 13 * 60,
      endMin: 14 * 60,
    });
  });

  test('moving the start keeps the duration, also past midnight', () => {
    expect(moveStart(TIME, { startMin: 1410 })).toEqual({
      startDate: '2027-03-14',
      startMin: 1410,
      endDate: '2027-03-15',
      endMin: 30,
    });
  });

  test.each([
    ['an end at the start', { endMin: TIME.startMin }],
    ['an end on an earlier day', { endDate: '2027-03-13' }],
    ['an hour that the clock skips', { startMin: 120, endMin: 180 }],
  ])('refuses %s', (_, time) => {
    expect(() => validateTime(time)).toThrow('End after the start');
  });

  test('refuses a year that the security rules would reject', () => {
    expect(() => validateTime({ startDate: '1969-01-01' })).toThrow(
      'Choose a year',
    );
  });

  test('refuses a past job in the future', () => {
    expect(() => validateTime(buildDefaultTime('2099-01-01'), true)).toThrow(
      'A past job ends today or earlier',
    );
  });

  test('suggests matching services, the most used first', () => {
    const jobs = [
      'Leak repair',
      'Toilets',
      '',
      'Pipe repair',
      'Pipe repair',
    ].map(service => ({ service }));
    expect(suggestServices(listKnownServices(jobs, []), ' REP')).toEqual([
      'Pipe repair',
      'Leak repair',
    ]);
  });
});

describe('the availability form', () => {
  const buildValues = ({ day, ...values }) => ({
    slotMin: '60',
    bufferMin: '0',
    days: [{ closed: false, startMin: 540, endMin: 1020, ...day }],
    ...values,
  });

  test.each([
    [{ slotMin: '29' }, 'Enter 30 to 240 minutes'],
    [{ slotMin: '241' }, 'Enter 30 to 240 minutes'],
    [{ slotMin: '' }, 'Enter 30 to 240 minutes'],
    [{ bufferMin: '7.5' }, 'Enter 0 to 240 minutes'],
    [{ day: { endMin: 540 } }, 'Close after you open'],
    [{ day: { endMin: 570 } }, 'Too short for one slot'],
  ])('refuses %j', (values, message) => {
    expect(() => availabilitySchema.validateSync(buildValues(values))).toThrow(
      message,
    );
  });

  test('does not write the invalid hours of a closed day', () => {
    const values = availabilitySchema.validateSync(
      buildValues({ day: { closed: true, endMin: 0 } }),
    );
    expect(convertValuesToRow(values, 0)).toEqual({
      closed: true,
      slotMin: 60,
      bufferMin: 0,
    });
  });
});
