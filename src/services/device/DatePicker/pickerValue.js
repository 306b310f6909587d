// Native pickers take a Date in the phone's time zone. Both conversions use
// local wall-clock fields, so the time zone cancels out.

const padNumber = number => String(number).padStart(2, '0');

/** `value` is YYYY-MM-DD in 'date' mode and minutes after midnight in 'time' mode. */
export const convertValueToDate = (mode, value) => {
  if (mode === 'time') {
    // A fixed date without a clock change, so that every time exists.
    return new Date(2001, 0, 15, 0, value);
  }
  const [year, month, day] = value.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
};

export const convertDateToValue = (mode, date) =>
  mode === 'time'
    ? date.getHours() * 60 + date.getMinutes()
    : [date.getFullYear(), date.getMonth() + 1, date.getDate()]
        .map(padNumber)
        .join('-');
