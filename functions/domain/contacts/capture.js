import { findPhoneNumbersInText } from 'libphonenumber-js';
import { isValidEmail } from '../fields.js';
import { DEFAULT_COUNTRY, formatPhone } from '../phones.js';
import { getEmailKey, getPhoneKey, listMatchKeys } from './details.js';

const EMAIL_CANDIDATE = /\w[\w.%+'-]{0,63}@[\w-]+(\.[\w-]+)+/g;
// Seven-digit numbers and unassigned area codes, which libphonenumber does not report.
const US_PHONE_CANDIDATE =
  /(\(\d{3}\) ?|\b\d{3}[ .-])?\b\d{3}[ .-]\d{4}\b|\b\d{10}\b/;
const INTRODUCTION =
  /\b(?:[Tt]his is|[Mm]y name is) ([A-ZÀ-Þ][A-Za-zÀ-ž'’-]+(?: [A-ZÀ-Þ][A-Za-zÀ-ž'’-]+)?)/;

const findPhone = text => {
  const [match] = findPhoneNumbersInText(text, DEFAULT_COUNTRY);
  return formatPhone(
    match
      ? text.slice(match.startsAt, match.endsAt)
      : (text.match(US_PHONE_CANDIDATE)?.[0] ?? ''),
  );
};

/** Returns the first `{name, phone, email}` in a text message; each is '' when absent. */
export const extractContactFields = text => ({
  name: text.match(INTRODUCTION)?.[1] ?? '',
  phone: findPhone(text),
  email: text.match(EMAIL_CANDIDATE)?.find(isValidEmail) ?? '',
});

/** Returns `query` as the one contact field that it looks like. */
export const convertQueryToFields = query => {
  if (query.includes('@')) {
    return { email: query };
  }
  return /^[\d\s()+.-]+$/.test(query) ? { phone: query } : { name: query };
};

/** Returns the fields that add the typed details to `contact`, without replacing or repeating any. */
export const getAddedDetailFields = (contact, { phone, email }) => {
  const knownKeys = listMatchKeys(contact);
  const getFields = (value, key, primaryField, listField) => {
    if (!value || knownKeys.includes(key)) {
      return {};
    }
    return contact[primaryField]
      ? { [listField]: [...contact[listField], { label: '', value }] }
      : { [primaryField]: value };
  };
  return {
    ...getFields(phone, getPhoneKey(phone), 'phone', 'morePhones'),
    ...getFields(email, getEmailKey(email), 'email', 'moreEmails'),
  };
};
