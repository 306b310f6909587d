import { includesAllTerms, includesAnyTerm } from './terms';

/**
 * Returns the best `limit` contacts of `entries` that have all `terms` and pass `filter`. Names in
 * which each term starts a word come first, then names that hold any term, then the other
 * matches. Each rank keeps the order of `entries`.
 */
export const rankContacts = (entries, { terms, filter, limit }) => {
  const prefixes = terms.map(term => ` ${term}`);
  const prefixMatches = [];
  const partialNameMatches = [];
  const otherMatches = [];
  let matchCount = 0;

  for (const entry of entries) {
    // Once the page is full only a name match can enter it, and a name is quick to scan.
    const canEnterPage =
      matchCount < limit || includesAnyTerm(entry.nameText, terms);
    if (
      !canEnterPage ||
      !includesAllTerms(entry.text, terms) ||
      !filter(entry.contact)
    ) {
      continue;
    }
    matchCount += 1;
    if (includesAllTerms(entry.nameText, prefixes)) {
      prefixMatches.push(entry.contact);
    } else if (includesAnyTerm(entry.nameText, terms)) {
      partialNameMatches.push(entry.contact);
    } else {
      otherMatches.push(entry.contact);
    }
    if (prefixMatches.length === limit) {
      break;
    }
  }
  return prefixMatches.concat(partialNameMatches, otherMatches).slice(0, limit);
};
