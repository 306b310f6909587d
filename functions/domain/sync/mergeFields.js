import { dequal } from 'dequal';
import { SYNCED_COLLECTIONS } from '../collections.js';
import { getFieldGroup } from './changes.js';

const includesItem = (items, item) => items.some(other => dequal(other, item));

/** Applies the additions and removals between `from` and `to` to `currentItems`. */
const mergeItems = (currentItems, { from, to }) => [
  ...currentItems.filter(
    item => includesItem(to, item) || !includesItem(from, item),
  ),
  ...to.filter(
    item => !includesItem(from, item) && !includesItem(currentItems, item),
  ),
];

/** Returns whether `record` has neither the value that `edit` started from nor the one it writes. */
export const hasConflict = (record, edit, field) => {
  const group = getFieldGroup(edit.collection, field);
  const matchesSide = side =>
    group.every(name => dequal(record[name], edit.fields[name][side]));
  return !matchesSide('from') && !matchesSide('to');
};

/**
 * Returns `record` with the update `edit` applied. Clocks decide only a conflict,
 * where the later edit wins; times are capped at `now`.
 */
export const mergeFields = (record, edit, now) => {
  const { listFields = [] } = SYNCED_COLLECTIONS[edit.collection];
  const editTime = Math.min(edit.time, now);
  const isLaterEdit = field =>
    getFieldGroup(edit.collection, field).every(
      name => editTime >= Math.min(record.editedAt[name] ?? 0, now),
    );

  const merged = {
    ...record,
    editedAt: { ...record.editedAt },
    updatedAt: editTime,
  };
  for (const [field, fieldChange] of Object.entries(edit.fields)) {
    const isConflict = hasConflict(record, edit, field);
    if (isConflict && listFields.includes(field)) {
      merged[field] = mergeItems(record[field], fieldChange);
      merged.editedAt[field] = editTime;
    } else if (!isConflict || isLaterEdit(field)) {
      merged[field] = fieldChange.to;
      merged.editedAt[field] = editTime;
    }
  }
  return merged;
};
