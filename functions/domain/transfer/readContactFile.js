import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { UserError } from '../errors.js';
import { readCsv } from './readCsv.js';
import { isVcardText, readVcard } from './readVcard.js';

export const MAX_FILE_MEGABYTES = 25;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1000 * 1000;

const OTHER_FORMAT_PATTERN =
  /\.(xlsx?|numbers|ods|pdf|docx?|zip|jpe?g|png|heic)$/i;
// The decoder writes U+FFFD for invalid bytes; UTF-16 without a BOM decodes to NULs.
const UNDECODED_PATTERN = /[\ufffd\0]/;

const assertDecoded = (text, fileName) => {
  const errorIndex = text.search(UNDECODED_PATTERN);
  if (errorIndex < 0) {
    return;
  }
  const lineNumber = text.slice(0, errorIndex).split('\n').length;
  throw new UserError(
    OTHER_FORMAT_PATTERN.test(fileName)
      ? 'This isn\'t a CSV or vCard file. If it\'s a spreadsheet, save it as "CSV UTF-8" and try again.'
      : `This file's text encoding isn't UTF-8, so line ${lineNumber} can't be read. Save it as UTF-8 (in Excel, choose "CSV UTF-8") and try again.`,
  );
};

/**
 * Reads a CSV or vCard `file`, `{name, size, readBytes}`, into an import source: its `name`
 * and `rowNoun` with either `entries` or the result of `readCsv`.
 */
export const readContactFile = async (file, onProgress) => {
  const { name, size } = file;
  if (size > MAX_FILE_BYTES) {
    throw new UserError(
      `This file is over the ${MAX_FILE_MEGABYTES} MB limit. Split it, or export it again without photos.`,
    );
  }
  const text = legacyHookDecode(await file.readBytes()).replace(
    /\r{1,2}\n|\r/g,
    '\n',
  );
  assertDecoded(text, name);

  if (isVcardText(text)) {
    return {
      name,
      rowNoun: 'Card',
      entries: await readVcard(text, onProgress),
    };
  }
  const table = await readCsv(text, onProgress);
  if (table.rows.length === 0) {
    throw new UserError('This file has no contacts in it.');
  }
  return { name, rowNoun: 'Row', ...table };
};
