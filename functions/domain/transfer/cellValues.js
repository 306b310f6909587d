import { getPhoneKey } from '../contacts/details.js';
import { isValidEmail } from '../fields.js';
import { MAX_LENGTH } from '../limits.js';
import { getDigits, isPlausiblePhone } from '../phones.js';

/** Google joins several values in one cell with this. */
export const GOOGLE_SEPARATOR = ':::';
/** Cells that a spreadsheet would evaluate, and cells that look like their escaped form. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
/** A long number that a spreadsheet has rounded, such as 3.03556E+09. */
export const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+?\d+$/i;

const FULL_NUMBER_DIGIT_COUNT = 7;
const DATE_OR_TIME_PATTERN =
  /\d \d\d?:\d\d|^\d{4}-\d\d-\d\d($|T)|^\d\d?\/\d\d?\/\d{2,4}$/;
const PHONE_SEPARATOR_PATTERN = /([,;|/\n]|\bor\b)/i;
const SPACE_BEFORE_LABEL_PATTERN = /(\d) +(?=[a-z][a-z .]{0,20}:)/gi;
const LABELLED_PHONE_PATTERN = /^([a-z][a-z .]{0,20}):\s*(\S[^]*)$/i;
const EMAIL_SEPARATOR_PATTERN = /mailto:|\s\/\s|[\s,;:<>]/i;

/** Trims `cell` and removes the escapes that make a spreadsheet treat it as text. */
export const cleanCell = cell => {
  const text = cell.trim();
  if (text.startsWith("'") && FORMULA_PATTERN.test(text)) {
    return text.slice(1);
  }
  return text.startsWith('="')
    ? text.replace(/^="([\d ()+.-]+)"$/, '$1')
    : text;
};

const hasFullNumber = text => getDigits(text).length >= FULL_NUMBER_DIGIT_COUNT;

/** Returns whether the contact form accepts `text` as a phone. */
export const isStorablePhone = text =>
  text.length <= MAX_LENGTH.phone && isPlausiblePhone(text);

/** Stricter than `isStorablePhone`: dates, remarks and report footers also contain digits. */
export const isImportablePhone = text => {
  const digits = getPhoneKey(text);
  return (
    isStorablePhone(text) &&
    (/[a-z]/i.test(text) ? hasFullNumber(digits) : digits !== '') &&
    !DATE_OR_TIME_PATTERN.test(text) &&
    !SCIENTIFIC_NOTATION_PATTERN.test(text)
  );
};

/** Stricter than `isImportablePhone`, for a cell whose column has no known heading. */
export const isPhoneLike = text =>
  /^[+(\d][\d\s().+-]+$/.test(text) &&
  hasFullNumber(text) &&
  isImportablePhone(text);

export const isContactDetail = text => isValidEmail(text) || isPhoneLike(text);

/** Splits only between full numbers, so "555-0142, ext. 3" and "030/5550142" stay whole. */
const splitNumbers = text => {
  const [firstPart, ...parts] = text
    .replace(SPACE_BEFORE_LABEL_PATTERN, '$1\n')
    .split(PHONE_SEPARATOR_PATTERN);
  const numbers = [];
  let number = firstPart;
  for (let index = 0; index < parts.length; index += 2) {
    const part = parts[index + 1];
    if (hasFullNumber(part) && hasFullNumber(number)) {
      numbers.push(number);
      number = part;
    } else {
      number += parts[index] + part;
    }
  }
  return [...numbers, number];
};

/** Returns the `{label?, value}` phones of a cell such as "Mobile: 555-0142, Work: 555-0143". */
export const splitPhoneCell = cell =>
  cell
    .split(GOOGLE_SEPARATOR)
    .flatMap(splitNumbers)
    .map(part => {
      // A numeric cell may have been saved with decimals, or as text with an apostrophe.
      const text = part.trim().replace(/^'?(\d{7,})(\.0+)?$/, '$1');
      const [, label, value = text] = text.match(LABELLED_PHONE_PATTERN) ?? [];
      return { label: /^phone$/i.test(label) ? '' : label, value };
    });

/** Returns the `{value}` emails of a cell, and the whole cell too if it holds other text. */
export const splitEmailCell = cell => {
  const tokens = cell.split(EMAIL_SEPARATOR_PATTERN).filter(Boolean);
  const emails = tokens.filter(isValidEmail);
  const values = emails.length === tokens.length ? emails : [...emails, cell];
  return values.map(value => ({ value }));
};
