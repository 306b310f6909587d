import { listAddresses } from '../contacts/details.js';
import { listAddressPatterns } from './addressPatterns.js';
import {
  listNamePatterns,
  listNameWordPatterns,
  markAmbiguousInitials,
} from './namePatterns.js';
import { splitWords } from './wordPatterns.js';

const createMatcher = patterns => {
  const expressions = patterns.map(pattern => new RegExp(pattern));
  return text => {
    const normalizedText = splitWords(text).join(' ');
    return expressions.some(expression => expression.test(normalizedText));
  };
};

/**
 * Returns `findPrivateDetail(text)`, which gives 'full name' or 'street address' when
 * `text` identifies the customer of `job`, and otherwise null. `contact` may be null.
 */
export const createPrivacyCheck = (job, contact) => {
  const contactAddresses = contact ? listAddresses(contact) : [];
  const addresses = new Set([
    job.address,
    ...contactAddresses.map(({ value }) => value),
  ]);
  const hasName = createMatcher(listNamePatterns(contact?.name ?? ''));
  const hasAddress = createMatcher([...addresses].flatMap(listAddressPatterns));

  return text => {
    if (hasName(text) || hasName(markAmbiguousInitials(text))) {
      return 'full name';
    }
    return hasAddress(text) ? 'street address' : null;
  };
};

/** Stricter than the privacy check: true for a first or last name alone, as in "Sample kitchen". */
export const hasNameWord = (text, name) =>
  createMatcher(listNameWordPatterns(name))(text);
