import { compareOldestFirst, groupBy } from '../arrays.js';
import { mapInSlices } from '../slices.js';
import { writeCsv } from './writeCsv.js';
import { writeVcard } from './writeVcard.js';

export const EXPORT_FORMATS = {
  csv: { extension: 'csv', mimeType: 'text/csv', writeText: writeCsv },
  vcard: { extension: 'vcf', mimeType: 'text/vcard', writeText: writeVcard },
};

const sortOldestFirst = records => [...records].sort(compareOldestFirst);

/** Returns the text of `contacts` and their `notes` in `format`, a key of `EXPORT_FORMATS`. */
export const exportContacts = async ({ contacts, notes, format }) => {
  const notesByContactId = groupBy(notes, note => note.contactId);
  const contactsWithNotes = await mapInSlices(
    sortOldestFirst(contacts),
    contact => ({
      ...contact,
      notes: sortOldestFirst(notesByContactId.get(contact.id) ?? []),
    }),
  );
  return EXPORT_FORMATS[format].writeText(contactsWithNotes);
};
