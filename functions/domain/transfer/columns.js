// A column is `{index, heading, sample, field, group, label}`. Columns with the same
// `group` describe one phone, email or address, and `label` is that detail's default label.
import { isValidEmail } from '../fields.js';
import { isContactDetail, isPhoneLike } from './cellValues.js';
import { getNameRank, normalizeHeading, recognizeHeading } from './headings.js';

/** The fields that the user can give a column. */
export const SELECTABLE_FIELD_LABELS = {
  name: 'Name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  company: 'Company',
  phone: 'Phone',
  email: 'Email',
  street: 'Address',
  town: 'Town',
  region: 'State',
  postalCode: 'ZIP code',
  country: 'Country',
  source: 'Source',
  need: 'What they need',
  notes: 'Its own note',
  extra: 'Line in a note',
};

export const FIELD_LABELS = {
  ...SELECTABLE_FIELD_LABELS,
  phoneLabel: 'Phone label',
  emailLabel: 'Email label',
  addressLabel: 'Address label',
  fullAddress: 'Full address',
  appField: 'Curbcard detail',
};

/** Each rule applies only when no heading gave any of its `fields`, and assigns the first. */
const CONTENT_RULES = [
  { fields: ['email'], isMatch: isValidEmail },
  { fields: ['phone'], isMatch: isPhoneLike },
  {
    fields: ['name', 'firstName', 'lastName', 'company'],
    isMatch: text => !/[\d@]/.test(text),
  },
  {
    fields: ['street'],
    isMatch: text => /^\d+[a-z]? \S+ [a-z]{2}/i.test(text),
  },
];
const NUMERIC_HEADING_PATTERN =
  /\b(id|account|invoice|order|job|ref|tax|balance|total|amount|date)\b/;

const assignFieldsByContent = (columns, samplesByColumn) => {
  for (const { fields, isMatch } of CONTENT_RULES) {
    const isCandidate = ({ field, heading, index }) =>
      field === 'extra' &&
      !NUMERIC_HEADING_PATTERN.test(normalizeHeading(heading)) &&
      samplesByColumn[index].filter(isMatch).length >
        samplesByColumn[index].length / 2;
    const column =
      !columns.some(({ field }) => fields.includes(field)) &&
      columns.find(isCandidate);
    if (column) {
      column.field = fields[0];
    }
  }
};

/** Leaves at most one name column. "Customer #" and "Contact" may hold numbers or phones instead. */
const chooseNameColumn = (columns, samplesByColumn) => {
  const listColumns = field =>
    columns.filter(column => column.field === field && column.sample);
  for (const column of listColumns('name')) {
    const samples = samplesByColumn[column.index];
    if (
      normalizeHeading(column.heading) === 'contact' &&
      samples.some(isContactDetail)
    ) {
      column.field = 'phone';
    } else if (column.heading.includes('#')) {
      column.field = 'extra';
    }
  }
  const [nameColumn, ...otherColumns] = listColumns('name').sort(
    (first, second) => getNameRank(first.heading) - getNameRank(second.heading),
  );
  for (const column of otherColumns) {
    column.field = 'extra';
  }

  const [lastNameColumn] = listColumns('lastName');
  const holdsFirstNames =
    nameColumn &&
    lastNameColumn &&
    !columns.some(({ field }) => field === 'firstName') &&
    !nameColumn.sample.includes(lastNameColumn.sample);
  if (holdsFirstNames) {
    nameColumn.field = 'firstName';
  }
};

/** Returns the columns for `headings`. `samplesByColumn` holds some non-empty cells of each. */
export const recognizeColumns = (headings, samplesByColumn) => {
  const columns = headings.map((heading, index) => ({
    index,
    heading: heading || `Column ${index + 1}`,
    sample: samplesByColumn[index][0] ?? '',
    field: 'extra',
    group: '',
    label: '',
    ...recognizeHeading(heading),
  }));
  chooseNameColumn(columns, samplesByColumn);
  assignFieldsByContent(columns, samplesByColumn);
  return columns;
};
