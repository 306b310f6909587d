import ICAL from 'ical.js';
import { listEmails, listLocations, listPhones } from '../contacts/details.js';
import { APP_FIELDS } from './appFields.js';
import { serializeNotes } from './noteText.js';
import { mapInSlices } from '../slices.js';
import { getExtensionName } from './vcardProperties.js';

const TYPES_BY_LABEL = new Map([
  ['Mobile', 'CELL'],
  ['Home', 'HOME'],
  ['Work', 'WORK'],
]);

/** Returns the N components. Phones sort by the family name, taken to be the last word. */
const splitName = name => {
  const words = name.split(' ');
  const familyName = words.length > 1 ? words.pop() : '';
  return [familyName, words.join(' '), '', '', ''];
};

const VALUE_GETTERS = [
  ['version', () => '3.0'],
  ['fn', contact => contact.name],
  ['n', contact => splitName(contact.name)],
  ['org', contact => contact.company],
  ['note', contact => serializeNotes(contact.notes)],
  ['x-curbcard-source', contact => contact.source],
  ['x-curbcard-need', contact => contact.need],
  ...APP_FIELDS.map(({ heading, formatText }) => [
    getExtensionName(heading),
    formatText,
  ]),
];

const PROPERTY_NAMES = [
  ...VALUE_GETTERS.map(([name]) => name),
  'tel',
  'email',
  'adr',
  'x-ablabel',
];

// vCard 3.0 escapes semicolons in text, which ical.js does only for its iCalendar type.
const TEXT_DESIGN = {
  ...ICAL.design.vcard3,
  value: { text: ICAL.design.icalendar.value.text },
  property: Object.fromEntries(
    PROPERTY_NAMES.map(name => [
      name,
      { defaultType: 'text', structuredValue: ';' },
    ]),
  ),
};

const buildProperty = (name, value, parameters = {}) => [
  name,
  parameters,
  'text',
  value,
];

const buildDetailProperties = ({ name, label, value }, index) => {
  if (!label) {
    return [buildProperty(name, value)];
  }
  if (TYPES_BY_LABEL.has(label)) {
    return [buildProperty(name, value, { type: TYPES_BY_LABEL.get(label) })];
  }
  const group = `item${index + 1}`;
  return [
    buildProperty(name, value, { group }),
    buildProperty('x-ablabel', label, { group }),
  ];
};

const serializeCard = contact => {
  const details = [
    ...listPhones(contact).map(phone => ({ name: 'tel', ...phone })),
    ...listEmails(contact).map(email => ({ name: 'email', ...email })),
    ...listLocations(contact).map(({ label, value, town }) => ({
      name: 'adr',
      label,
      value: ['', '', value, town, '', '', ''],
    })),
  ];
  const properties = [
    ...VALUE_GETTERS.flatMap(([name, getValue]) => {
      const value = getValue(contact);
      return value ? [buildProperty(name, value)] : [];
    }),
    ...details.flatMap(buildDetailProperties),
  ];
  const card = ICAL.stringify.component(['vcard', properties], TEXT_DESIGN);
  // ical.js escapes the LF of a pasted CRLF and leaves its CR, which would end the line.
  return `${card.replace(/\r(?!\n)/g, '')}\r\n`;
};

/** Returns the vCard 3.0 text of `contacts`, each with its `notes`. */
export const writeVcard = async contacts =>
  (await mapInSlices(contacts, serializeCard)).join('');
