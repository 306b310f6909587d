import { splitIntoBatches } from '../arrays.js';
import { MAX_LENGTH } from '../limits.js';
import { truncateText } from '../text.js';
import { yieldToEventLoop } from '../slices.js';

const CONTACTS_PER_BATCH = 200;

/**
 * Saves the additions of `plan` and returns the id of its `imports` record. `kind` applies
 * where the file gave none. `saveBatch({importId, importValues, records})` must write the
 * `imports` record and the `{collection, id, values}` records atomically, so that an
 * interrupted import has a true count and no contact without its notes.
 */
export const saveImport = async ({
  plan,
  fileName,
  kind,
  createId,
  saveBatch,
  onProgress,
}) => {
  const importId = createId();
  const buildRecords = ({ values, notes }) => {
    const contactId = createId();
    return [
      {
        collection: 'contacts',
        id: contactId,
        values: { kind, ...values, importId },
      },
      ...notes.map(note => ({
        collection: 'notes',
        id: createId(),
        values: { ...note, contactId, importId },
      })),
    ];
  };

  let addedCount = 0;
  for (const additions of splitIntoBatches(plan.added, CONTACTS_PER_BATCH)) {
    addedCount += additions.length;
    await saveBatch({
      importId,
      importValues: {
        fileName: truncateText(fileName, MAX_LENGTH.fileName),
        addedCount,
        existingCount: plan.existing.length,
        skippedCount: plan.skipped.length,
      },
      records: additions.flatMap(buildRecords),
    });
    onProgress?.(addedCount / plan.added.length);
    await yieldToEventLoop();
  }
  return importId;
};
