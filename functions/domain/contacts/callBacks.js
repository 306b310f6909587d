import { groupBy } from '../arrays.js';
import { getInstant } from '../dates.js';
import { getWaitingSince, isFollowUpDue } from './stages.js';

export const needsCallBack = (contact, today) =>
  !contact.archived &&
  (getWaitingSince(contact) !== null || isFollowUpDue(contact, today));

/** Returns the new leads, new requests and due follow-ups among `contacts`, longest waiting first. */
export const listCallBacks = (contacts, { today, timezone }) => {
  // Grouped so that each date is converted once: time zone lookups are slow on Hermes.
  const contactsByFollowUp = groupBy(
    contacts.filter(contact => needsCallBack(contact, today)),
    contact => contact.followUpOn,
  );
  return Array.from(contactsByFollowUp)
    .flatMap(([followUpOn, group]) => {
      const dueAt = followUpOn ? getInstant(followUpOn, 0, timezone) : Infinity;
      return group.map(contact => ({
        contact,
        since: Math.min(dueAt, getWaitingSince(contact) ?? Infinity),
      }));
    })
    .sort(
      (first, second) =>
        first.since - second.since ||
        first.contact.createdAt - second.contact.createdAt,
    )
    .map(({ contact }) => contact);
};
