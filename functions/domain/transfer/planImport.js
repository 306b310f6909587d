import {
  formatDetail,
  getEmailKey,
  getNameKey,
  getPhoneKey,
  listEmails,
  listLocations,
  listPhones,
} from '../contacts/details.js';
import { cleanEntry } from './cleanEntry.js';
import { createRowReader } from './csvEntries.js';
import {
  buildDetailFields,
  getAddressIdentity,
  getEmailIdentity,
  getPhoneIdentity,
} from './detailFields.js';
import { addText } from './entries.js';
import { formatExtras, splitNoteBody } from './noteText.js';
import { buildPersonKeys, getContactKeys } from './personKeys.js';
import { forEachInSlices, mapInSlices } from '../slices.js';

const listEntryKeys = ({ name, phones, emails }) =>
  buildPersonKeys(getNameKey(name), [
    ...phones.map(({ value }) => getPhoneKey(value)),
    ...emails.map(({ value }) => getEmailKey(value)),
  ]);

const findByKeys = (itemsByKey, keys) =>
  itemsByKey.get(keys.find(key => itemsByKey.has(key)));

const combineEntries = (target, entry) => {
  for (const list of ['phones', 'emails', 'addresses', 'notes', 'extras']) {
    target[list].push(...entry[list]);
  }
  addText(target, 'company', 'Company', entry.company);
  addText(target, 'source', 'Source', entry.source);
  addText(target, 'need', 'What they need', entry.need);
  target.combinedRows.push(entry.row);
};

/** Returns the phones, emails and addresses of `entry` that `contact` lacks. */
const listNewValues = (entry, contact) =>
  [
    [entry.phones, listPhones(contact), getPhoneIdentity],
    [entry.emails, listEmails(contact), getEmailIdentity],
    [entry.addresses, listLocations(contact), getAddressIdentity],
  ].flatMap(([details, knownDetails, getIdentity]) => {
    const knownIdentities = knownDetails.map(getIdentity);
    return details
      .filter(detail => !knownIdentities.includes(getIdentity(detail)))
      .map(formatDetail);
  });

const buildNotes = (notes, extras) => {
  const distinctNotes = new Map(
    notes.map(note => [`${note.createdAt} ${note.pinned} ${note.body}`, note]),
  );
  return [...distinctNotes.values(), { body: formatExtras(extras) }].flatMap(
    note => splitNoteBody(note.body).map(body => ({ ...note, body })),
  );
};

const buildAddition = entry => {
  const { row, combinedRows, name, company, source, need } = entry;
  const { fields, extras } = buildDetailFields(entry);
  return {
    row,
    combinedRows,
    values: { name, company, source, need, ...fields, ...entry.appValues },
    notes: buildNotes(entry.notes, [...entry.extras, ...extras]),
  };
};

/**
 * Accounts for every row of `source` in one of three lists:
 *
 * - `added`: `{row, combinedRows, values, notes}`, where `combinedRows` repeat the person of `row`
 * - `existing`: `{row, name, newValues}`, for a person among `existingContacts`
 * - `skipped`: `{row, name, reason}`
 */
export const planImport = async (source, existingContacts, onProgress) => {
  const contactsByKey = new Map();
  await forEachInSlices(existingContacts, contact =>
    getContactKeys(contact).personKeys.forEach(key =>
      contactsByKey.set(key, contact),
    ),
  );

  const newEntries = [];
  const newEntriesByKey = new Map();
  const existing = [];
  const skipped = [];
  const planEntry = rawEntry => {
    const entry = cleanEntry(rawEntry);
    const { row, name, skipReason } = entry;
    if (skipReason) {
      const [firstValue] = [...entry.phones, ...entry.emails, ...entry.extras];
      skipped.push({
        row,
        name: name || (firstValue?.value ?? ''),
        reason: skipReason,
      });
      return;
    }
    const keys = listEntryKeys(entry);
    const contact = findByKeys(contactsByKey, keys);
    if (contact) {
      existing.push({ row, name, newValues: listNewValues(entry, contact) });
      return;
    }
    const earlierEntry = findByKeys(newEntriesByKey, keys);
    if (earlierEntry) {
      combineEntries(earlierEntry, entry);
    } else {
      newEntries.push(entry);
    }
    keys.forEach(key => newEntriesByKey.set(key, earlierEntry ?? entry));
  };

  if (source.entries) {
    await forEachInSlices(source.entries, planEntry, onProgress);
  } else {
    const readRow = createRowReader(source);
    await forEachInSlices(
      source.rows,
      row => planEntry(readRow(row)),
      onProgress,
    );
  }
  return {
    added: await mapInSlices(newEntries, buildAddition),
    existing,
    skipped,
  };
};
