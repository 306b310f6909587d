import {
  SYNCED_COLLECTIONS,
  buildTombstone,
} from '../../functions/domain/collections.js';
import { MAX_LENGTH } from '../../functions/domain/limits.js';
import {
  OWNER_ID,
  RULE_CASES,
  STRANGER_ID,
  buildValidRecord,
  isAllowed,
  setUpRulesEnvironment,
} from '../support/rulesEnvironment.js';

const WRITABLE_COLLECTIONS = Object.keys(RULE_CASES).filter(
  name => RULE_CASES[name].operations.length > 0,
);

const rules = setUpRulesEnvironment();

const checkCreate = (collection, fields, id = 'new') =>
  isAllowed(
    rules.writeRecord(collection, buildValidRecord(collection, fields), { id }),
  );

const checkUpdate = async (collection, storedFields, changedFields) => {
  await rules.seedRecord(collection, storedFields);
  return isAllowed(
    rules.writeRecord(
      collection,
      buildValidRecord(collection, { ...storedFields, ...changedFields }),
    ),
  );
};

/** Returns a different value of the same type, or a number in place of null. */
const changeValue = value => (typeof value === 'boolean' ? !value : value + 1);

describe.each(WRITABLE_COLLECTIONS)('%s', collection => {
  const { ownerFields, serverFields = {} } = SYNCED_COLLECTIONS[collection];

  test.each(Object.entries({ ...serverFields, role: 'admin' }))(
    'the owner cannot write %s',
    async (field, value) => {
      const fields = { [field]: changeValue(value) };
      expect(await checkCreate(collection, fields)).toBe(false);
      expect(await checkUpdate(collection, {}, fields)).toBe(false);
    },
  );

  test.each(Object.keys(ownerFields))(
    '%s refuses a value of the wrong type',
    async field => {
      expect(
        await checkUpdate(collection, {}, { [field]: { unexpected: 'map' } }),
      ).toBe(false);
    },
  );
});

test.each([
  ['contacts', 'name', MAX_LENGTH.name],
  ['contacts', 'phone', MAX_LENGTH.phone],
  ['contacts', 'email', MAX_LENGTH.email],
  ['contacts', 'address', MAX_LENGTH.address],
  ['contacts', 'town', MAX_LENGTH.town],
  ['contacts', 'need', MAX_LENGTH.need],
  ['contacts', 'source', MAX_LENGTH.source],
  ['notes', 'body', MAX_LENGTH.noteBody],
  ['jobs', 'title', MAX_LENGTH.title],
  ['jobs', 'service', MAX_LENGTH.service],
  ['businessPages', 'about', MAX_LENGTH.description],
])(
  '%s.%s holds at most %d characters',
  async (collection, field, maxLength) => {
    expect(
      await checkUpdate(collection, {}, { [field]: 'é'.repeat(maxLength + 1) }),
    ).toBe(false);
    expect(
      await checkUpdate(collection, {}, { [field]: 'é'.repeat(maxLength) }),
    ).toBe(true);
  },
);

test.each([
  ['a contact with no phone or email', 'contacts', {}, { phone: '' }],
  ['a tax rate over 30', 'accounts', {}, { taxRatePct: 30.001 }],
  ['a job that ends before it starts', 'jobs', {}, { start: 2000, end: 1000 }],
  ['setting a job to requested', 'jobs', {}, { status: 'requested' }],
  [
    'confirming a web booking',
    'jobs',
    { source: 'web_booking', status: 'requested' },
    { status: 'scheduled' },
  ],
  ['editing a sent quote', 'quotes', { status: 'sent' }, { title: 'Changed' }],
  [
    'returning a sent quote to draft',
    'quotes',
    { status: 'sent' },
    { status: 'draft' },
  ],
  ['editing a sent invoice', 'invoices', { status: 'sent' }, { totalCents: 1 }],
  ['verifying a qualification', 'qualifications', {}, { status: 'verified' }],
  [
    'editing a qualification that stays verified',
    'qualifications',
    { status: 'verified' },
    { title: 'Changed' },
  ],
  [
    "a photo with another account's media key",
    'photos',
    {},
    { storageKey: `${STRANGER_ID}/photo/id` },
  ],
  [
    'a qualification document as the cover',
    'businessPages',
    {},
    { coverKey: `${OWNER_ID}/qualification/id` },
  ],
  [
    'a review link that is not https',
    'businessPages',
    {},
    { googleReviewUrl: 'data:text/html,' },
  ],
  ['a slot under 30 minutes', 'availability', {}, { slotMin: 29 }],
  [
    'giving a record to another account',
    'notes',
    {},
    { accountId: STRANGER_ID },
  ],
  ['reviving a tombstone', 'notes', { deleted: true }, { deleted: false }],
  ['a tombstone that keeps its text', 'notes', {}, { deleted: true }],
])(
  '%s is refused',
  async (description, collection, storedFields, changedFields) => {
    expect(await checkUpdate(collection, storedFields, changedFields)).toBe(
      false,
    );
  },
);

test.each([
  [
    "scheduling an accepted quote's job",
    'jobs',
    { quoteId: 'quote', status: 'requested' },
    { status: 'scheduled' },
  ],
  [
    'editing a verified qualification back to pending',
    'qualifications',
    { status: 'verified' },
    { title: 'Changed', status: 'pending' },
  ],
])(
  '%s is allowed',
  async (description, collection, storedFields, changedFields) => {
    expect(await checkUpdate(collection, storedFields, changedFields)).toBe(
      true,
    );
  },
);

test.each([
  ['quotes', { number: 1 }],
  ['invoices', { number: 1, status: 'sent' }],
  ['broadcasts', { published: true }],
])('deleting from %s with %j is refused', async (collection, storedFields) => {
  await rules.seedRecord(collection, storedFields);
  const tombstone = {
    ...buildTombstone(buildValidRecord(collection), 2000),
    accountId: OWNER_ID,
  };
  expect(await isAllowed(rules.writeRecord(collection, tombstone))).toBe(false);
});

test("an id with the server's prefix is refused", async () => {
  expect(await checkCreate('contacts', {}, 'srv_contact')).toBe(false);
});
