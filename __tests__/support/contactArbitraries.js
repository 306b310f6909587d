import fc from 'fast-check';
import { STAGES } from '../../functions/domain/contacts/stages.js';
import { buildContact } from './contactFiles.js';

// Characters that CSV, vCard or a spreadsheet treats specially.
const LINE_UNITS = [...'abZé7😀,;:"\'\\=+-@^<>|n', ' x'];
const NOTE_UNITS = [
  ...LINE_UNITS,
  '\n',
  '\t',
  '\nNote of 2027-01-02T03:04:05.000Z:\n',
  '\n>Note of 2027-01-02T',
  '\nEND:VCARD\n',
  '\nBEGIN:VCARD\n',
];

const createText = (units, minLength = 0) =>
  fc
    .string({ unit: fc.constantFrom(...units), minLength, maxLength: 12 })
    .map(text => text.trim())
    .filter(text => text.length >= minLength);

const line = createText(LINE_UNITS);
const requiredLine = createText(LINE_UNITS, 1);
const instant = fc.integer({ min: 0, max: 4e12 });
const lineNumber = fc.integer({ min: 10, max: 20 });

/** Values differ within one contact, and often coincide between two. */
const createDetails = (formatValue, { minLength = 0, ...fields } = {}) =>
  fc
    .uniqueArray(
      fc.record({ number: lineNumber, label: line, text: line, ...fields }),
      {
        minLength,
        maxLength: 3,
        selector: ({ number }) => number,
      },
    )
    .map(details =>
      details.map(({ number, text, ...detail }) => ({
        ...detail,
        value: formatValue(number, text),
      })),
    );

export const contactArbitrary = fc
  .record({
    id: fc.uuid(),
    kind: fc.constantFrom('lead', 'customer'),
    name: requiredLine,
    company: line,
    source: line,
    need: createText(NOTE_UNITS),
    stage: fc.constantFrom(null, ...STAGES),
    waitingSince: fc.option(instant),
    followUpOn: fc.constantFrom(null, '2027-03-05', '2027-11-30'),
    archived: fc.boolean(),
    createdAt: instant,
    position: fc.constantFrom(
      {},
      { lat: 39.8, lng: -105.08 },
      { lat: -33.9, lng: 0 },
    ),
    phones: createDetails(number => `+1 303-555-01${number}`, { minLength: 1 }),
    emails: createDetails(number => `person${number}@example.com`),
    addresses: createDetails((number, text) => `${number} Elm${text}\nUnit 2`, {
      town: line,
    }),
  })
  .map(({ id, position, phones, emails, addresses, ...fields }) =>
    buildContact(id, {
      ...fields,
      ...position,
      phone: phones[0].value,
      phoneLabel: phones[0].label,
      morePhones: phones.slice(1),
      email: emails[0]?.value ?? '',
      emailLabel: emails[0]?.label ?? '',
      moreEmails: emails.slice(1),
      address: addresses[0]?.value ?? '',
      addressLabel: addresses[0]?.label ?? '',
      town: addresses[0]?.town ?? fields.source,
      moreAddresses: addresses.slice(1),
    }),
  );

export const notesArbitrary = fc
  .uniqueArray(
    fc.record({
      body: createText(NOTE_UNITS, 1),
      pinned: fc.boolean(),
      createdAt: instant,
    }),
    { maxLength: 3, selector: ({ createdAt }) => createdAt },
  )
  .map(notes =>
    [...notes].sort((first, second) => first.createdAt - second.createdAt),
  );
