import {
  buildAlternation,
  buildPhrasePattern,
  buildWordPattern,
  splitWords,
} from './wordPatterns.js';

const parseSpellingGroups = text => text.split(',').map(splitWords);

const STREET_TYPES = parseSpellingGroups(
  `street st str, avenue ave av, road rd, drive dr drv, lane ln, court ct crt,
   boulevard blvd, place pl, circle cir, way wy, terrace ter terr, trail trl tr,
   parkway pkwy pky, highway hwy, route rte rt, square sq, alley aly, cove cv,
   crescent cres, crossing xing, plaza plz, turnpike tpke, loop, pike, row`,
);
const DIRECTIONS = parseSpellingGroups(
  `north n no, south s so, east e, west w,
   northeast ne, northwest nw, southeast se, southwest sw`,
);
const NAME_WORDS = parseSpellingGroups(
  `saint st, mount mt, mountain mtn, fort ft, point pt, heights hts, creek crk,
   ridge rdg, lake lk, valley vly, center ctr, county co cty, junior jr`,
);
const ORDINALS = parseSpellingGroups(
  `first 1st, second 2nd, third 3rd, fourth 4th, fifth 5th, sixth 6th,
   seventh 7th, eighth 8th, ninth 9th, tenth 10th, eleventh 11th, twelfth 12th,
   thirteenth 13th, fourteenth 14th, fifteenth 15th, sixteenth 16th,
   seventeenth 17th, eighteenth 18th, nineteenth 19th, twentieth 20th`,
);
const SPELLING_GROUPS = [STREET_TYPES, DIRECTIONS, NAME_WORDS, ORDINALS].flat();

// A word can match in several ways, so backtracking is exponential in the word count.
const MAX_STREET_WORD_COUNT = 7;

const UNIT = /(?:\b(?:apartment|apt|unit|suite|lot)\b\.?\s*#?|#)\s*\w+/gi;
// Captures 12 and the street in "12 Oak St", "12B Oak St", "12-14 Oak St" and "12 1/2 Oak St".
const NUMBERED_STREET = /\b(\d+)(?:-?[a-z]|-\d+| 1\/2)?\s+(.+)/i;
const ZIP_CODE = /\b[a-z]{2},? \d{5}(?:-\d{4})?(?=,|$)/i;
const HOUSE_NUMBER_SUFFIX = `(?:[a-z] )?(?:${buildAlternation(DIRECTIONS.flat())} ?)?`;

const isInGroups = (groups, word) => groups.some(group => group.includes(word));

const listSpellings = word => [
  ...new Set([
    word,
    ...SPELLING_GROUPS.filter(group => group.includes(word)).flat(),
  ]),
];

const buildSpellingPattern = word => buildAlternation(listSpellings(word));

/** Also matches "5" for "Fifth" and "5th" for "5", which is safe only before a street type. */
const buildStreetWordPattern = word => {
  if (/^[a-z]$/.test(word)) {
    // "E St" must not match "est".
    return `${buildSpellingPattern(word)}(?= )`;
  }
  const digits = listSpellings(word).join(' ').match(/\d+/)?.[0];
  return digits
    ? `(?:${buildSpellingPattern(word)}|${digits}(?:st|nd|rd|th)?(?= ))`
    : buildSpellingPattern(word);
};

const findStreetTypeIndex = words =>
  words.findIndex((word, index) => index > 0 && isInGroups(STREET_TYPES, word));

/** Removes the direction from "N Oak St", but not from "North St", where it is the name. */
const removeLeadingDirection = words => {
  const rest = words.slice(1);
  const isName =
    rest.length === 0 ||
    (findStreetTypeIndex(words) === 1 && findStreetTypeIndex(rest) === -1);
  return isInGroups(DIRECTIONS, words[0]) && !isName ? rest : words;
};

/** Returns the comma-separated parts of `address`, without its unit and ZIP code. */
const splitAddress = address =>
  address
    .replace(/^#?(\d+),? (?=[a-z])/i, '$1 ')
    .replace(UNIT, ' ')
    .replace(ZIP_CODE, ' ')
    .split(/[,\n]/);

/** `houseNumber` and `streetType` are undefined when `part` has none. */
const parseStreet = part => {
  const [, houseNumber, street = part] = part.match(NUMBERED_STREET) ?? [];
  const words = removeLeadingDirection(splitWords(street)).slice(
    0,
    MAX_STREET_WORD_COUNT,
  );
  const typeIndex = findStreetTypeIndex(words);
  return {
    houseNumber,
    words,
    // Without a street type, the words after the first may be the town.
    nameWords: words.slice(0, Math.max(typeIndex, 1)),
    streetType: words[typeIndex],
  };
};

/** A numbered street takes precedence, because a town such as "Federal Way" also parses as a street. */
const selectStreets = candidates => {
  const numbered = candidates.filter(({ houseNumber }) => houseNumber);
  return numbered.length > 0
    ? numbered
    : candidates.filter(({ streetType }) => streetType).slice(0, 1);
};

const listStreetPatterns = ({ houseNumber, words, nameWords, streetType }) => {
  const type = streetType ? buildSpellingPattern(streetType) : '';
  const patterns = [];
  if (houseNumber) {
    const name = nameWords.map(buildSpellingPattern);
    patterns.push(
      buildPhrasePattern(
        houseNumber,
        HOUSE_NUMBER_SUFFIX,
        ...name,
        `(?:${type})?`,
      ),
    );
  }
  if (streetType) {
    patterns.push(
      buildPhrasePattern(...nameWords.map(buildStreetWordPattern), type),
    );
  } else if (words.length > 1) {
    patterns.push(buildPhrasePattern(...words.map(buildSpellingPattern)));
  }
  return patterns;
};

/** Covers forms that `parseStreet` does not know, such as "Calle Ocho 12". */
const listVerbatimPatterns = part => {
  const words = splitWords(part);
  return words.length > 1 && /\d/.test(part)
    ? [buildPhrasePattern(...words.map(buildWordPattern))]
    : [];
};

/** Returns patterns for "12 Oak" and "Oak Street", in every spelling. "Oak" alone matches none. */
export const listAddressPatterns = address => {
  const parts = splitAddress(address);
  const candidates = parts
    .map(parseStreet)
    .filter(({ words }) => words.length > 0);
  return [
    ...selectStreets(candidates).flatMap(listStreetPatterns),
    ...listVerbatimPatterns(parts[0]),
  ];
};
