import { extractNumber, formatPhone, getDigits } from '../phones.js';
import { foldText, joinParts } from '../text.js';

const listDetails = (primary, others) =>
  primary.value ? [primary, ...others] : others;

/** Returns every `{label, value}` phone of `contact`, the primary one first. */
export const listPhones = contact =>
  listDetails(
    { label: contact.phoneLabel, value: contact.phone },
    contact.morePhones,
  );

/** Returns every `{label, value}` email of `contact`, the primary one first. */
export const listEmails = contact =>
  listDetails(
    { label: contact.emailLabel, value: contact.email },
    contact.moreEmails,
  );

/** Returns every `{label, value, town}` address of `contact`, the primary one first. */
export const listAddresses = contact =>
  listDetails(
    { label: contact.addressLabel, value: contact.address, town: contact.town },
    contact.moreAddresses,
  );

// Two values name the same person, line or mailbox when their keys are equal.

export const getNameKey = name =>
  foldText(name)
    .split(/[\s,.-]+/)
    .filter(Boolean)
    .sort()
    .join(' ');

export const getPhoneKey = phone =>
  getDigits(extractNumber(phone)).replace(/^1(?=\d{10}$)/, '');

export const getEmailKey = email => email.trim().toLowerCase();

/** Returns the keys of all phones and emails of `contact`. */
export const listMatchKeys = contact =>
  [
    ...new Set([
      ...listPhones(contact).map(({ value }) => getPhoneKey(value)),
      ...listEmails(contact).map(({ value }) => getEmailKey(value)),
    ]),
  ].filter(Boolean);

export const formatPhoneOrEmail = ({ phone, email }) =>
  formatPhone(phone) || email;

/** Like `listAddresses`, but includes a town that has no street address. */
export const listLocations = contact =>
  contact.town && !contact.address
    ? [{ label: '', value: '', town: contact.town }, ...contact.moreAddresses]
    : listAddresses(contact);

/** Returns a detail's value, followed by its town unless the value already names it. */
export const formatDetail = ({ value, town }) =>
  town && !value.split(/\s*[,\n]\s*/).includes(town)
    ? joinParts([value, town], ', ')
    : value;
