import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/dates.js';
import { openSlots } from '../../functions/domain/slots.js';

const MONDAY = '2027-03-08';
const MONDAY_HOURS = {
  weekday: 1,
  startMin: 540,
  endMin: 1020,
  slotMin: 60,
  bufferMin: 0,
};

const getMondayTime = time => Date.parse(`${MONDAY}T${time}Z`);

const buildJob = (start, end, status = 'scheduled') => ({
  start: getMondayTime(start),
  end: getMondayTime(end),
  status,
});

/** Returns the open slots as UTC hours. */
const listSlotHours = ({ hours, ...options }) =>
  openSlots({
    date: MONDAY,
    timezone: 'UTC',
    availability: [{ ...MONDAY_HOURS, ...hours }],
    jobs: [],
    now: 0,
    ...options,
  }).map(start => (start % DAY_MS) / HOUR_MS);

test.each([
  ['2027-03-14', [17, 18, 19]],
  ['2027-11-07', [18, 19, 20]],
])('case D3: slots keep wall-clock hours on %s', (date, expected) => {
  const hours = { weekday: 0, startMin: 780, endMin: 960 };
  expect(listSlotHours({ date, timezone: 'America/New_York', hours })).toEqual(
    expected,
  );
});

test('case D4: the buffer applies on both sides of a job', () => {
  const jobs = [buildJob('11:00', '12:00')];
  expect(listSlotHours({ hours: { bufferMin: 15 }, jobs })).toEqual([
    9, 13, 14, 15, 16,
  ]);
});

test('case D5: a job from the day before blocks the morning', () => {
  const jobs = [
    { ...buildJob('00:00', '10:30'), start: Date.parse('2027-03-07T15:00Z') },
  ];
  expect(listSlotHours({ jobs })).toEqual([11, 12, 13, 14, 15, 16]);
});

test.each([
  ['requested', true],
  ['cancelled', true],
  ['scheduled', false],
  ['in_progress', false],
  ['completed', false],
])('the slot of a %s job is open: %s', (status, expected) => {
  const jobs = [buildJob('10:00', '11:00', status)];
  expect(listSlotHours({ jobs }).includes(10)).toBe(expected);
});

test('a job with no time blocks nothing', () => {
  const jobs = [{ start: null, end: null, status: 'scheduled' }];
  expect(listSlotHours({ jobs })).toHaveLength(8);
});

test('a slot closes two hours before it starts', () => {
  const now = getMondayTime('13:00');
  expect(listSlotHours({ now })).toEqual([15, 16]);
  expect(listSlotHours({ now: now + 1 })).toEqual([16]);
});

test('the last slot ends by closing time', () => {
  expect(listSlotHours({ hours: { slotMin: 180 } })).toEqual([9, 12]);
});

test('a closed day has no slots', () => {
  expect(listSlotHours({ hours: { closed: true } })).toEqual([]);
});

test('several rows for one weekday give distinct slots in order', () => {
  const availability = [
    { ...MONDAY_HOURS, startMin: 600, endMin: 720 },
    { ...MONDAY_HOURS, startMin: 540, endMin: 660 },
  ];
  expect(listSlotHours({ availability })).toEqual([9, 10, 11]);
});

describe('across time zones and clock changes', () => {
  const TICK_MIN = 15;
  const TICK_MS = TICK_MIN * MINUTE_MS;
  const TICKS_PER_DAY = DAY_MS / TICK_MS;

  const ZONE_DATES = {
    'America/New_York': [
      '2027-03-13',
      '2027-03-14',
      '2027-11-07',
      '2027-11-08',
    ],
    'America/Los_Angeles': ['2027-03-14', '2027-11-07', '2027-12-31'],
    'America/Phoenix': ['2027-03-14'],
    'America/St_Johns': ['2027-03-14', '2027-11-07'],
    // These two change at midnight.
    'America/Santiago': [
      '2027-04-03',
      '2027-04-04',
      '2027-09-04',
      '2027-09-05',
    ],
    'America/Havana': ['2027-03-13', '2027-03-14', '2027-11-06', '2027-11-07'],
    'Europe/London': ['2027-03-28', '2027-10-31'],
    // This one changes by 30 minutes.
    'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
    'Asia/Kathmandu': ['2028-02-29'],
    'Pacific/Kiritimati': ['2027-06-01'],
    'Pacific/Pago_Pago': ['2027-06-01'],
  };

  /** Returns `{instant, minuteOfDay}` for each tick of `date`, from Intl and not the code under test. */
  const listTicks = (date, timeZone) => {
    const format = new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    return Array.from({ length: 3 * TICKS_PER_DAY }, (_, index) => {
      const instant = Date.parse(date) - DAY_MS + index * TICK_MS;
      const [localDate, hour, minute] = format.format(instant).split(/[ :]/);
      return { instant, localDate, minuteOfDay: hour * 60 + Number(minute) };
    }).filter(tick => tick.localDate === date);
  };

  const days = Object.entries(ZONE_DATES).flatMap(([timezone, dates]) =>
    dates.map(date => ({ date, timezone, ticks: listTicks(date, timezone) })),
  );

  const createMinutesArbitrary = (min, max) =>
    fc
      .integer({ min: min / TICK_MIN, max: max / TICK_MIN })
      .map(count => count * TICK_MIN);
  // Half of the times are in the first four hours, where clocks change.
  const timeArbitrary = fc.oneof(
    createMinutesArbitrary(0, 240),
    createMinutesArbitrary(0, 1440),
  );

  const scenarioArbitrary = fc
    .record({
      day: fc.constantFrom(...days),
      times: fc.uniqueArray(timeArbitrary, { minLength: 2, maxLength: 2 }),
      slotMin: fc.oneof(fc.constant(30), createMinutesArbitrary(30, 240)),
      bufferMin: fc.oneof(fc.constant(0), createMinutesArbitrary(0, 240)),
      nowOffsetMin: createMinutesArbitrary(-1440, 720),
      jobs: fc.array(
        fc.record({
          offsetMin: createMinutesArbitrary(-720, 1800),
          durationMin: createMinutesArbitrary(15, 900),
          status: fc.constantFrom(
            'requested',
            'scheduled',
            'in_progress',
            'completed',
            'cancelled',
          ),
        }),
        { maxLength: 3 },
      ),
    })
    .map(({ day, times, slotMin, bufferMin, nowOffsetMin, jobs }) => {
      const getTime = offsetMin => day.ticks[0].instant + offsetMin * MINUTE_MS;
      return {
        ...day,
        now: getTime(nowOffsetMin),
        availability: [
          {
            weekday: new Date(day.date).getUTCDay(),
            startMin: Math.min(...times),
            endMin: Math.max(...times),
            slotMin,
            bufferMin,
          },
        ],
        jobs: jobs.map(({ offsetMin, durationMin, status }) => ({
          start: getTime(offsetMin),
          end: getTime(offsetMin + durationMin),
          status,
        })),
      };
    });

  const listOpenInstants = ({ ticks, availability: [{ startMin, endMin }] }) =>
    ticks
      .filter(
        ({ minuteOfDay }) => minuteOfDay >= startMin && minuteOfDay < endMin,
      )
      .map(tick => tick.instant);

  const satisfiesSlotRule = (scenario, start) => {
    const [{ slotMin, bufferMin }] = scenario.availability;
    const end = start + slotMin * MINUTE_MS;
    const openTickCount = listOpenInstants(scenario).filter(
      instant => instant >= start && instant < end,
    ).length;
    const gaps = scenario.jobs
      .filter(job =>
        ['scheduled', 'in_progress', 'completed'].includes(job.status),
      )
      .map(job => Math.max(job.start - end, start - job.end));
    return (
      openTickCount === slotMin / TICK_MIN &&
      gaps.every(gap => gap >= bufferMin * MINUTE_MS) &&
      start - scenario.now >= 2 * HOUR_MS
    );
  };

  const assertProperty = predicate =>
    fc.assert(fc.property(scenarioArbitrary, predicate), {
      seed: 20270314,
      numRuns: 1500,
    });

  test('every slot is inside the hours, clear of jobs and buffers, and two hours ahead', () => {
    assertProperty(scenario => {
      const invalidSlots = openSlots(scenario).filter(
        start => !satisfiesSlotRule(scenario, start),
      );
      expect(invalidSlots).toEqual([]);
    });
  });

  test('every step from opening time that satisfies the rule is a slot', () => {
    assertProperty(scenario => {
      const [{ startMin, endMin, slotMin }] = scenario.availability;
      // A skipped or repeated opening time, or a repeated closing time, has no single instant.
      const countTicks = minute =>
        scenario.ticks.filter(tick => tick.minuteOfDay === minute).length;
      fc.pre(countTicks(startMin) === 1 && countTicks(endMin) <= 1);

      const instants = listOpenInstants(scenario);
      const expected = instants.filter(
        start =>
          (start - instants[0]) % (slotMin * MINUTE_MS) === 0 &&
          satisfiesSlotRule(scenario, start),
      );
      expect(openSlots(scenario)).toEqual(expected);
    });
  });
});
