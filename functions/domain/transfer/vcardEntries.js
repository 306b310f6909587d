import { capitalizeText, joinParts } from '../text.js';
import { APP_FIELDS } from './appFields.js';
import {
  addAddress,
  addAppField,
  addExtra,
  addText,
  createEntry,
} from './entries.js';
import { parseNotes } from './noteText.js';
import { getExtensionName, isSyntaxError } from './vcardProperties.js';

// Properties that describe the card rather than the person.
const METADATA_PATTERN =
  /^(version|prodid|rev|uid|class|kind|clientpidmap|x-(id|etag|abadr|ablabel|abuid|abshowas|image\w+|ms-ol-.*))$/;

const PROPERTY_LABELS = new Map([
  ['adr', 'Address'],
  ['bday', 'Birthday'],
  ['impp', 'Chat'],
  ['label', 'Mailing label'],
  ['org', 'Company'],
  ['tel', 'Phone'],
  ['title', 'Job title'],
  ['url', 'Website'],
  ['x-abdate', 'Date'],
  ['x-abrelatednames', 'Related person'],
]);

const getPropertyLabel = name =>
  PROPERTY_LABELS.get(name) ??
  capitalizeText(name.replace(/^x-(ms-)?/, '').replace(/-/g, ' '));

/** Each reader takes `(entry, property, label)`. */
const PROPERTY_READERS = new Map([
  ['fn', (entry, { text }) => addText(entry, 'name', 'Other name', text)],
  [
    'org',
    (entry, { components: [company, ...units] }) => {
      addText(entry, 'company', 'Company', company);
      addExtra(entry, 'Department', joinParts(units, ', '));
    },
  ],
  [
    'tel',
    (entry, { text }, label) => {
      const value = text.replace(/^tel:/i, '').replace(/;ext=/i, ' ext. ');
      entry.phones.push({ label, value });
    },
  ],
  [
    'email',
    (entry, { text }, label) =>
      entry.emails.push({ label, value: text.replace(/^mailto:/i, '') }),
  ],
  [
    'adr',
    (entry, { components }, label) => {
      const [poBox, unit, road, town, region, postalCode, country] = components;
      const street = joinParts([road, unit, poBox], ', ');
      addAddress(entry, { label, street, town, region, postalCode, country });
    },
  ],
  ['note', (entry, { text }) => entry.notes.push(...parseNotes(text))],
  [
    'x-curbcard-source',
    (entry, { text }) => addText(entry, 'source', 'Source', text),
  ],
  [
    'x-curbcard-need',
    (entry, { text }) => addText(entry, 'need', 'Need', text),
  ],
  ...APP_FIELDS.map(appField => [
    getExtensionName(appField.heading),
    (entry, { text }) => addAppField(entry, appField, text),
  ]),
]);

const reportUnreadableLine = (entry, line, error) => {
  if (isSyntaxError(error)) {
    addExtra(entry, 'Other text', line);
    return;
  }
  const name = line.split(/[;:]/)[0].toLowerCase();
  if (name === 'fn' || name === 'n') {
    entry.skipReason =
      "The name's text encoding can't be read. Export the card again as UTF-8";
  } else {
    addExtra(
      entry,
      getPropertyLabel(name),
      "left out, because its text encoding can't be read",
    );
  }
};

/** Returns the entry for card number `row`, given its unfolded content `lines`. */
export const readCardEntry = (row, lines, parseProperty) => {
  const entry = createEntry(row);
  const properties = [];
  for (const line of lines) {
    try {
      properties.push(parseProperty(line));
    } catch (error) {
      reportUnreadableLine(entry, line, error);
    }
  }

  // Apple and Google put a custom label in a second property of the same group.
  const labelsByGroup = new Map(
    properties
      .filter(({ name, group }) => name === 'x-ablabel' && group)
      .map(({ group, text }) => [
        group,
        text.replace(/^_\$!<(.*)>!\$_$/, '$1'),
      ]),
  );
  let structuredName = '';
  for (const property of properties) {
    const { name, group, typeLabel, text } = property;
    const customLabel = labelsByGroup.get(group);
    if (PROPERTY_READERS.has(name)) {
      PROPERTY_READERS.get(name)(entry, property, customLabel ?? typeLabel);
    } else if (name === 'n') {
      const [last, first, middle, prefix, suffix] = property.components;
      structuredName = joinParts([prefix, first, middle, last, suffix], ' ');
    } else if (!METADATA_PATTERN.test(name)) {
      addExtra(entry, customLabel || getPropertyLabel(name), text);
    }
  }
  entry.name ||= structuredName;
  return entry;
};
