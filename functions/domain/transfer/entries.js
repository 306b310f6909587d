// An entry is one CSV row, vCard or phone contact as read, before any limit applies.

import { capitalizeText, joinParts } from '../text.js';

/**
 * `phones` and `emails` hold `{label, value, heading?}`, `addresses` `{label, value, town}`,
 * `notes` `{body, pinned?, createdAt?}`, and `extras` the `{label, value}` pairs that have no
 * contact field. A non-null `skipReason` means that the entry could not be read.
 */
export const createEntry = (row, fields = {}) => ({
  row,
  name: '',
  company: '',
  source: '',
  need: '',
  phones: [],
  emails: [],
  addresses: [],
  notes: [],
  extras: [],
  appValues: {},
  skipReason: null,
  ...fields,
});

export const isOwnExport = entry => 'kind' in entry.appValues;

export const addExtra = (entry, label, value) => {
  if (value) {
    entry.extras.push({ label, value });
  }
};

/** Sets the single-valued `field`. A second, different value becomes an extra. */
export const addText = (entry, field, label, value) => {
  if (!entry[field]) {
    entry[field] = value;
  } else if (entry[field] !== value) {
    addExtra(entry, label, value);
  }
};

export const addAppField = (entry, appField, text) => {
  const values = appField.parseValues(text);
  if (values) {
    Object.assign(entry.appValues, values);
  } else {
    addExtra(entry, appField.heading, text);
  }
};

/** A contact has no field for a region, postal code or country, so they extend the address text. */
export const addAddress = (
  entry,
  { label = '', fullAddress, street, town = '', region, postalCode, country },
) => {
  const area = joinParts([joinParts([region, postalCode], ' '), country], ', ');
  const value =
    fullAddress ||
    (street ? joinParts([street, area && town, area], ', ') : '');
  if (value || town) {
    entry.addresses.push({ label, value, town });
  }
  if (!value) {
    addExtra(entry, 'Area', area);
  }
};

const capitalizeLabels = details =>
  details.map(detail => ({ ...detail, label: capitalizeText(detail.label) }));

/** Returns the import source for contacts chosen from the phone's address book. */
export const createPhoneSource = phoneContacts => ({
  name: 'Phone contacts',
  rowNoun: 'Contact',
  entries: phoneContacts.map((contact, index) =>
    createEntry(index + 1, {
      name: contact.name,
      company: contact.company,
      phones: capitalizeLabels(contact.phones),
      emails: capitalizeLabels(contact.emails),
      addresses: capitalizeLabels(contact.addresses),
    }),
  ),
});
