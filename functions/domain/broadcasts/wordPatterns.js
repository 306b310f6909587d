// A pattern is a regular expression source that matches `splitWords(text).join(' ')`.
// Words hold only letters and digits, so they need no escaping.
import { foldText } from '../text.js';

const OPTIONAL_SPACE = ' ?';

/** Returns the words of `text` without case, accents, punctuation or invisible characters. */
export const splitWords = text =>
  foldText(text.normalize('NFKC'))
    .replace(/[\p{Cf}\p{M}]/gu, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Matches `word` even where punctuation splits it, as in "O-Brien" or "N.W.". */
export const buildWordPattern = word => Array.from(word).join(OPTIONAL_SPACE);

export const buildAlternation = words =>
  `(?:${words.map(buildWordPattern).join('|')})`;

/** Matches `patterns` in order, starting and ending at word boundaries. */
export const buildPhrasePattern = (...patterns) =>
  `(?:^| )${patterns.join(OPTIONAL_SPACE)}(?= |$)`;
