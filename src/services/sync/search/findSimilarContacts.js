import {
  getEmailKey,
  getPhoneKey,
  listMatchKeys,
} from '../../../../functions/domain/contacts/details';
import { getSearchIndex } from './SearchIndex';
import { includesAllTerms, normalizeText, parseTerms } from './terms';

const MAX_MATCH_COUNT = 3;
const MIN_NAME_LENGTH = 3;
// A local number without its area code.
const MIN_KEY_LENGTH = 7;

/** Returns the contacts that a partly typed person may be, archived ones included. Phone and email matches come first. */
export const findSimilarContacts = (records, { name, phone, email }) => {
  const findContacts = (terms, filter) =>
    terms.length > 0
      ? getSearchIndex(records).findContacts({
          terms,
          filter,
          limit: MAX_MATCH_COUNT,
        })
      : [];

  const keyMatches = [getPhoneKey(phone), getEmailKey(email)]
    .filter(key => key.length >= MIN_KEY_LENGTH)
    .flatMap(key =>
      findContacts([normalizeText(key)], contact =>
        listMatchKeys(contact).some(matchKey => matchKey.includes(key)),
      ),
    );
  const nameTerms =
    name.trim().length >= MIN_NAME_LENGTH ? parseTerms(name) : [];
  const nameMatches = findContacts(nameTerms, contact =>
    includesAllTerms(normalizeText(contact.name), nameTerms),
  );
  return [...new Set([...keyMatches, ...nameMatches])].slice(
    0,
    MAX_MATCH_COUNT,
  );
};
