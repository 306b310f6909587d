import {
  formatDate,
  formatInstant,
  formatTime,
  getLocalDate,
  getWeekday,
} from '../../domain/dates.js';

const DAY_PATTERN = 'cccc, LLLL d';

/** Returns "Mountain Standard Time". */
const formatZoneName = (instant, timezone) =>
  formatInstant(instant, timezone, 'ZZZZZ');

const formatMonthRange = days =>
  [...new Set(days.map(({ date }) => formatDate(date, 'LLLL')))].join(' – ');

/** Across a clock change each time carries its zone, because one time can occur twice. */
const buildTimesView = ({ date, slots }, timezone) => {
  const zoneNames = new Set(
    [slots[0], slots.at(-1)].map(({ start }) =>
      formatZoneName(start, timezone),
    ),
  );
  const timePattern = zoneNames.size > 1 ? 'h:mm a ZZZZ' : 'h:mm a';
  return {
    label: formatDate(date, DAY_PATTERN),
    zoneName: [...zoneNames].join(', then '),
    slots: slots.map(({ start }) => ({
      start,
      label: formatInstant(start, timezone, timePattern),
    })),
  };
};

export const hasSlots = day => day.slots.length > 0;

/**
 * `days` is the result of `readBookingDays`, with at least one slot. When `requestedDate`
 * has none, the first day that has is selected and `fullDayLabel` names the requested one.
 */
export const buildSlotPickerView = (days, requestedDate, timezone) => {
  const requestedDay = days.find(({ date }) => date === requestedDate);
  const isFull = requestedDay && !hasSlots(requestedDay);
  const selectedDay =
    requestedDay && !isFull ? requestedDay : days.find(hasSlots);
  return {
    monthRange: formatMonthRange(days),
    firstWeekday: getWeekday(days[0].date),
    days: days.map(day => ({
      date: day.date,
      number: formatDate(day.date, 'd'),
      label: formatDate(day.date, DAY_PATTERN),
      isOpen: hasSlots(day),
      isSelected: day === selectedDay,
    })),
    times: buildTimesView(selectedDay, timezone),
    fullDayLabel: isFull ? formatDate(requestedDate, DAY_PATTERN) : null,
  };
};

export const buildChosenSlotView = ({ start, end }, timezone) => ({
  start,
  date: getLocalDate(start, timezone),
  dayLabel: formatInstant(start, timezone, DAY_PATTERN),
  timeLabel: `${formatTime(start, timezone)} – ${formatTime(end, timezone)}`,
  zoneName: formatZoneName(start, timezone),
});

export const listSlotOptions = (days, timezone) =>
  days
    .flatMap(day => day.slots)
    .map(({ start }) => ({
      start,
      label: formatInstant(start, timezone, 'ccc, LLL d, h:mm a ZZZZ'),
    }));
