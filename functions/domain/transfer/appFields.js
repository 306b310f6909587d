import { STAGES } from '../contacts/stages.js';
import { isValidDate } from '../dates.js';

const ISO_INSTANT_PATTERN = /^[12]\d{3}-\d\d-\d\dT[\d:.]+Z$/i;

export const formatIsoInstant = instant => new Date(instant).toISOString();

export const parseIsoInstant = text => {
  const instant = ISO_INSTANT_PATTERN.test(text) ? Date.parse(text) : NaN;
  return instant >= 0 ? instant : undefined;
};

const defineChoice = choices => ({
  format: String,
  parse: text => choices.find(choice => String(choice) === text.toLowerCase()),
});

const INSTANT = { format: formatIsoInstant, parse: parseIsoInstant };

const DATE = {
  format: String,
  parse: text => (isValidDate(text) ? text : undefined),
};

const defineAppField = (heading, field, { format, parse }) => ({
  heading,
  formatText: contact =>
    contact[field] === null ? '' : format(contact[field]),
  parseValues: text => {
    const value = parse(text);
    return value === undefined ? null : { [field]: value };
  },
});

/**
 * The contact fields that only Curbcard's own exports carry. `formatText(contact)` returns
 * the exported text, and `parseValues(text)` the contact fields or null for invalid text.
 */
export const APP_FIELDS = [
  defineAppField('Curbcard Kind', 'kind', defineChoice(['lead', 'customer'])),
  defineAppField('Curbcard Stage', 'stage', defineChoice(STAGES)),
  defineAppField('Curbcard Follow Up', 'followUpOn', DATE),
  defineAppField('Curbcard Waiting Since', 'waitingSince', INSTANT),
  defineAppField('Curbcard Archived', 'archived', defineChoice([true, false])),
  defineAppField('Curbcard Added', 'createdAt', INSTANT),
  {
    heading: 'Curbcard Map Pin',
    formatText: ({ lat, lng }) => (lat === null ? '' : `${lat} ${lng}`),
    parseValues: text => {
      const [lat, lng] = text.split(' ').map(Number);
      return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
    },
  },
];
