import { buildRecord } from '../../../functions/domain/collections.js';
import {
  listCallBacks,
  needsCallBack,
} from '../../../functions/domain/contacts/callBacks.js';
import { summarizeLeads } from '../../../functions/domain/contacts/sources.js';
import {
  getCallOutcomeFields,
  getFollowUpFields,
  getManualStageFields,
  getStageFields,
} from '../../../functions/domain/contacts/stages.js';
import { DAY_MS, HOUR_MS } from '../../../functions/domain/dates.js';

const NOW = Date.parse('2027-03-10T19:00:00Z');
const TODAY = '2027-03-10';
const TOMORROW = '2027-03-11';
const CLOCK = { now: NOW, today: TODAY, timezone: 'America/Denver' };

const buildContact = fields =>
  buildRecord('contacts', fields, NOW - 30 * DAY_MS);
const NEW_LEAD = buildContact({ stage: 'new', waitingSince: NOW - HOUR_MS });
const DUE_LEAD = buildContact({ stage: 'quoted', followUpOn: TODAY });
const CUSTOMER = buildContact({
  kind: 'customer',
  stage: 'won',
  followUpOn: TOMORROW,
});

describe('stage events', () => {
  test.each([
    [
      'a request returns an archived customer to New',
      { ...CUSTOMER, archived: true },
      'requested',
      { stage: 'new', waitingSince: NOW, archived: false },
    ],
    [
      'a second request keeps the first waiting time',
      NEW_LEAD,
      'requested',
      {},
    ],
    [
      'a request keeps an open stage',
      DUE_LEAD,
      'requested',
      { waitingSince: NOW },
    ],
    [
      'dialing moves New to Contacted and keeps the wait',
      NEW_LEAD,
      'dialed',
      { stage: 'contacted' },
    ],
    [
      'contact ends the wait',
      NEW_LEAD,
      'contacted',
      { stage: 'contacted', waitingSince: null },
    ],
    [
      'contact clears a due follow-up and keeps Quoted',
      DUE_LEAD,
      'contacted',
      { followUpOn: null },
    ],
    ['contact keeps a later follow-up', CUSTOMER, 'contacted', {}],
    [
      'a quote sets a follow-up three days on',
      NEW_LEAD,
      'quoted',
      { stage: 'quoted', waitingSince: null, followUpOn: '2027-03-13' },
    ],
    [
      'a win makes a customer',
      DUE_LEAD,
      'won',
      { kind: 'customer', stage: 'won', followUpOn: null },
    ],
    ['repeat work changes nothing', CUSTOMER, 'won', {}],
    [
      'work for an imported customer is not a win',
      { ...CUSTOMER, stage: null },
      'won',
      {},
    ],
    [
      'a loss ends the wait',
      NEW_LEAD,
      'lost',
      { stage: 'lost', waitingSince: null },
    ],
  ])('%s', (name, contact, event, expected) => {
    expect(getStageFields(contact, event, CLOCK)).toEqual(expected);
  });

  test('a stage set by hand can move backwards', () => {
    expect(getManualStageFields(DUE_LEAD, 'contacted', CLOCK).stage).toBe(
      'contacted',
    );
  });

  test('Won set by hand makes a customer', () => {
    expect(getManualStageFields(NEW_LEAD, 'won', CLOCK).kind).toBe('customer');
  });
});

describe('Call back', () => {
  test('lists new leads and due follow-ups, longest waiting first', () => {
    const overdueLead = { ...DUE_LEAD, followUpOn: '2027-03-01' };
    const oldLead = { ...NEW_LEAD, waitingSince: NOW - 2 * DAY_MS };
    const contacts = [NEW_LEAD, CUSTOMER, DUE_LEAD, oldLead, overdueLead];
    expect(listCallBacks(contacts, CLOCK)).toEqual([
      overdueLead,
      oldLead,
      DUE_LEAD,
      NEW_LEAD,
    ]);
  });

  test('omits archived contacts', () => {
    expect(needsCallBack({ ...NEW_LEAD, archived: true }, TODAY)).toBe(false);
  });

  test('a follow-up hides a new lead until its date', () => {
    const contact = { ...NEW_LEAD, ...getFollowUpFields(TOMORROW) };
    expect([TODAY, TOMORROW].map(date => needsCallBack(contact, date))).toEqual(
      [false, true],
    );
  });

  test('a new lead returns when its follow-up is removed', () => {
    const contact = {
      ...NEW_LEAD,
      ...getFollowUpFields(TOMORROW),
      ...getFollowUpFields(null),
    };
    expect(needsCallBack(contact, TODAY)).toBe(true);
  });

  test.each([
    [{ isAnswered: true, followUpOn: null }, 0],
    [{ isAnswered: false, followUpOn: null }, 2],
    [{ isAnswered: false, followUpOn: TOMORROW }, 0],
  ])(
    'the call outcome %j leaves %i of two contacts waiting',
    (outcome, expectedCount) => {
      const contacts = [NEW_LEAD, DUE_LEAD].map(contact => ({
        ...contact,
        ...getCallOutcomeFields(contact, outcome, CLOCK),
      }));
      expect(listCallBacks(contacts, CLOCK)).toHaveLength(expectedCount);
    },
  );
});

describe('leads and wins by source', () => {
  test('groups sources whatever their case, most leads first', () => {
    const contacts = [
      { ...NEW_LEAD, source: 'Google' },
      { ...NEW_LEAD, source: 'Referral' },
      { ...CUSTOMER, source: 'referral' },
    ];
    expect(summarizeLeads(contacts).sources).toEqual([
      { source: 'Referral', leadCount: 2, winCount: 1 },
      { source: 'Google', leadCount: 1, winCount: 0 },
    ]);
  });

  test('omits customers who were never leads', () => {
    expect(summarizeLeads([{ ...CUSTOMER, stage: null }]).sources).toEqual([]);
  });
});
