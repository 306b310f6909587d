// A change describes one write to one record. The edit queue adds `id`,
// `number` and `time` to it, which makes it an edit.
import { dequal } from 'dequal';
import { SYNCED_COLLECTIONS } from '../collections.js';

/** Returns the fields that merge together with `field`, itself included. */
export const getFieldGroup = (collection, field) =>
  SYNCED_COLLECTIONS[collection].fieldGroups?.find(group =>
    group.includes(field),
  ) ?? [field];

const assertOwnerFields = (collection, values) => {
  const { ownerFields = {} } = SYNCED_COLLECTIONS[collection];
  for (const field of Object.keys(values)) {
    if (!(field in ownerFields) || values[field] === undefined) {
      throw new Error(
        `${collection}.${field} is undefined or not an owner field`,
      );
    }
  }
};

/** Omitted `values` take the collection's defaults. `values.createdAt` backdates the record. */
export const buildCreateChange = (collection, recordId, values) => {
  const { createdAt, ...ownerValues } = values;
  assertOwnerFields(collection, ownerValues);
  return { type: 'create', collection, recordId, values };
};

/**
 * `baseRecord` is the record as the user saw it before editing. Only the `values`
 * that differ from it are recorded, so concurrent edits to other fields survive.
 */
export const buildUpdateChange = (collection, baseRecord, values) => {
  assertOwnerFields(collection, values);
  const updated = { ...baseRecord, ...values };
  const entries = Object.keys(values)
    .filter(field => !dequal(baseRecord[field], values[field]))
    .flatMap(field => getFieldGroup(collection, field))
    .map(field => [field, { from: baseRecord[field], to: updated[field] }]);
  const { parent } = SYNCED_COLLECTIONS[collection];
  return {
    type: 'update',
    collection,
    recordId: baseRecord.id,
    parentId: parent ? baseRecord[parent.field] : null,
    fields: Object.fromEntries(entries),
  };
};

/** A note's delete carries the body that the user saw, so text edited elsewhere outlives it. */
export const buildDeleteChange = (collection, record) => ({
  type: 'delete',
  collection,
  recordId: record.id,
  ...(collection === 'notes' && { deletedBody: record.body }),
});

export const isEmptyChange = change =>
  change.type === 'update' && Object.keys(change.fields).length === 0;

/** Returns the field values that `change` writes. */
export const getChangedValues = change =>
  change.values ??
  Object.fromEntries(
    Object.entries(change.fields ?? {}).map(([field, { to }]) => [field, to]),
  );
