import { FieldPath } from 'firebase-admin/firestore';
import * as yup from 'yup';
import { splitIntoBatches } from '../../domain/arrays.js';
import { idField, isValidId } from '../../domain/fields.js';

export const UNDO_PAGE_SIZE = 240;
const MAX_IN_FILTER_VALUES = 30;
const WORK_COLLECTIONS = ['jobs', 'quotes', 'invoices', 'webRequests'];

const isEdited = record => Object.keys(record.editedAt).length > 0;

const listChildren = async (transaction, collection, contacts) => {
  const idBatches = splitIntoBatches(
    contacts.map(({ id }) => id),
    MAX_IN_FILTER_VALUES,
  );
  const recordBatches = await Promise.all(
    idBatches.map(ids =>
      transaction.queryRecords(collection, query =>
        query.where('contactId', 'in', ids),
      ),
    ),
  );
  return recordBatches.flat();
};

/** Deletes those of `contacts` that are as the import made them, and returns their count. */
const deleteUntouchedContacts = async (transaction, importId, contacts) => {
  const [notes, ...workRecords] = await Promise.all(
    ['notes', ...WORK_COLLECTIONS].map(collection =>
      listChildren(transaction, collection, contacts),
    ),
  );
  const touchedNotes = notes.filter(
    note => note.importId !== importId || isEdited(note),
  );
  const touchedIds = new Set([
    ...contacts.filter(isEdited).map(({ id }) => id),
    ...[touchedNotes, ...workRecords].flat().map(({ contactId }) => contactId),
  ]);

  for (const note of notes.filter(
    ({ contactId }) => !touchedIds.has(contactId),
  )) {
    transaction.deleteRecord('notes', note.id);
  }
  for (const contact of contacts.filter(({ id }) => !touchedIds.has(id))) {
    transaction.deleteRecord('contacts', contact.id);
  }
  return contacts.length - touchedIds.size;
};

/**
 * Undoes one page of an import and returns `{removedCount, keptCount, cursor}`. The caller
 * repeats it with `cursor` until that is null, so no request grows with the import.
 */
export const undoImport = {
  schema: yup.object({
    importId: idField,
    cursor: yup
      .string()
      .nullable()
      .default(null)
      .test(
        'id',
        'cursor is not a valid id',
        id => id === null || isValidId(id),
      ),
  }),
  async run(transaction, { importId, cursor }) {
    await transaction.getRecord('imports', importId);
    const contacts = await transaction.queryRecords('contacts', query => {
      const firstPage = query
        .where('importId', '==', importId)
        .orderBy(FieldPath.documentId())
        .limit(UNDO_PAGE_SIZE);
      return cursor ? firstPage.startAfter(cursor) : firstPage;
    });
    const removedCount = await deleteUntouchedContacts(
      transaction,
      importId,
      contacts,
    );

    const isLastPage = contacts.length < UNDO_PAGE_SIZE;
    if (isLastPage) {
      transaction.updateRecord('imports', importId, {
        undoneAt: transaction.now,
      });
    }
    return {
      removedCount,
      keptCount: contacts.length - removedCount,
      cursor: isLastPage ? null : contacts.at(-1).id,
    };
  },
};
