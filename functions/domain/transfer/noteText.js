// Other apps read one notes field per contact, so an export joins the notes into one
// text. A heading line above each note lets an import separate them again.
import { MAX_LENGTH } from '../limits.js';
import { formatIsoInstant, parseIsoInstant } from './appFields.js';

const HEADING_PATTERN =
  /^Note of (\d{4}-[\d-]{5}T[\d:.]{12}Z)( \(pinned\))?:$/m;
// A body line that looks like a heading is escaped with a leading ">".
const UNESCAPED_LINE_PATTERN = /^(?=>*Note of \d{4}-[\d-]{5}T)/gm;
const ESCAPED_LINE_PATTERN = /^>(?=>*Note of \d{4}-[\d-]{5}T)/gm;

/** Returns note bodies within the length limit whose concatenation is `text`. */
export const splitNoteBody = text => {
  const bodies = [];
  for (let start = 0; start < text.length;) {
    const end = start + MAX_LENGTH.noteBody;
    const splitsSurrogatePair = text.codePointAt(end - 1) > 0xffff;
    const body = text.slice(start, splitsSurrogatePair ? end - 1 : end);
    bodies.push(body);
    start += body.length;
  }
  return bodies;
};

/** Returns one "label: value" line for each distinct item of `extras`. */
export const formatExtras = extras =>
  [...new Set(extras.map(({ label, value }) => `${label}: ${value}`))].join(
    '\n',
  );

export const serializeNotes = notes =>
  notes
    .map(({ body, pinned, createdAt }) => {
      const heading = `Note of ${formatIsoInstant(createdAt)}${pinned ? ' (pinned)' : ''}:`;
      return `${heading}\n${body.replace(UNESCAPED_LINE_PATTERN, '>')}`;
    })
    .join('\n\n');

/** Reverses `serializeNotes`. Text without headings is one note. */
export const parseNotes = text => {
  const [leadingText, ...parts] = text.split(HEADING_PATTERN);
  const notes = [{ body: leadingText.trim() }];
  for (let index = 0; index < parts.length; index += 3) {
    const [isoInstant, pinnedMark, body] = parts.slice(index, index + 3);
    const createdAt = parseIsoInstant(isoInstant);
    notes.push({
      body: body.replace(ESCAPED_LINE_PATTERN, '').trim(),
      pinned: Boolean(pinnedMark),
      ...(createdAt !== undefined && { createdAt }),
    });
  }
  return notes.filter(({ body }) => body);
};
