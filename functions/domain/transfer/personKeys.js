import { getNameKey, listMatchKeys } from '../contacts/details.js';

// Records are immutable, so their keys are computed once.
const keysByContact = new WeakMap();

/** Two records with a common person key agree on the name and on a phone or email. */
export const buildPersonKeys = (nameKey, matchKeys) =>
  matchKeys.map(matchKey => `${nameKey}\n${matchKey}`);

/** Returns the `nameKey`, `matchKeys` and `personKeys` of `contact`. */
export const getContactKeys = contact => {
  if (!keysByContact.has(contact)) {
    const nameKey = getNameKey(contact.name);
    const matchKeys = listMatchKeys(contact);
    const personKeys = buildPersonKeys(nameKey, matchKeys);
    keysByContact.set(contact, { nameKey, matchKeys, personKeys });
  }
  return keysByContact.get(contact);
};
