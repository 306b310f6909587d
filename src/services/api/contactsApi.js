import { listCallBacks } from '../../../functions/domain/contacts/callBacks';
import {
  getAddedDetailFields,
  getPromotedDetailFields,
} from '../../../functions/domain/contacts/capture';
import {
  HISTORY_COLLECTIONS,
  buildHistory,
} from '../../../functions/domain/contacts/history';
import { summarizeLeads } from '../../../functions/domain/contacts/sources';
import {
  getFollowUpFields,
  getManualStageFields,
  getStageFields,
} from '../../../functions/domain/contacts/stages';
import { getLocalDate } from '../../../functions/domain/dates';
import {
  buildCreateChange,
  buildUpdateChange,
} from '../../../functions/domain/sync/changes';
import { useAccount } from '../../context/AccountContext';
import { useToday } from '../../hooks/useToday';
import { createId } from '../../utils/createId';
import { buildNoteChanges } from './notesApi';
import { useSaveChanges } from './recordMutations';
import { useRecord, useRecordQuery } from './recordQueries';

/** `data` is the contact, or null. */
export const useContact = contactId => useRecord('contacts', contactId);

/** Like `useSaveChanges`, for a `buildChanges(variables, clock)` that applies stage rules. */
export const useSaveStageChanges = buildChanges => {
  const { timezone } = useAccount();
  return useSaveChanges(variables => {
    const now = Date.now();
    return buildChanges(variables, { now, today: getLocalDate(now, timezone) });
  });
};

/** Takes the contact's values, with an optional first `note`, and resolves to its id. A lead starts on Call back. */
export const useCreateContact = () =>
  useSaveStageChanges(({ note, ...values }, clock) => {
    const contactId = createId();
    return [
      buildCreateChange('contacts', contactId, {
        ...(values.kind !== 'customer' &&
          getStageFields({}, 'requested', clock)),
        ...values,
      }),
      ...buildNoteChanges(contactId, [note]),
    ];
  });

/**
 * Takes `{contact, values}` and adds a new-lead form's values to a known contact. A new need
 * returns them to Call back, and the need that it replaces is kept as a note.
 */
export const useAddToContact = () =>
  useSaveStageChanges(({ contact, values }, clock) => {
    const need = values.need || contact.need;
    const isRequest = Boolean(values.need || values.note);
    const replacesNeed = contact.need !== '' && contact.need !== need;
    return [
      buildUpdateChange('contacts', contact, {
        ...getAddedDetailFields(contact, values),
        ...(isRequest && getStageFields(contact, 'requested', clock)),
        need,
      }),
      ...buildNoteChanges(contact.id, [
        replacesNeed && `Earlier request: ${contact.need}`,
        values.note,
      ]),
    ];
  });

/** Takes `{contactId, index}` and makes `morePhones[index]` the primary phone. */
export const usePromotePhone = () =>
  useSaveChanges(({ contactId, index }, records) => {
    const contact = records.getRecord('contacts', contactId);
    const fields = getPromotedDetailFields(contact, 'morePhones', index);
    return [buildUpdateChange('contacts', contact, fields)];
  });

/** Takes `{contact, values}`, where `contact` is the record as the user saw it. */
export const useUpdateContact = () =>
  useSaveChanges(({ contact, values }) => [
    buildUpdateChange('contacts', contact, values),
  ]);

/** Takes `{contact, event}`; see `getStageFields`. */
export const useRecordStageEvent = () =>
  useSaveStageChanges(({ contact, event }, clock) => [
    buildUpdateChange(
      'contacts',
      contact,
      getStageFields(contact, event, clock),
    ),
  ]);

/** Takes `{contact, stage}`. */
export const useSetStage = () =>
  useSaveStageChanges(({ contact, stage }, clock) => [
    buildUpdateChange(
      'contacts',
      contact,
      getManualStageFields(contact, stage, clock),
    ),
  ]);

/** Takes the contact as it was before a stage change, and restores every field that a stage can set. */
export const useUndoStage = () =>
  useSaveChanges((previous, records) => {
    const { id, kind, stage, waitingSince, followUpOn, archived } = previous;
    return [
      buildUpdateChange(
        'contacts',
        records.getRecord('contacts', id) ?? previous,
        {
          kind,
          stage,
          waitingSince,
          followUpOn,
          archived,
        },
      ),
    ];
  });

/** Takes `{contact, followUpOn}`; a null date removes the follow-up. */
export const useSetFollowUp = () =>
  useSaveChanges(({ contact, followUpOn }) => [
    buildUpdateChange('contacts', contact, getFollowUpFields(followUpOn)),
  ]);

/** `data` is the result of `buildHistory`. */
export const useContactHistory = contactId =>
  useRecordQuery({
    name: 'contactHistory',
    params: contactId,
    collections: HISTORY_COLLECTIONS,
    select: records =>
      buildHistory(collection =>
        records.listRecordsBy(collection, 'contactId', contactId),
      ),
  });

/** `data` is the contacts to call back, longest waiting first. */
export const useCallBacks = () => {
  const params = { today: useToday(), timezone: useAccount().timezone };
  return useRecordQuery({
    name: 'callBacks',
    params,
    collections: ['contacts'],
    select: records => listCallBacks(records.listRecords('contacts'), params),
  });
};

/** `data` is the result of `summarizeLeads`. */
export const useLeadSummary = () =>
  useRecordQuery({
    name: 'leadSummary',
    collections: ['contacts'],
    select: records => summarizeLeads(records.listRecords('contacts')),
  });
