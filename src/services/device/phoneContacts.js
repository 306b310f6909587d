import {
  Contact,
  ContactField,
  ContactsSortOrder,
  requestPermissionsAsync,
} from 'expo-contacts';

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
];

const convertEntries = (entries, convertEntry) =>
  (entries ?? [])
    .map(entry => ({ label: entry.label ?? '', ...convertEntry(entry) }))
    .filter(({ value }) => value);

const convertContact = contact => ({
  id: contact.id,
  name: contact.fullName || contact.company || '',
  company: contact.company ?? '',
  phones: convertEntries(contact.phones, ({ number }) => ({ value: number })),
  emails: convertEntries(contact.emails, ({ address }) => ({ value: address })),
  addresses: convertEntries(contact.addresses, ({ street, city }) => ({
    value: street,
    town: city ?? '',
  })),
});

export const phoneContacts = {
  /** Returns the phone's address book, or null if permission is denied. */
  async listContacts() {
    const { granted } = await requestPermissionsAsync();
    if (!granted) {
      return null;
    }
    const contacts = await Contact.getAllDetails(FIELDS, {
      sortOrder: ContactsSortOrder.GivenName,
    });
    return contacts.map(convertContact);
  },
};
