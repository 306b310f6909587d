import { buildRecord } from '../collections.js';
import { TEXT_FIELD_LABELS, formatMergeNote } from '../transfer/planMerge.js';
import { hasConflict, mergeFields } from './mergeFields.js';

const LABELS_BY_FIELD = {
  ...TEXT_FIELD_LABELS,
  phone: 'Phone',
  email: 'Email',
  address: 'Address',
  town: 'Town',
};

/**
 * Applies an update of a merged duplicate to the contact `survivorId`. As in the merge
 * itself, the survivor keeps its own text and the conflicting text goes to a note.
 */
export const replayMergedContactUpdate = async (batch, edit, survivorId) => {
  const survivor = await batch.read('contacts', survivorId);
  const fields = {};
  const extras = [];
  for (const [field, change] of Object.entries(edit.fields)) {
    const label = LABELS_BY_FIELD[field];
    if (!label || !hasConflict(survivor, edit, field)) {
      fields[field] = change;
    } else if (change.to) {
      extras.push({ label, value: change.to });
    }
  }
  batch.write(
    'contacts',
    survivorId,
    mergeFields(survivor, { ...edit, fields }, batch.now),
  );

  if (extras.length > 0 && !(await batch.read('notes', edit.id))) {
    const values = { contactId: survivorId, body: formatMergeNote(extras) };
    batch.write('notes', edit.id, buildRecord('notes', values, edit.time));
  }
};
