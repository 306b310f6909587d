import { forEachInSlices } from '../slices.js';
import { readCardEntry } from './vcardEntries.js';
import { createPropertyParser, isQuotedPrintable } from './vcardProperties.js';

const BEGIN_PATTERN = /^\s*begin:vcard\s*$/i;
const END_PATTERN = /^\s*end:vcard\W*$/i;
const MEDIA_PATTERN =
  /^([\w-]+\.)?(photo|logo|sound|key|x-ms-cardpicture)[;:]/i;
const DETECTION_LENGTH = 1000;

/** A card after a quotation mark is the text of a CSV cell. */
export const isVcardText = text =>
  /^([^"]*\n)?\s*begin:vcard\s/i.test(text.slice(0, DETECTION_LENGTH));

/** Joins folded lines and quoted-printable soft breaks, and leaves out embedded media. */
const unfoldLines = lines => {
  const unfolded = [];
  let isMedia = false;
  let isEncoded = false;
  let hasSoftBreak = false;
  for (const line of lines) {
    const isFolded = unfolded.length > 0 && /^[ \t]/.test(line);
    const isContinuation =
      hasSoftBreak || isFolded || (isMedia && !line.includes(':'));
    if (!isContinuation) {
      isMedia = MEDIA_PATTERN.test(line);
      isEncoded = isQuotedPrintable(line);
      unfolded.push('');
    }
    const content = isFolded && !hasSoftBreak ? line.slice(1) : line;
    hasSoftBreak = isEncoded && content.trimEnd().endsWith('=');
    if (!isMedia) {
      unfolded[unfolded.length - 1] += hasSoftBreak
        ? content.trimEnd().slice(0, -1)
        : content;
    }
  }
  return unfolded.map(line => line.trim()).filter(Boolean);
};

/** Returns one entry for each card of a vCard 2.1, 3.0 or 4.0 `text` with LF line endings. */
export const readVcard = async (text, onProgress) => {
  const parseProperty = createPropertyParser();
  const entries = [];
  let cardLines = null;
  const closeCard = ({ isComplete }) => {
    if (cardLines) {
      const entry = readCardEntry(
        entries.length + 1,
        unfoldLines(cardLines),
        parseProperty,
      );
      if (!isComplete) {
        entry.skipReason = 'This card is cut off before its END:VCARD line';
      }
      entries.push(entry);
    }
    cardLines = null;
  };
  const readLine = line => {
    if (BEGIN_PATTERN.test(line)) {
      closeCard({ isComplete: false });
      cardLines = [];
    } else if (END_PATTERN.test(line)) {
      closeCard({ isComplete: true });
    } else {
      cardLines?.push(line);
    }
  };

  // Concatenated files may lack a line break between two cards.
  const lines = text
    .replace(/^end:vcard(?=\ufeff?begin:)/gim, '$&\n')
    .split('\n');
  await forEachInSlices(lines, readLine, onProgress);
  closeCard({ isComplete: false });
  return entries;
};
