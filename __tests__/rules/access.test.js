import { readFileSync, readdirSync } from 'node:fs';
import {
  collection as getCollection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { resolveProjectPath } from '../../dev/paths.js';
import {
  SYNCED_COLLECTION_NAMES,
  buildTombstone,
} from '../../functions/domain/collections.js';
import {
  OWNER_ID,
  RULES,
  RULE_CASES,
  STRANGER_ID,
  buildValidRecord,
  isAllowed,
  setUpRulesEnvironment,
} from '../support/rulesEnvironment.js';

const SERVER_COLLECTIONS = [
  'commandReceipts',
  'counters',
  'jobCompletions',
  'links',
  'media',
  'mediaBytes',
  'outbox',
  'paymentAccounts',
  'postSummaries',
  'publishedPosts',
  'rateLimits',
  'reviewSummaries',
  'slugs',
  'supportRequests',
  'webSubmissions',
];

const rules = setUpRulesEnvironment();

const checkReads = async (database, collection) => ({
  get: await isAllowed(getDoc(doc(database, collection, OWNER_ID))),
  list: await isAllowed(
    getDocs(
      query(
        getCollection(database, collection),
        where('accountId', '==', OWNER_ID),
      ),
    ),
  ),
});

/** Seeds what `operation` needs and returns the document that it writes. */
const prepareWrite = async (collection, operation) => {
  const record = buildValidRecord(collection);
  if (operation !== 'create') {
    await rules.seedRecord(collection);
  }
  return operation === 'delete'
    ? { ...buildTombstone(record, 2000), accountId: OWNER_ID }
    : record;
};

const deactivateOwner = () =>
  rules.seedRecord('accounts', { status: 'inactive' });

const listCollectionsInServerCode = () =>
  ['db', 'features', 'gateways', 'site', 'staff'].flatMap(name => {
    const directory = resolveProjectPath(`functions/${name}`);
    return readdirSync(directory, { recursive: true })
      .filter(path => path.endsWith('.js'))
      .flatMap(path => [
        ...readFileSync(`${directory}/${path}`, 'utf8').matchAll(
          /\.(?:collection|createRecord)\(\s*'(\w+)'/g,
        ),
      ])
      .map(match => match[1]);
  });

test('every collection in the data model, the rules and the server code has rules tests', () => {
  const testedNames = [
    ...Object.keys(RULE_CASES),
    ...SERVER_COLLECTIONS,
    'syncHeads',
  ];
  const namesInRules = [...RULES.matchAll(/match \/(\w+)\/\{\w+\} /g)].map(
    match => match[1],
  );
  const usedNames = [
    ...SYNCED_COLLECTION_NAMES,
    ...namesInRules,
    ...listCollectionsInServerCode(),
  ];
  expect(usedNames.filter(name => !testedNames.includes(name))).toEqual([]);
});

describe.each(Object.keys(RULE_CASES))('%s', collection => {
  test('only the owner reads it', async () => {
    await rules.seedRecord(collection);
    expect(await checkReads(rules.owner, collection)).toEqual({
      get: true,
      list: true,
    });
    expect(await checkReads(rules.stranger, collection)).toEqual({
      get: false,
      list: false,
    });
    expect(await checkReads(rules.signedOut, collection)).toEqual({
      get: false,
      list: false,
    });
  });

  test('an inactive owner reads only the account record', async () => {
    await rules.seedRecord(collection);
    await deactivateOwner();
    expect(await checkReads(rules.owner, collection)).toEqual({
      get: collection === 'accounts',
      list: false,
    });
  });

  test('a hard delete is refused', async () => {
    await rules.seedRecord(collection);
    expect(
      await isAllowed(deleteDoc(doc(rules.owner, collection, OWNER_ID))),
    ).toBe(false);
  });

  describe.each(['create', 'update', 'delete'])('%s', operation => {
    const isExpected = RULE_CASES[collection].operations.includes(operation);
    const id = operation === 'create' ? 'new' : OWNER_ID;
    let data;
    const checkWrite = options =>
      isAllowed(rules.writeRecord(collection, data, { id, ...options }));

    beforeEach(async () => {
      data = await prepareWrite(collection, operation);
    });

    test(`is ${isExpected ? 'allowed' : 'refused'} for the owner`, async () => {
      expect(await checkWrite()).toBe(isExpected);
    });

    test('is refused for another account, a signed-out caller and an inactive owner', async () => {
      expect(
        await checkWrite({ database: rules.stranger, headId: STRANGER_ID }),
      ).toBe(false);
      expect(await checkWrite({ database: rules.signedOut })).toBe(false);
      await deactivateOwner();
      expect(await checkWrite()).toBe(false);
    });
  });

  test.each(['update', 'delete'])(
    'another account cannot %s it under its own accountId',
    async operation => {
      const data = {
        ...(await prepareWrite(collection, operation)),
        accountId: STRANGER_ID,
      };
      expect(
        await isAllowed(
          rules.writeRecord(collection, data, {
            database: rules.stranger,
            headId: STRANGER_ID,
          }),
        ),
      ).toBe(false);
    },
  );
});

test.each(SERVER_COLLECTIONS)(
  'no client reads or writes %s',
  async collection => {
    const data = { accountId: OWNER_ID };
    await rules.seedDocument(`${collection}/${OWNER_ID}`, data);
    for (const database of [rules.owner, rules.stranger, rules.signedOut]) {
      expect(await checkReads(database, collection)).toEqual({
        get: false,
        list: false,
      });
      expect(
        await isAllowed(setDoc(doc(database, collection, OWNER_ID), data)),
      ).toBe(false);
      expect(
        await isAllowed(setDoc(doc(database, collection, 'new'), data)),
      ).toBe(false);
    }
  },
);
