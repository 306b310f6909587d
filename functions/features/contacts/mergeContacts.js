import * as yup from 'yup';
import { SERVER_ID_PREFIX } from '../../domain/collections.js';
import { idField } from '../../domain/fields.js';
import { planMerge } from '../../domain/transfer/planMerge.js';

/** Every collection whose records have a `contactId`. */
const CHILD_COLLECTIONS = [
  'notes',
  'jobs',
  'quotes',
  'invoices',
  'webRequests',
  'reviewRequests',
  'messages',
  'outbox',
  'links',
];

/** Moves everything of the duplicate to the survivor. Queued edits follow the tombstone's `mergedInto`. */
export const mergeContacts = {
  schema: yup.object({
    survivorId: idField,
    duplicateId: idField.notOneOf(
      [yup.ref('survivorId')],
      'Choose two different contacts',
    ),
  }),
  async run(transaction, { survivorId, duplicateId }, { requestKey }) {
    const { fields, noteBodies } = planMerge(
      await transaction.getRecord('contacts', survivorId),
      await transaction.getRecord('contacts', duplicateId),
    );
    await Promise.all(
      CHILD_COLLECTIONS.map(async collection => {
        const records = await transaction.listRecordsBy(
          collection,
          'contactId',
          duplicateId,
        );
        for (const { id } of records) {
          transaction.updateRecord(collection, id, { contactId: survivorId });
        }
      }),
    );
    noteBodies.forEach((body, index) =>
      transaction.createRecord(
        'notes',
        `${SERVER_ID_PREFIX}${requestKey}_${index}`,
        {
          contactId: survivorId,
          body,
        },
      ),
    );
    transaction.updateRecord('contacts', survivorId, fields);
    transaction.deleteRecord('contacts', duplicateId, {
      mergedInto: survivorId,
    });
  },
};
