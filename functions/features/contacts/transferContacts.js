// Import and export on the server, for the staff tool. The app does both on the phone.
import { randomUUID } from 'node:crypto';
import { AccountReader } from '../../db/AccountReader.js';
import { runAccountTransaction } from '../../db/accountTransaction.js';
import { SERVER_ID_PREFIX } from '../../domain/collections.js';
import { exportContacts } from '../../domain/transfer/exportContacts.js';
import { saveImport } from '../../domain/transfer/saveImport.js';
import { planImport } from '../../domain/transfer/planImport.js';

const createId = () => `${SERVER_ID_PREFIX}${randomUUID()}`;

/** Adds the new contacts of `source` and returns the plan. The Pro can undo it in the app. */
export const importAccountContacts = async (
  context,
  accountId,
  { source, kind },
) => {
  const reader = new AccountReader(context.firestore, accountId);
  const plan = await planImport(source, await reader.queryRecords('contacts'));
  const saveBatch = ({ importId, importValues, records }) =>
    runAccountTransaction(context, accountId, transaction => {
      transaction.createRecord('imports', importId, importValues);
      for (const { collection, id, values } of records) {
        transaction.createRecord(collection, id, values);
      }
    });
  await saveImport({ plan, fileName: source.name, kind, createId, saveBatch });
  return plan;
};

/** Also works for an inactive account, so that its owner can leave with their contacts. */
export const exportAccountContacts = async (context, accountId, format) => {
  const reader = new AccountReader(context.firestore, accountId);
  const [contacts, notes] = await Promise.all([
    reader.queryRecords('contacts'),
    reader.queryRecords('notes'),
  ]);
  return {
    contactCount: contacts.length,
    text: await exportContacts({ contacts, notes, format }),
  };
};
