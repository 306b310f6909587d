// A column is `{index, heading, sample, field, group, label}`. Columns with the same
// `group` describe one phone, email or address, and `label` is that detail's default label.
import { isValidEmail } from '../fields.js';
import { foldText } from '../text.js';
import { APP_FIELDS } from './appFields.js';
import { isPhoneLike } from './cellValues.js';
import { capitalizeText } from './entries.js';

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

/** Returns lower-case words and numbers: "E-mail_Address2" becomes "email address 2". */
export const normalizeHeading = heading =>
  (foldText(heading).match(/[a-z]+|\d+/g) ?? [])
    .join(' ')
    .replace(/\be mail/, 'email')
    .replace(/ s\b/g, '');

// Patterns for the whole heading without spaces. Name patterns are in order of preference.
const NAME_PATTERNS = [
  /^(customer|client)?displayname$/,
  /^(customer|client)s?(full)?(name)?$/,
  /^names?$/,
  /^fullname$/,
  /^(contact|lead|person)(name|person)?$/,
];

const TEXT_FIELD_PATTERNS = Object.entries({
  firstName: /^(customer|client|contact)?(first(name)?|(given|fore|f)name)$/,
  middleName: /^(middle(name|initial)?|additionalname|mi)$/,
  lastName: /^(customer|client|contact)?(last(name)?|(family|sur|l)name)$/,
  company: /^(company|business|organi[sz]ation1?)(name)?$/,
  source: /^(lead|referral)?source$/,
  need: /^(whatthey)?needs?$/,
  notes: /^(customer|client)?(notes?|comments?|remarks?|memo)\d*$/,
  extra: /^email\d*displayname$/,
});

const DETAIL_FIELD_PATTERNS = Object.entries({
  phone:
    /phones?(number|no)?\b|\b(mobile|mob|cell|tel|ph|fax|pager)(number)?\b|^((home|work|contact) ?)?numbers?$/,
  email: /emails?(address)?\b|^mail$/,
});

const ADDRESS_FIELD_PATTERNS = Object.entries({
  street:
    /(street ?(address)?|(extended )?address|addr|po ?box|unit|apt|suite)( ?line)?( \d)?$/,
  town: /(city|town|suburb)( city| town)?$/,
  region: /(state|province)( province)?$|region$/,
  postalCode: /(zip ?(postal)?|postal|post) ?(code)?$/,
  country: /country( region)?$/,
  fullAddress: /formatted$/,
});

const ADDRESS_PREFIX_PATTERN =
  /^((home|work|business|other|billing|shipping|service|mailing|postal|job|site|property|customer|client|primary|main|full|address|\d) ?)*$/;
const LABEL_SUFFIX_PATTERN = / (label|type)$/;
const LABEL_WORD_PATTERN =
  /\b(mobile|cell|home|work|business|office|main|other|assistant|fax|pager|billing|shipping|service|mailing)\b/g;

const APP_FIELDS_BY_KEY = new Map(
  APP_FIELDS.map(appField => [normalizeHeading(appField.heading), appField]),
);

const getLabel = key =>
  capitalizeText((key.match(LABEL_WORD_PATTERN) ?? []).join(' '));

const getNameRank = heading => {
  const compactKey = normalizeHeading(heading).replace(/ /g, '');
  return NAME_PATTERNS.findIndex(pattern => pattern.test(compactKey));
};

const findField = (fieldPatterns, key) =>
  fieldPatterns.find(([, pattern]) => pattern.test(key))?.[0];

const recognizeDetail = key => {
  const field = findField(DETAIL_FIELD_PATTERNS, key);
  return (
    field && {
      field: LABEL_SUFFIX_PATTERN.test(key) ? `${field}Label` : field,
      group: key.replace(/ (label|type|value|address|number)$/, ''),
      label: getLabel(key),
    }
  );
};

const recognizeAddressPart = key => {
  const describePart = (field, prefix) => ({
    field,
    group: prefix.replace('address', '').trim(),
    label: getLabel(prefix),
  });
  if (/^address( \d+)? (label|type)$/.test(key)) {
    return describePart('addressLabel', key.replace(LABEL_SUFFIX_PATTERN, ''));
  }
  for (const [field, pattern] of ADDRESS_FIELD_PATTERNS) {
    const prefix = key.replace(pattern, '');
    if (prefix !== key && ADDRESS_PREFIX_PATTERN.test(prefix)) {
      return describePart(field, prefix);
    }
  }
  return null;
};

/** Returns the column properties that `heading` implies, or null for an unknown heading. */
export const recognizeHeading = heading => {
  const key = normalizeHeading(heading);
  if (APP_FIELDS_BY_KEY.has(key)) {
    return { field: 'appField', appField: APP_FIELDS_BY_KEY.get(key) };
  }
  const field =
    getNameRank(heading) >= 0
      ? 'name'
      : findField(TEXT_FIELD_PATTERNS, key.replace(/ /g, ''));
  return field
    ? { field }
    : (recognizeDetail(key) ?? recognizeAddressPart(key));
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
  const [, ...secondaryNameColumns] = columns
    .filter(({ field, sample }) => field === 'name' && sample)
    .sort(
      (first, second) =>
        getNameRank(first.heading) - getNameRank(second.heading),
    );
  for (const column of secondaryNameColumns) {
    column.field = 'extra';
  }
  assignFieldsByContent(columns, samplesByColumn);
  return columns;
};
