// The Availability form holds `{days, slotMin, bufferMin}`. `days` is indexed by weekday,
// and the slot length and buffer apply to every day.
import * as yup from 'yup';

export const MAX_BUFFER_MIN = 240;
const MIN_SLOT_MIN = 30;
const MAX_SLOT_MIN = 240;

const createMinutesField = (min, max) => {
  const message = `Enter ${min} to ${max} minutes`;
  return yup
    .number()
    .typeError(message)
    .required(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
};

const createDaySchema = slotMin =>
  yup
    .object()
    .test('hours', ({ closed, startMin, endMin }, { path, createError }) => {
      const openMinutes = endMin - startMin;
      const message =
        (openMinutes <= 0 && 'Close after you open') ||
        (openMinutes < slotMin && 'Too short for one slot');
      return (
        closed || !message || createError({ path: `${path}.endMin`, message })
      );
    });

export const availabilitySchema = yup.object({
  slotMin: createMinutesField(MIN_SLOT_MIN, MAX_SLOT_MIN),
  bufferMin: createMinutesField(0, MAX_BUFFER_MIN),
  days: yup
    .array()
    .when('slotMin', ([slotMin], schema) =>
      schema.of(createDaySchema(slotMin)),
    ),
});

/** `rows` is the account's seven availability records, in weekday order. */
export const convertRowsToValues = rows => {
  const { slotMin, bufferMin } = rows.find(row => !row.closed) ?? rows[0];
  return {
    days: rows.map(({ closed, startMin, endMin }) => ({
      closed,
      startMin,
      endMin,
    })),
    slotMin: String(slotMin),
    bufferMin: String(bufferMin),
  };
};

/** A closed day's hours are not validated, so they are not written. */
export const convertValuesToRow = ({ days, slotMin, bufferMin }, weekday) => ({
  ...(days[weekday].closed ? { closed: true } : days[weekday]),
  slotMin: Number(slotMin),
  bufferMin: Number(bufferMin),
});
