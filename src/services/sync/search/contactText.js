import {
  listAddresses,
  listEmails,
} from '../../../../functions/domain/contacts/details';
import { getDigits } from '../../../../functions/domain/phones';
import { normalizeText } from './terms';

const EXCERPT_LEADING_WORD_COUNT = 3;

/** Returns the searchable texts of `contact` other than its name, company and primary phone. */
const listDetailTexts = (records, contact) => {
  const listRelated = collection =>
    records.listRecordsBy(collection, 'contactId', contact.id);
  return [
    contact.need,
    ...contact.morePhones.map(({ label, value }) => `${label} ${value}`),
    ...listEmails(contact).map(({ value }) => value),
    ...listAddresses(contact).map(({ value, town }) =>
      town ? `${value}, ${town}` : value,
    ),
    contact.town,
    ...listRelated('notes').map(({ body }) => body),
    ...listRelated('jobs').map(({ title }) => title),
    ...listRelated('webRequests').map(({ message }) => message),
  ];
};

const getHeadingText = ({ name, company, phone }) =>
  `${name}\n${company}\n${getDigits(phone)}`;

/** Returns everything that a search for `contact` can match, normalized. */
export const buildSearchText = (records, contact) =>
  normalizeText(
    [getHeadingText(contact), ...listDetailTexts(records, contact)].join('\n'),
  );

const countTerms = (text, terms) => {
  const normalizedText = normalizeText(text);
  return terms.filter(term => normalizedText.includes(term)).length;
};

/** Drops the start of a long `line`, so that its first match fits in a row. */
const trimToFirstMatch = (line, terms) => {
  const words = line.trim().split(/\s+/);
  const matchIndex = words.findIndex(word => countTerms(word, terms) > 0);
  return matchIndex > 2 * EXCERPT_LEADING_WORD_COUNT
    ? `…${words.slice(matchIndex - EXCERPT_LEADING_WORD_COUNT).join(' ')}`
    : words.join(' ');
};

/** Returns the line that best explains a match, or '' when the name, company and phone do. */
export const findExcerpt = (records, contact, terms) => {
  const headingText = normalizeText(getHeadingText(contact));
  const otherTerms = terms.filter(term => !headingText.includes(term));
  if (otherTerms.length === 0) {
    return '';
  }
  let best = { line: '', termCount: 0 };
  for (const line of listDetailTexts(records, contact).join('\n').split('\n')) {
    const termCount = countTerms(line, otherTerms);
    if (termCount > best.termCount) {
      best = { line, termCount };
    }
  }
  return trimToFirstMatch(best.line, otherTerms);
};
