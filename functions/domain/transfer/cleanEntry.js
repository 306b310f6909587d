import { isValidEmail } from '../fields.js';
import { MAX_LENGTH } from '../limits.js';
import { collapseWhitespace, truncateText } from '../text.js';
import {
  SCIENTIFIC_NOTATION_PATTERN,
  isImportablePhone,
  isStorablePhone,
} from './cellValues.js';
import { convertToExtra } from './detailFields.js';
import { isOwnExport } from './entries.js';

const UNCALLABLE_LABEL_PATTERN = /(\b|home|work|other)fax\b|\bpager\b/i;

/** Shortens `text` to its field's limit, and then keeps the whole text in `extras`. */
const fitText = (extras, label, text, maxLength) => {
  if (text.length <= maxLength) {
    return text;
  }
  extras.push({ label, value: text });
  return truncateText(text, maxLength);
};

const fitLabel = (extras, label) =>
  fitText(extras, 'Label', label, MAX_LENGTH.label);

/** Returns the valid `phones` and `emails`, and moves every other value to `extras`. */
const classifyDetails = (entry, extras) => {
  const phones = [];
  const emails = [];
  // Curbcard's own export holds what the Pro chose to save as a phone.
  const isPhone = (label, value) =>
    isOwnExport(entry)
      ? isStorablePhone(value)
      : isImportablePhone(value) && !UNCALLABLE_LABEL_PATTERN.test(label);
  const classifyDetail = (noun, { label, value: rawValue, heading }) => {
    const value = rawValue.replace(/\n/g, ' ').trim();
    if (isValidEmail(value)) {
      emails.push({ label: fitLabel(extras, label), value });
    } else if (noun === 'Phone' && isPhone(label, value)) {
      phones.push({ label: fitLabel(extras, label), value });
    } else if (value) {
      extras.push(
        heading
          ? { label: heading, value }
          : convertToExtra(noun, { label, value }),
      );
    }
  };
  entry.phones.forEach(detail => classifyDetail('Phone', detail));
  entry.emails.forEach(detail => classifyDetail('Email', detail));
  return { phones, emails };
};

const getMissingDetailReason = entry => {
  const roundedPhone = entry.phones.find(({ value }) =>
    SCIENTIFIC_NOTATION_PATTERN.test(value),
  );
  return roundedPhone
    ? `A spreadsheet shortened the phone to ${roundedPhone.value}. Format that column as text and save it again`
    : 'Add a phone or email';
};

/**
 * Returns a copy of `entry` with only valid values within their limits; the rest moves to `extras`.
 * Sets `skipReason` when no contact can be made of it.
 */
export const cleanEntry = entry => {
  const fullName = collapseWhitespace(entry.name || entry.company);
  const extras = entry.extras.filter(({ value }) => value !== fullName);
  const { phones, emails } = classifyDetails(entry, extras);
  const cleaned = {
    row: entry.row,
    appValues: entry.appValues,
    skipReason: entry.skipReason,
    combinedRows: [],
    notes: [...entry.notes],
    extras,
    name: fitText(extras, 'Name', fullName, MAX_LENGTH.name),
    company: fitText(
      extras,
      'Company',
      collapseWhitespace(entry.company),
      MAX_LENGTH.name,
    ),
    source: fitText(extras, 'Source', entry.source, MAX_LENGTH.source),
    need: fitText(extras, 'What they need', entry.need, MAX_LENGTH.need),
    phones,
    emails,
    addresses: entry.addresses.map(({ label, value, town }) => ({
      label: fitLabel(extras, label),
      value: fitText(extras, 'Address', value, MAX_LENGTH.address),
      town: fitText(extras, 'Town', town, MAX_LENGTH.town),
    })),
  };
  if (!cleaned.name) {
    cleaned.skipReason ??= 'Add a name';
  } else if (cleaned.phones.length + cleaned.emails.length === 0) {
    cleaned.skipReason ??= getMissingDetailReason(entry);
  }
  return cleaned;
};
