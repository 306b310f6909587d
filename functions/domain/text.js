// Latin letters that Unicode normalization does not decompose.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
};
const REPLACED_LETTERS = /[ßæðøþđħıłœ]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’ʼ]/g;
const NON_ASCII = /[\u0080-\uffff]/;

/** Lower-cases `text` and removes accents and apostrophes, for comparison and search. */
export const foldText = text => {
  const lowerCased = text.toLowerCase().replace(APOSTROPHES, '');
  if (!NON_ASCII.test(lowerCased)) {
    return lowerCased;
  }
  return lowerCased
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter]);
};

/** Returns a URL path segment, which is empty when `text` has no Latin letter or digit. */
export const buildSlug = (text, maxLength = 60) =>
  foldText(text)
    .replace(/&/g, ' and ')
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, maxLength)
    .replace(/^-|-$/g, '');

/** Returns "1,250". Avoids `toLocaleString`, which builds a formatter on each call in Hermes. */
export const formatNumber = integer =>
  String(integer).replace(/\B(?=(\d{3})+$)/g, ',');

/** Returns "1 note" or "3 notes". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

/** Returns `text` on one line, with single spaces. */
export const collapseWhitespace = text => text.replace(/\s+/g, ' ').trim();

/** Returns `text` on one line of at most `maxLength` UTF-16 units, cut after a word where possible. */
export const truncateText = (text, maxLength) => {
  const line = collapseWhitespace(text);
  if (line.length <= maxLength) {
    return line;
  }
  const spaceIndex = line.lastIndexOf(' ', maxLength - 1);
  const endIndex = spaceIndex > maxLength / 2 ? spaceIndex : maxLength - 1;
  // Drops trailing punctuation and the first half of a split surrogate pair.
  return `${line.slice(0, endIndex).replace(/[.,;:\ud800-\udbff]$/, '')}…`;
};

/** Joins the non-empty `parts`. */
export const joinParts = (parts, separator) =>
  parts.filter(Boolean).join(separator);

export const capitalizeText = text =>
  text.charAt(0).toUpperCase() + text.slice(1);
