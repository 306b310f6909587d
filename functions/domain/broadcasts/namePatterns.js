import {
  buildAlternation,
  buildPhrasePattern,
  buildWordPattern,
  splitWords,
} from './wordPatterns.js';

const TITLES = splitWords('mr mrs ms miss mx dr rev jr sr ii iii the family');

/** Names that a post about a job is likely to use as ordinary words. */
const AMBIGUOUS_NAMES = splitWords(
  `art bill black brown chase chip clay customer drew grant gray green jack
   mark mason max may owner pat ray rich rod rose rusty sandy stone tenant
   van white will wood`,
);

// Chinese, Japanese, Korean and Thai text has no space after a name.
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u9fff]/;
// A possessive, a plural, or the digits of an email address.
const NAME_SUFFIX = '(?:e?s|\\d+)?';
const MIDDLE_INITIAL = '(?:[a-z] )?';

const markInitial = letter => `${letter}initial`;

/** Distinguishes the initials "A." and "I." from the words "a" and "I". */
export const markAmbiguousInitials = text =>
  text.replace(/\b[ai](?=\.\s*\p{L}{2})/giu, markInitial);

const removeParentheticals = name => name.replace(/\(.*?\)/g, ' ');

const isSignificantWord = word => word.length > 1 && word !== 'and';

const splitNameWords = name =>
  splitWords(name).filter(word => !TITLES.includes(word));

/** Returns the first word of each part of `name`: two for "Ann and Bo Example" or "Example, Ann". */
const listLeadingWords = name =>
  name
    .split(/[&/,]|\band\b/i)
    .map(part => splitNameWords(part).find(isSignificantWord))
    .filter(Boolean);

/** Matches `leadingWord` beside any other of the name's `words`, in either order. */
const listPairPatterns = (leadingWord, words) => {
  const otherWords = words.filter(
    word => isSignificantWord(word) && word !== leadingWord,
  );
  if (otherWords.length === 0) {
    return [];
  }
  const leading = buildWordPattern(leadingWord);
  const other = buildAlternation(otherWords);
  const initial = leadingWord[0].replace(/[ai]/, markInitial);
  return [
    buildPhrasePattern(leading, MIDDLE_INITIAL + other + NAME_SUFFIX),
    buildPhrasePattern(other, leading + NAME_SUFFIX),
    buildPhrasePattern(`${initial} ${other}${NAME_SUFFIX}`),
  ];
};

/** Returns patterns for the ways to write the full `name`. A first name alone matches none. */
export const listNamePatterns = name => {
  const bareName = removeParentheticals(name);
  const words = splitNameWords(bareName);
  const joinedName = words.join('');
  if (joinedName.length < 2 || AMBIGUOUS_NAMES.includes(joinedName)) {
    return [];
  }
  const wholeName = buildWordPattern(joinedName);
  return [
    UNSPACED_SCRIPT.test(joinedName)
      ? wholeName
      : buildPhrasePattern(wholeName + NAME_SUFFIX),
    ...listLeadingWords(bareName).flatMap(word =>
      listPairPatterns(word, words),
    ),
  ];
};

/** Returns a pattern for each single word of `name`. */
export const listNameWordPatterns = name =>
  splitNameWords(removeParentheticals(name))
    .filter(isSignificantWord)
    .map(word => buildPhrasePattern(word + NAME_SUFFIX));
