import { findPhoneNumbersInText } from 'libphonenumber-js';
import { isValidEmail } from '../fields.js';
import { DEFAULT_COUNTRY, formatPhone } from '../phones.js';
import { foldText } from '../text.js';
import {
  getEmailKey,
  getPhoneKey,
  listAddresses,
  listEmails,
  listPhones,
} from './details.js';
import { hasOpenStage } from './stages.js';

const EMAIL_CANDIDATE = /\w[\w.%+'-]{0,63}@[\w-]+(\.[\w-]+)+/g;
// Seven-digit numbers and unassigned area codes, which libphonenumber does not report.
const US_PHONE_CANDIDATE =
  /(\(\d{3}\) ?|\b\d{3}[ .-])?\b\d{3}[ .-]\d{4}\b|\b\d{10}\b/;
const WORD = /[a-z]{2,}/gi;
const MIN_MESSAGE_WORD_COUNT = 2;
const MAX_SUGGESTED_TITLE_LENGTH = 60;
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

const DETAIL_TYPES = [
  {
    field: 'phone',
    labelField: 'phoneLabel',
    listField: 'morePhones',
    listDetails: listPhones,
    getKey: getPhoneKey,
  },
  {
    field: 'email',
    labelField: 'emailLabel',
    listField: 'moreEmails',
    listDetails: listEmails,
    getKey: getEmailKey,
  },
  {
    field: 'address',
    labelField: 'addressLabel',
    listField: 'moreAddresses',
    listDetails: listAddresses,
    getKey: foldText,
  },
];

/** Returns the fields that add the `typed` details to `contact`, without replacing or repeating any. */
export const getAddedDetailFields = (contact, typed) => {
  const fields = Object.fromEntries(
    ['company', 'source', 'town']
      .filter(field => typed[field] && !contact[field])
      .map(field => [field, typed[field]]),
  );
  for (const {
    field,
    labelField,
    listField,
    listDetails,
    getKey,
  } of DETAIL_TYPES) {
    const knownKeys = listDetails(contact).map(({ value }) => getKey(value));
    const added = listDetails(typed).filter(
      ({ value }) => value && !knownKeys.includes(getKey(value)),
    );
    if (added.length > 0 && !contact[field]) {
      const { value, label, town } = added.shift();
      Object.assign(
        fields,
        { [field]: value, [labelField]: label },
        town && { town },
      );
    }
    if (added.length > 0) {
      fields[listField] = [...contact[listField], ...added];
    }
  }
  return fields;
};

/** Returns the fields that swap the primary phone or email of `contact` with `contact[listField][index]`. */
export const getPromotedDetailFields = (contact, listField, index) => {
  const { field, labelField } = DETAIL_TYPES.find(
    type => type.listField === listField,
  );
  const promoted = contact[listField][index];
  const demoted = { label: contact[labelField], value: contact[field] };
  return {
    [field]: promoted.value,
    [labelField]: promoted.label,
    [listField]: contact[listField]
      .map(detail => (detail === promoted ? demoted : detail))
      .filter(({ value }) => value),
  };
};

/** Returns whether `text` is a sentence with a phone or email in it, and not one field's value. */
export const isMessageWithDetails = text => {
  if ((text.match(WORD)?.length ?? 0) < MIN_MESSAGE_WORD_COUNT) {
    return false;
  }
  const { phone, email } = extractContactFields(text);
  return Boolean(phone || email);
};

/** Returns the open need of `contact` as the title of a quote or job, or '' when it reads like a message. */
export const suggestTitle = contact =>
  contact &&
  hasOpenStage(contact) &&
  contact.need.length <= MAX_SUGGESTED_TITLE_LENGTH &&
  !contact.need.includes('\n') &&
  !isMessageWithDetails(contact.need)
    ? contact.need
    : '';
