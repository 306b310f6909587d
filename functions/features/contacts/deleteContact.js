import * as yup from 'yup';
import { UserError } from '../../domain/errors.js';
import { idField } from '../../domain/fields.js';
import { unpublishBroadcast } from '../broadcasts/unpublishBroadcast.js';

// Reviews stay: deleting a contact must not be a way to drop a rating uncounted.
const DELETED_COLLECTIONS = [
  'notes',
  'webRequests',
  'reviewRequests',
  'messages',
  'outbox',
];

const deleteRecordsBy = async (transaction, collection, field, value) => {
  for (const { id } of await transaction.listRecordsBy(
    collection,
    field,
    value,
  )) {
    transaction.deleteRecord(collection, id);
  }
};

const assertNoInvoices = async (transaction, field, value) => {
  if ((await transaction.listRecordsBy('invoices', field, value)).length > 0) {
    throw new UserError(
      "A contact with invoices can't be deleted. Archive them instead.",
    );
  }
};

/** A quote whose job has moved to another contact follows it, because the invoice needs its lines. */
const deleteQuote = async (transaction, quote) => {
  const job = await transaction.findRecord('jobs', quote.jobId);
  if (job && job.contactId !== quote.contactId) {
    transaction.updateRecord('quotes', quote.id, {
      contactId: job.contactId,
      publicToken: null,
    });
  } else {
    transaction.deleteRecord('quotes', quote.id);
  }
};

/** Each photo's tombstone triggers the removal of its bytes; see media/handlePhotoChange.js. */
const deleteJob = async (transaction, jobId) => {
  await assertNoInvoices(transaction, 'jobId', jobId);
  const broadcasts = await transaction.listRecordsBy(
    'broadcasts',
    'jobId',
    jobId,
  );
  for (const { id } of broadcasts) {
    await unpublishBroadcast(transaction, id);
    transaction.deleteRecord('broadcasts', id);
  }
  await deleteRecordsBy(transaction, 'photos', 'jobId', jobId);
  if (await transaction.findRecord('jobCompletions', jobId)) {
    transaction.deleteRecord('jobCompletions', jobId);
  }
  transaction.deleteRecord('jobs', jobId);
};

export const deleteContact = {
  schema: yup.object({ contactId: idField }),
  async run(transaction, { contactId }) {
    const listChildren = collection =>
      transaction.listRecordsBy(collection, 'contactId', contactId);

    await transaction.getRecord('contacts', contactId);
    await assertNoInvoices(transaction, 'contactId', contactId);
    for (const quote of await listChildren('quotes')) {
      await deleteQuote(transaction, quote);
    }
    for (const job of await listChildren('jobs')) {
      await deleteJob(transaction, job.id);
    }
    for (const link of await listChildren('links')) {
      transaction.updateRecord('links', link.id, { status: 'void' });
    }
    await Promise.all(
      DELETED_COLLECTIONS.map(collection =>
        deleteRecordsBy(transaction, collection, 'contactId', contactId),
      ),
    );
    transaction.deleteRecord('contacts', contactId);
  },
};
