import Papa from 'papaparse';
import { splitIntoBatches } from '../arrays.js';
import { listEmails, listLocations, listPhones } from '../contacts/details.js';
import { APP_FIELDS } from './appFields.js';
import { FORMULA_PATTERN } from './cellValues.js';
import { serializeNotes } from './noteText.js';
import { mapInSlices } from '../slices.js';

const ROWS_PER_BATCH = 50;

// The headings follow Google Contacts, whose layout other apps also read.
const DETAIL_LISTS = [
  {
    noun: 'Phone',
    listDetails: listPhones,
    parts: { Label: 'label', Value: 'value' },
  },
  {
    noun: 'E-mail',
    listDetails: listEmails,
    parts: { Label: 'label', Value: 'value' },
  },
  {
    noun: 'Address',
    listDetails: listLocations,
    parts: { Label: 'label', Street: 'value', City: 'town' },
  },
];

const listDetailColumns = (contacts, { noun, listDetails, parts }) => {
  const detailCount = contacts.reduce(
    (maxCount, contact) => Math.max(maxCount, listDetails(contact).length),
    1,
  );
  return Array.from({ length: detailCount }, (_, index) =>
    Object.entries(parts).map(([suffix, key]) => ({
      heading: `${noun} ${index + 1} - ${suffix}`,
      formatText: contact => listDetails(contact)[index]?.[key] ?? '',
    })),
  ).flat();
};

const serializeRows = rows =>
  `${Papa.unparse(rows, {
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet set to another delimiter must not start a cell inside a value.
    quotes: cell => /[;\t]/.test(cell),
  })}\r\n`;

/** Returns the CSV text of `contacts`, each with its `notes`. The BOM makes Excel read UTF-8. */
export const writeCsv = async contacts => {
  const columns = [
    { heading: 'Name', formatText: contact => contact.name },
    { heading: 'Company', formatText: contact => contact.company },
    ...DETAIL_LISTS.flatMap(list => listDetailColumns(contacts, list)),
    { heading: 'Source', formatText: contact => contact.source },
    { heading: 'What They Need', formatText: contact => contact.need },
    { heading: 'Notes', formatText: contact => serializeNotes(contact.notes) },
    ...APP_FIELDS,
  ];
  const buildRow = contact => columns.map(column => column.formatText(contact));
  const batches = await mapInSlices(
    splitIntoBatches(contacts, ROWS_PER_BATCH),
    batch => serializeRows(batch.map(buildRow)),
  );
  const header = serializeRows([columns.map(({ heading }) => heading)]);
  return Papa.BYTE_ORDER_MARK + header + batches.join('');
};
