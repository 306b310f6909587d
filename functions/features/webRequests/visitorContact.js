import { SERVER_ID_PREFIX, buildRecord } from '../../domain/collections.js';
import {
  getEmailKey,
  getNameKey,
  getPhoneKey,
} from '../../domain/contacts/details.js';
import { getStageFields } from '../../domain/contacts/stages.js';
import { getLocalDate } from '../../domain/dates.js';
import { MAX_LENGTH } from '../../domain/limits.js';
import { truncateText } from '../../domain/text.js';

const CONTACT_SOURCE = 'Web page';
const MATCH_CANDIDATE_LIMIT = 100;

/** Returns the contact whose name and a phone or email agree with `submission`, or null. */
export const findVisitorContact = async (transaction, submission) => {
  const matchKeys = [
    getPhoneKey(submission.phone),
    getEmailKey(submission.email),
  ].filter(Boolean);
  const candidates = await transaction.queryRecords('contacts', query =>
    query
      .where('matchKeys', 'array-contains-any', matchKeys)
      .limit(MATCH_CANDIDATE_LIMIT),
  );
  const nameKey = getNameKey(submission.name);
  return candidates.find(({ name }) => getNameKey(name) === nameKey) ?? null;
};

/** Puts the visitor on the Call back list. A known contact's details are never overwritten. */
export const saveVisitorContact = (transaction, submission, knownContact) => {
  const { id, name, phone, email, address, town, message, createdAt } =
    submission;
  const getRequestedFields = contact =>
    getStageFields(contact, 'requested', {
      now: createdAt,
      today: getLocalDate(createdAt, transaction.account.timezone),
    });

  if (knownContact) {
    return transaction.updateRecord(
      'contacts',
      knownContact.id,
      getRequestedFields(knownContact),
    );
  }
  const need = truncateText(message, MAX_LENGTH.need);
  const lead = buildRecord(
    'contacts',
    { name, phone, email, address, town, need, source: CONTACT_SOURCE },
    transaction.now,
  );
  return transaction.createRecord('contacts', `${SERVER_ID_PREFIX}${id}`, {
    ...lead,
    ...getRequestedFields(lead),
  });
};
