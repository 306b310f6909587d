import { groupBy } from '../arrays.js';
import { foldText, joinParts } from '../text.js';
import {
  GOOGLE_SEPARATOR,
  splitEmailCell,
  splitPhoneCell,
} from './cellValues.js';
import {
  addAddress,
  addAppField,
  addExtra,
  addText,
  createEntry,
  isOwnExport,
} from './entries.js';
import { parseNotes } from './noteText.js';

const NAME_PARTS = ['firstName', 'middleName', 'lastName'];
const ADDRESS_PARTS = [
  'addressLabel',
  'fullAddress',
  'street',
  'town',
  'region',
  'postalCode',
  'country',
];

// What Google and Outlook write in a field that the user never set, by lower-case heading.
const UNSET_VALUES = new Map([
  ['labels', '* mycontacts'],
  ['group membership', '* mycontacts'],
  ['anniversary', '0/0/00'],
  ['birthday', '0/0/00'],
  ['gender', 'unspecified'],
  ['priority', 'normal'],
  ['private', 'false'],
  ['sensitivity', 'normal'],
]);

/** Removes Google's mark of a primary value, and Outlook's email transport. */
const cleanLabel = (text = '') => text.replace(/^\*( |$)|^SMTP$/i, '');

const isLabelOf = (labelColumn, column) =>
  labelColumn.field === `${column.field}Label` &&
  labelColumn.group === column.group;

const createExtraReader = heading => {
  const unsetValue = UNSET_VALUES.get(heading.toLowerCase());
  return (entry, cell) =>
    addExtra(entry, heading, cell.toLowerCase() === unsetValue ? '' : cell);
};

const createDetailReader = (column, columns, listName, splitCell) => {
  const labelColumn = columns.find(other => isLabelOf(other, column));
  return (entry, cell, cells) => {
    const cellLabel = cleanLabel(cells[labelColumn?.index]);
    for (const { label = cellLabel, value } of splitCell(cell)) {
      entry[listName].push(
        label
          ? { label, value }
          : { label: column.label, value, heading: column.heading },
      );
    }
  };
};

/** Returns `readCell(entry, cell, cells)`, or null for a column that is read with others. */
const createCellReader = (column, columns) => {
  const { field, heading } = column;
  switch (field) {
    case 'name':
    case 'company':
    case 'source':
    case 'need':
      return (entry, cell) => addText(entry, field, heading, cell);
    case 'phone':
      return createDetailReader(column, columns, 'phones', splitPhoneCell);
    case 'email':
      return createDetailReader(column, columns, 'emails', splitEmailCell);
    case 'notes':
      return (entry, cell) => entry.notes.push(...parseNotes(cell));
    case 'appField':
      return (entry, cell) => addAppField(entry, column.appField, cell);
    case 'phoneLabel':
    case 'emailLabel':
      return columns.some(other => isLabelOf(column, other))
        ? null
        : createExtraReader(heading);
    case 'extra':
      return createExtraReader(heading);
    default:
      return null;
  }
};

/** Returns the columns of each address. Without a street of its own, a plain "City" joins the first street. */
const groupAddressColumns = columns => {
  const streetGroups = columns
    .filter(({ field }) => field === 'street')
    .map(({ group }) => group);
  const defaultGroup = streetGroups.includes('') ? '' : streetGroups[0];
  const addressColumns = columns.filter(({ field }) =>
    ADDRESS_PARTS.includes(field),
  );
  return [
    ...groupBy(addressColumns, ({ group }) => group || defaultGroup).values(),
  ];
};

/** Curbcard's own export has one address in a cell, whatever text it contains. */
const splitAddressCell = (entry, cell = '') =>
  isOwnExport(entry) ? [cell] : cell.split(GOOGLE_SEPARATOR);

const readAddresses = (entry, cells, addressColumns) => {
  const addresses = [];
  for (const { index, field } of addressColumns) {
    splitAddressCell(entry, cells[index]).forEach((part, addressIndex) => {
      addresses[addressIndex] ??= {};
      const address = addresses[addressIndex];
      address[field] = joinParts([address[field], part.trim()], ', ');
    });
  }
  for (const address of addresses) {
    const label =
      cleanLabel(address.addressLabel ?? addresses[0].addressLabel) ||
      addressColumns[0].label;
    addAddress(entry, { ...address, label });
  }
};

/** A display name is often the company, so a person whom it does not name is kept as an extra. */
const readNameParts = (entry, parts) => {
  const foldedName = foldText(entry.name);
  if (parts.some(part => part && !foldedName.includes(foldText(part)))) {
    addText(entry, 'name', 'Contact person', joinParts(parts, ' '));
  }
};

const getSkipReason = ({ row, cells }, header) => {
  if (header && row < header.row) {
    return 'This row is above the column headings';
  }
  if (header && cells.slice(header.cellCount).some(Boolean)) {
    return 'This row has more values than there are columns. Put quotation marks around any value that contains the separator';
  }
  return null;
};

/** Returns a function that converts one of `readCsv`'s rows to an entry. */
export const createRowReader = ({ columns, header }) => {
  const cellReaders = columns
    .map(column => ({
      index: column.index,
      readCell: createCellReader(column, columns),
    }))
    .filter(({ readCell }) => readCell);
  const nameColumns = NAME_PARTS.flatMap(part =>
    columns.filter(({ field }) => field === part),
  );
  const addressGroups = groupAddressColumns(columns);

  return ({ row, cells }) => {
    const entry = createEntry(row, {
      skipReason: getSkipReason({ row, cells }, header),
    });
    for (const { index, readCell } of cellReaders) {
      if (cells[index]) {
        readCell(entry, cells[index], cells);
      }
    }
    readNameParts(
      entry,
      nameColumns.map(({ index }) => cells[index]),
    );
    for (const addressColumns of addressGroups) {
      readAddresses(entry, cells, addressColumns);
    }
    return entry;
  };
};
