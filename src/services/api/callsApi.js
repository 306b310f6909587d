import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getCallOutcomeFields } from '../../../functions/domain/contacts/stages';
import { buildUpdateChange } from '../../../functions/domain/sync/changes';
import { useAccountData } from '../../context/SessionContext';
import { useContactLinks } from '../../hooks/useContactLinks';
import { showErrorToast } from '../../utils/toast';
import { useRecordStageEvent, useSaveStageChanges } from './contactsApi';
import { buildNoteChanges } from './notesApi';
import { queryKeys } from './queryKeys';

// Stored as a draft because the system may kill the app during the call.
const DRAFT_KEY = 'calledContactId';
const QUERY_KEY = queryKeys.external(DRAFT_KEY, null);

/** Returns the id of the contact whose call has no outcome yet, or null. */
export const useCalledContactId = () => {
  const { drafts } = useAccountData();
  const queryFn = () => drafts.getDraft(DRAFT_KEY);
  return useQuery({ queryKey: QUERY_KEY, queryFn, initialData: queryFn }).data;
};

export const useSetCalledContactId = () => {
  const { drafts } = useAccountData();
  const queryClient = useQueryClient();
  return contactId => {
    if (contactId) {
      drafts.saveDraft(DRAFT_KEY, contactId);
    } else {
      drafts.removeDraft(DRAFT_KEY);
    }
    queryClient.setQueryData(QUERY_KEY, contactId);
  };
};

/** Calls, texts or emails a contact and moves their stage. The primary phone or email is the default. */
export const useContactActions = () => {
  const { callPhone, sendText, sendEmail } = useContactLinks();
  const { mutateAsync: recordStageEvent } = useRecordStageEvent();
  const setCalledContactId = useSetCalledContactId();
  const recordEvent = (contact, event) =>
    recordStageEvent({ contact, event }).catch(showErrorToast);

  return {
    async callContact(contact, phone = contact.phone) {
      if (await callPhone(phone)) {
        await recordEvent(contact, 'dialed');
        setCalledContactId(contact.id);
      }
    },
    async textContact(contact, phone = contact.phone) {
      if (await sendText(phone)) {
        await recordEvent(contact, 'contacted');
      }
    },
    async emailContact(contact, email = contact.email) {
      if (await sendEmail(email)) {
        await recordEvent(contact, 'contacted');
      }
    },
  };
};

/** Takes `{contact, body, isAnswered, followUpOn}`. An empty `body` adds no note. */
export const useSaveCallOutcome = () =>
  useSaveStageChanges(({ contact, body, ...outcome }, clock) => [
    buildUpdateChange(
      'contacts',
      contact,
      getCallOutcomeFields(contact, outcome, clock),
    ),
    ...buildNoteChanges(contact.id, [body]),
  ]);
