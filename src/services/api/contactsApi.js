import {
  getManualStageFields,
  getStageFields,
} from '../../../functions/domain/contacts/stages';
import { getLocalDate } from '../../../functions/domain/dates';
import {
  buildCreateChange,
  buildUpdateChange,
} from '../../../functions/domain/sync/changes';
import { useAccount } from '../../context/AccountContext';
import { createId } from '../../utils/createId';
import { useSaveChanges } from './recordMutations';
import { useRecord } from './recordQueries';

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

/** Takes the contact's values and resolves to its id. A lead starts on Call back. */
export const useCreateContact = () =>
  useSaveStageChanges((values, clock) => [
    buildCreateChange('contacts', createId(), {
      ...(values.kind !== 'customer' && getStageFields({}, 'requested', clock)),
      ...values,
    }),
  ]);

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
