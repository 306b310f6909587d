import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { fromHex } from '@exodus/bytes/hex.js';
import ICAL from 'ical.js';

// Values are left raw: quoted-printable must be decoded after components are split,
// and ical.js misreads an escaped backslash before a separator.
const RAW_VALUE_DESIGN = { ...ICAL.design.vcard3, property: {}, value: {} };

const COMPONENT_PATTERN = /;((?:[^\\;]+|\\[^]?)*)/g;
const ESCAPE_PATTERN = /\\([\\,;:"n])/gi;
const ENCODED_BYTES_PATTERN = /(?:=[\da-f]{2})+/gi;

export const isQuotedPrintable = line => /^[^:]*quoted-printable/i.test(line);

/** Rewrites the bare parameters of vCard 2.1, as in `TEL;CELL:`, which ical.js rejects. */
const nameBareParameters = line =>
  line.replace(/^[^:"]*:/, prefix =>
    prefix.replace(/;([^;:=]+)(?=[;:])/g, ';TYPE=$1'),
  );

const decodeQuotedPrintable = (text, charset) => {
  const decoded = text.replace(ENCODED_BYTES_PATTERN, bytes =>
    legacyHookDecode(fromHex(bytes.replace(/[=]/g, '')), charset),
  );
  if (decoded.includes('\ufffd')) {
    throw new RangeError(`The value is not valid in charset ${charset}`);
  }
  return decoded.replace(/\r\n?/g, '\n');
};

const unescapeText = text =>
  text.replace(ESCAPE_PATTERN, (_, character) =>
    character.toLowerCase() === 'n' ? '\n' : character,
  );

/**
 * Parses an unfolded content line into `{name, group, types, components, text}`. Throws a
 * ParserError for invalid syntax, and another error for text that its charset cannot decode.
 */
export const parseProperty = line => {
  const [name, parameters, , rawValue] = ICAL.parse.property(
    nameBareParameters(line),
    RAW_VALUE_DESIGN,
  );
  const isEncoded = isQuotedPrintable(line);
  const components = Array.from(
    `;${rawValue}`.matchAll(COMPONENT_PATTERN),
    ([, component]) =>
      isEncoded
        ? decodeQuotedPrintable(unescapeText(component), parameters.charset)
        : unescapeText(component),
  );
  return {
    name,
    group: parameters.group,
    types: [parameters.type ?? []].flat(2).map(type => type.toLowerCase()),
    components: components.map(component => component.trim()),
    text: components.join(';').trim(),
  };
};

export const isSyntaxError = error => error instanceof ICAL.parse.ParserError;

/** Returns the property name for an export heading: "Curbcard Kind" is `x-curbcard-kind`. */
export const getExtensionName = heading =>
  `x-${heading.toLowerCase().replace(/ /g, '-')}`;
