import { getStageFields } from '../../domain/contacts/stages.js';

/** Applies the stage `event` to a contact, and returns the updated contact. */
export const advanceContactStage = async (transaction, contactId, event) => {
  const { now, today } = transaction;
  const contact = await transaction.getRecord('contacts', contactId);
  return transaction.updateRecord(
    'contacts',
    contactId,
    getStageFields(contact, event, { now, today }),
  );
};
