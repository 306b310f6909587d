import { foldText } from '../../../../functions/domain/text';

const DIGIT_SEPARATORS = /(\d)[ ()./\u2010-\u2015-]+(?=\d)/g;
// "+1" anywhere, or a "1" before a whole ten-digit number.
const US_COUNTRY_CODE = /(^|\s)(\+1|1(?=([ ().-]*\d){10}(?!\d)))/g;
const OUTER_PUNCTUATION = /^[()+.,#"“-]+|[()+.,"”-]+$/g;

/** Folds `text` and joins its digit groups, so a number matches however it is punctuated. */
export const normalizeText = text =>
  foldText(text).replace(DIGIT_SEPARATORS, '$1');

/** Returns the normalized words of `query`, longest first because those reject a contact soonest. */
export const parseTerms = query =>
  foldText(query)
    .replace(US_COUNTRY_CODE, ' ')
    .split(/\s+/)
    .map(word => normalizeText(word).replace(OUTER_PUNCTUATION, ''))
    .filter(Boolean)
    .sort((first, second) => second.length - first.length);

/** Runs once per contact per keystroke; without a JIT, an indexed loop is faster than `every`. */
export const includesAllTerms = (text, terms) => {
  for (let index = 0; index < terms.length; index += 1) {
    if (!text.includes(terms[index])) {
      return false;
    }
  }
  return true;
};

export const includesAnyTerm = (text, terms) => {
  for (let index = 0; index < terms.length; index += 1) {
    if (text.includes(terms[index])) {
      return true;
    }
  }
  return false;
};
