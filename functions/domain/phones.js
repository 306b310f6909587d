import { parsePhoneNumberFromString } from 'libphonenumber-js';

export const DEFAULT_COUNTRY = 'US';
const MIN_DIGIT_COUNT = 3;
const PLAIN_US_NUMBER = /^\(?([2-9]\d\d)\)?[ .-]?(\d{3})[ .-]?(\d{4})$/;

export const getDigits = text => text.replace(/\D/g, '');

// libphonenumber accepts only some of the Unicode space and dash characters.
const normalizeSeparators = text =>
  text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

const parsePhone = text => {
  const phone = parsePhoneNumberFromString(normalizeSeparators(text), {
    defaultCountry: DEFAULT_COUNTRY,
    extract: false,
  });
  return phone?.isPossible() ? phone : null;
};

/** Accepts local and foreign numbers that libphonenumber cannot parse. */
export const isPlausiblePhone = text =>
  getDigits(text).length >= MIN_DIGIT_COUNT && !text.includes('@');

/** Returns the display form of `text`, or `text` itself when it cannot be parsed. */
export const formatPhone = text => {
  // Parsing a screenful of numbers costs as much as searching 10,000 contacts.
  if (PLAIN_US_NUMBER.test(text)) {
    return text.replace(PLAIN_US_NUMBER, '($1) $2-$3');
  }
  const phone = parsePhone(text);
  if (!phone) {
    return normalizeSeparators(text);
  }
  return phone.countryCallingCode === '1'
    ? phone.formatNational()
    : phone.formatInternational();
};

/** Returns the first number in `text`, without any label or extension. */
export const extractNumber = text =>
  normalizeSeparators(text).match(/\+?[ (]?\d[\d ()./-]{2,}/)?.[0] ?? '';

/** Returns the number for a tel: or sms: URI, in E.164 form where possible. */
export const getDialableNumber = text => {
  const number = extractNumber(text);
  return parsePhone(number)?.number ?? number.replace(/[^\d+]/g, '');
};
