import { SYNCED_COLLECTIONS } from '../../../functions/domain/collections';
import { getChangedValues } from '../../../functions/domain/sync/changes';

const ACTION_LABELS = { create: 'New', update: 'Changed', delete: 'Deleted' };

const COLLECTION_LABELS = {
  accounts: 'settings',
  availability: 'hours',
  broadcasts: 'broadcast',
  businessPages: 'web page',
  contacts: 'contact',
  imports: 'import',
  invoices: 'invoice',
  jobs: 'job',
  lineItems: 'line item',
  notes: 'note',
  photos: 'photo',
  qualifications: 'qualification',
  quotes: 'quote',
};

const REASONS = {
  missing: 'What it belongs to was deleted or never saved.',
  refused: "It wasn't accepted. It may have been changed on another device.",
};

const TYPED_FIELDS = [
  'businessName',
  'name',
  'company',
  'title',
  'service',
  'phone',
  'email',
  'address',
  'town',
  'need',
  'body',
  'description',
  'notes',
  'about',
  'serviceArea',
];
const TYPED_LIST_FIELDS = [
  'morePhones',
  'moreEmails',
  'moreAddresses',
  'lines',
];

/** Returns a parked edit in the user's words, with the `text` that they typed. */
export const describeEdit = (edit, records) => {
  const values = getChangedValues(edit);
  const { parent } = SYNCED_COLLECTIONS[edit.collection];
  const subject = parent
    ? records.getRecord(
        parent.collection,
        edit.parentId ?? values[parent.field],
      )
    : records.getRecord(edit.collection, edit.recordId);
  const action = `${ACTION_LABELS[edit.type]} ${COLLECTION_LABELS[edit.collection]}`;
  const listItems = TYPED_LIST_FIELDS.flatMap(field => values[field] ?? []);
  return {
    id: edit.id,
    title: [action, subject?.name ?? subject?.title]
      .filter(Boolean)
      .join(' · '),
    text: [
      ...TYPED_FIELDS.map(field => values[field]),
      ...listItems.map(item => item.value ?? item.name),
    ]
      .filter(Boolean)
      .join('\n'),
    reason: REASONS[edit.parkedReason],
  };
};
