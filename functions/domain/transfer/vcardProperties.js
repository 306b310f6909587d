import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { fromHex } from '@exodus/bytes/hex.js';
import ICAL from 'ical.js';
import { capitalizeText } from '../text.js';

// Values are left raw: quoted-printable must be decoded after components are split,
// and ical.js misreads an escaped backslash before a separator.
const RAW_VALUE_DESIGN = { ...ICAL.design.vcard3, property: {}, value: {} };

// The name and parameters, up to the first colon outside a quoted parameter value.
const PREFIX_PATTERN = /^[^:"]*(?:"[^"]*"[^:"]*)*:|^[^:]*:/;
const COMPONENT_PATTERN = /;((?:[^\\;]+|\\[^]?)*)/g;
const ESCAPE_PATTERN = /\\([\\,;:"n])/gi;
const ENCODED_BYTES_PATTERN = /(?:=[\da-f]{2})+/gi;

const NON_LABEL_TYPES = [
  'pref',
  'voice',
  'internet',
  'text',
  'postal',
  'parcel',
  'quoted-printable',
  '8bit',
];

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

const splitComponents = value =>
  value.includes('\\')
    ? Array.from(`;${value}`.matchAll(COMPONENT_PATTERN), ([, component]) =>
        unescapeText(component),
      )
    : value.split(';');

const getTypeLabel = types =>
  capitalizeText(
    types
      .map(type => type.toLowerCase())
      .filter(type => !NON_LABEL_TYPES.includes(type))
      .map(type => (type === 'cell' ? 'mobile' : type.replace(/^x-/, '')))
      .join(' '),
  );

const parsePrefix = prefix => {
  const [name, { group, charset, type = [] }] = ICAL.parse.property(
    nameBareParameters(prefix),
    RAW_VALUE_DESIGN,
  );
  const typeLabel = getTypeLabel([type].flat(2));
  return {
    name,
    group,
    typeLabel,
    charset,
    isEncoded: isQuotedPrintable(prefix),
  };
};

/**
 * Returns a function that parses an unfolded content line into
 * `{name, group, typeLabel, components, text}`. It throws a ParserError for invalid
 * syntax, and another error for text that its charset cannot decode.
 */
export const createPropertyParser = () => {
  // The cards of one file repeat a few prefixes, such as `TEL;TYPE=CELL:`.
  const parsedPrefixes = new Map();
  return line => {
    const prefix = line.match(PREFIX_PATTERN)?.[0] ?? line;
    if (!parsedPrefixes.has(prefix)) {
      parsedPrefixes.set(prefix, parsePrefix(prefix));
    }
    const { name, group, typeLabel, charset, isEncoded } =
      parsedPrefixes.get(prefix);
    const rawComponents = splitComponents(line.slice(prefix.length));
    const components = isEncoded
      ? rawComponents.map(component =>
          decodeQuotedPrintable(component, charset),
        )
      : rawComponents;
    return {
      name,
      group,
      typeLabel,
      components: components.map(component => component.trim()),
      text: components.join(';').trim(),
    };
  };
};

export const isSyntaxError = error => error instanceof ICAL.parse.ParserError;

/** Returns the property name for an export heading: "Curbcard Kind" is `x-curbcard-kind`. */
export const getExtensionName = heading =>
  `x-${heading.toLowerCase().replace(/ /g, '-')}`;
