import { capitalizeText, foldText } from '../text.js';
import { APP_FIELDS } from './appFields.js';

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

/** Returns the preference of a name heading, 0 being the best, or -1 for another heading. */
export const getNameRank = heading => {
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
