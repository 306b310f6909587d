import { getContactKeys } from './personKeys.js';
import { forEachInSlices } from '../slices.js';

// A value that more contacts share is an office line or a common name, not evidence.
const MAX_SHARED_COUNT = 3;
// Bounds the comparisons per contact, which keeps the cost linear.
const MAX_CANDIDATE_COUNT = 10;

const isEmailKey = key => key.includes('@');

/** The kinds of evidence, strongest first. */
const MATCH_RULES = [
  {
    listKeys: keys => keys.personKeys,
    getReason: key => `Same name and ${isEmailKey(key) ? 'email' : 'phone'}`,
    maxGroupSize: Infinity,
  },
  {
    listKeys: keys => keys.matchKeys,
    getReason: key => (isEmailKey(key) ? 'Same email' : 'Same phone'),
    maxGroupSize: MAX_SHARED_COUNT,
  },
  {
    listKeys: keys => [keys.nameKey],
    getReason: () => 'Same name',
    maxGroupSize: MAX_SHARED_COUNT,
  },
];

const areMarkedDistinct = (first, second) =>
  first.distinctFromIds.includes(second.id) ||
  second.distinctFromIds.includes(first.id);

const compareByCreation = (first, second) =>
  first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);

/** Returns `[key, contacts]` for each key of `rule` that is evidence, in key order. */
const listGroups = async (contacts, { listKeys, maxGroupSize }) => {
  const groupsByKey = new Map();
  await forEachInSlices(contacts, contact => {
    for (const key of listKeys(getContactKeys(contact))) {
      const group = groupsByKey.get(key) ?? [];
      group.push(contact);
      groupsByKey.set(key, group);
    }
  });
  return [...groupsByKey]
    .filter(([, group]) => group.length > 1 && group.length <= maxGroupSize)
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1));
};

/**
 * Returns the likely duplicates among unarchived `contacts` as `{id, older, newer, reason}`,
 * the most likely first. Within a group, each contact is paired with one older contact.
 */
export const findDuplicates = async contacts => {
  const activeContacts = contacts.filter(({ archived }) => !archived);
  const pairsById = new Map();

  const addPairs = (group, reason) =>
    group.sort(compareByCreation).forEach((newer, index) => {
      const older = group
        .slice(0, Math.min(index, MAX_CANDIDATE_COUNT))
        .find(candidate => !areMarkedDistinct(candidate, newer));
      const id = older && `${older.id} ${newer.id}`;
      if (id && !pairsById.has(id)) {
        pairsById.set(id, { id, older, newer, reason });
      }
    });

  for (const rule of MATCH_RULES) {
    await forEachInSlices(
      await listGroups(activeContacts, rule),
      ([key, group]) => addPairs(group, rule.getReason(key)),
    );
  }
  return [...pairsById.values()];
};
