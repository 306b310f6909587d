import { groupBy } from '../arrays.js';

export const SUGGESTED_SOURCES = [
  'Referral',
  'Web page',
  'Google',
  'Truck or sign',
  'Social media',
];

/** Sources are free text, so "yelp" and "Yelp" are one source. */
export const getSourceKey = source => source.toLowerCase();

const countCustomers = contacts =>
  contacts.filter(contact => contact.kind === 'customer').length;

/**
 * Returns Home's counts, and `sources` as `{source, leadCount, winCount}`, most leads first.
 * A lead is anyone who has a stage, so imported customers are left out. A win is one who became a customer.
 */
export const summarizeLeads = contacts => {
  const leads = contacts.filter(contact => contact.stage !== null);
  const groups = groupBy(leads, lead => getSourceKey(lead.source));
  return {
    contactCount: contacts.length,
    newLeadCount: leads.filter(lead => lead.stage === 'new' && !lead.archived)
      .length,
    customerCount: countCustomers(
      contacts.filter(contact => !contact.archived),
    ),
    sources: Array.from(groups.values(), group => ({
      source: group[0].source,
      leadCount: group.length,
      winCount: countCustomers(group),
    })).sort(
      (first, second) =>
        second.leadCount - first.leadCount || second.winCount - first.winCount,
    ),
  };
};
