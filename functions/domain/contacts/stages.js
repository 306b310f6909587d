import { addDays } from '../dates.js';

export const STAGES = ['new', 'contacted', 'quoted', 'won', 'lost'];

const OPEN_STAGES = ['new', 'contacted', 'quoted'];
const QUOTE_FOLLOW_UP_DAYS = 3;
const NO_REMINDERS = { waitingSince: null, followUpOn: null };

export const hasOpenStage = contact => OPEN_STAGES.includes(contact.stage);

const advanceNewStage = contact =>
  contact.stage === 'new' ? { stage: 'contacted' } : {};

export const isFollowUpDue = ({ followUpOn }, today) =>
  followUpOn !== null && followUpOn <= today;

/** Returns when `contact` began waiting for a call, or null. A new lead with no follow-up always waits. */
export const getWaitingSince = ({
  waitingSince,
  stage,
  followUpOn,
  createdAt,
}) =>
  waitingSince ?? (stage === 'new' && followUpOn === null ? createdAt : null);

const TRANSITIONS = {
  requested: (contact, { now }) => ({
    stage: hasOpenStage(contact) ? contact.stage : 'new',
    waitingSince: contact.waitingSince ?? now,
    archived: false,
  }),
  // A call can go unanswered, so dialing leaves the contact on Call back.
  dialed: contact => ({
    ...advanceNewStage(contact),
    waitingSince: getWaitingSince(contact),
  }),
  contacted: (contact, { today }) => ({
    ...advanceNewStage(contact),
    waitingSince: null,
    ...(isFollowUpDue(contact, today) && { followUpOn: null }),
  }),
  quoted: (contact, { today }) => ({
    stage: 'quoted',
    waitingSince: null,
    followUpOn: addDays(today, QUOTE_FOLLOW_UP_DAYS),
  }),
  // Repeat work for a customer is not another win, and keeps their follow-up.
  won: contact =>
    contact.kind === 'customer' && [null, 'won'].includes(contact.stage)
      ? {}
      : { kind: 'customer', stage: 'won', ...NO_REMINDERS },
  lost: () => ({ stage: 'lost', ...NO_REMINDERS }),
};

/**
 * Returns the fields of `contact` that `event` changes, which may be none. `event` is
 * requested, dialed, contacted, quoted, won or lost. `clock` is `{now, today}`.
 */
export const getStageFields = (contact, event, clock) =>
  Object.fromEntries(
    Object.entries(TRANSITIONS[event](contact, clock)).filter(
      ([field, value]) => contact[field] !== value,
    ),
  );

/** Returns the fields to write when the Pro sets `stage` by hand. */
export const getManualStageFields = (contact, stage, clock) => {
  if (stage === contact.stage) {
    return {};
  }
  const event = stage === 'new' ? 'requested' : stage;
  return { ...getStageFields(contact, event, clock), stage };
};

/** A follow-up date takes the contact off Call back until that day. */
export const getFollowUpFields = followUpOn =>
  followUpOn === null ? { followUpOn } : { followUpOn, waitingSince: null };

/** An unanswered call keeps the contact's position on Call back, unless a follow-up is chosen. */
export const getCallOutcomeFields = (
  contact,
  { isAnswered, followUpOn },
  clock,
) => {
  if (isAnswered) {
    return { ...getStageFields(contact, 'contacted', clock), followUpOn };
  }
  return [null, contact.followUpOn].includes(followUpOn)
    ? {}
    : getFollowUpFields(followUpOn);
};
