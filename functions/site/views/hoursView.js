import {
  formatMinuteOfDay,
  MINUTES_PER_DAY,
  WEEKDAY_NAMES,
  WEEKDAYS_FROM_MONDAY,
} from '../../domain/dates.js';

const formatHours = ({ closed, startMin, endMin }) => {
  if (closed) {
    return 'Closed';
  }
  return endMin - startMin === MINUTES_PER_DAY
    ? 'Open 24 hours'
    : [startMin, endMin]
        .map(minute => formatMinuteOfDay(minute).replace(':00', ''))
        .join(' – ');
};

const formatDayRange = days =>
  days.length === 1
    ? days[0]
    : `${days[0].slice(0, 3)} – ${days.at(-1).slice(0, 3)}`;

// Google reads a closing time of midnight as 23:59.
const formatIsoTime = minuteOfDay => {
  const minute = Math.min(minuteOfDay, MINUTES_PER_DAY - 1);
  return [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
};

/** Returns a row for each run of days with equal hours, or none when every day is closed. */
export const buildHoursView = availability => {
  if (availability.every(({ closed }) => closed)) {
    return [];
  }
  const rows = [];
  for (const weekday of WEEKDAYS_FROM_MONDAY) {
    const day = availability.find(record => record.weekday === weekday);
    const text = formatHours(day);
    if (rows.at(-1)?.text !== text) {
      rows.push({
        days: [],
        text,
        isOpen: !day.closed,
        opens: formatIsoTime(day.startMin),
        closes: formatIsoTime(day.endMin),
      });
    }
    rows.at(-1).days.push(WEEKDAY_NAMES[weekday]);
  }
  return rows.map(row => ({ ...row, label: formatDayRange(row.days) }));
};
