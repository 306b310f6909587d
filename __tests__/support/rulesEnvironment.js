import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel, writeBatch } from 'firebase/firestore';
import { HOST, getPort } from '../../dev/addresses.js';
import { resolveProjectPath } from '../../dev/paths.js';
import {
  addDerivedFields,
  buildRecord,
} from '../../functions/domain/collections.js';

export const RULES = readFileSync(
  resolveProjectPath('firestore.rules'),
  'utf8',
);

export const OWNER_ID = 'owner';
export const STRANGER_ID = 'stranger';

const ALL_WRITES = ['create', 'update', 'delete'];
const READ_ONLY = { operations: [], fields: {} };

/** For each synced collection: the writes its owner may make, and the fields of a valid record. */
export const RULE_CASES = {
  accounts: { operations: ['update'], fields: { businessName: 'Sample' } },
  businessPages: { operations: ['update'], fields: {} },
  availability: { operations: ['update'], fields: {} },
  contacts: {
    operations: ['create', 'update'],
    fields: { name: 'Sample', phone: '3035550100' },
  },
  jobs: {
    operations: ['create', 'update'],
    fields: { contactId: 'contact', title: 'Sample' },
  },
  imports: { operations: ['create', 'update'], fields: {} },
  notes: {
    operations: ALL_WRITES,
    fields: { contactId: 'contact', body: 'Sample' },
  },
  photos: {
    operations: ALL_WRITES,
    fields: {
      jobId: 'job',
      storageKey: `${OWNER_ID}/photo/id`,
      width: 1600,
      height: 1200,
    },
  },
  lineItems: { operations: ALL_WRITES, fields: { name: 'Sample' } },
  quotes: { operations: ALL_WRITES, fields: { contactId: 'contact' } },
  invoices: {
    operations: ALL_WRITES,
    fields: { contactId: 'contact', jobId: 'job' },
  },
  broadcasts: {
    operations: ALL_WRITES,
    fields: { jobId: 'job', title: 'Sample' },
  },
  qualifications: {
    operations: ALL_WRITES,
    fields: { title: 'Sample', documentKey: `${OWNER_ID}/qualification/id` },
  },
  payments: READ_ONLY,
  reviewRequests: READ_ONLY,
  reviews: READ_ONLY,
  webRequests: READ_ONLY,
  messages: READ_ONLY,
  supportMessages: READ_ONLY,
};

export const INITIAL_HEAD = {
  seq: 1,
  epoch: 'epoch',
  collectionSeqs: {},
  devices: {},
};

export const buildValidRecord = (collection, overrides = {}) => ({
  ...addDerivedFields(
    collection,
    buildRecord(collection, RULE_CASES[collection].fields, 1000),
  ),
  accountId: OWNER_ID,
  ...overrides,
});

/**
 * Gives each Jest test an empty database under the real rules, with two active accounts.
 * Records have the id `OWNER_ID`, which suits the collections keyed by uid too.
 */
export const setUpRulesEnvironment = () => {
  let environment;
  const rules = {
    seedDocument: (path, data) =>
      environment.withSecurityRulesDisabled(context =>
        setDoc(doc(context.firestore(), path), data),
      ),

    seedRecord: (collection, overrides) =>
      rules.seedDocument(`${collection}/${OWNER_ID}`, {
        ...buildValidRecord(collection, overrides),
        seq: 1,
      }),

    /** Writes `data` as the sync layer does: in one batch with the next head of `headId`. */
    writeRecord(
      collection,
      data,
      { database = rules.owner, headId = OWNER_ID, id = OWNER_ID } = {},
    ) {
      return writeBatch(database)
        .set(doc(database, 'syncHeads', headId), {
          ...INITIAL_HEAD,
          seq: 2,
          collectionSeqs: { [collection]: 2 },
        })
        .set(doc(database, collection, id), { seq: 2, ...data })
        .commit();
    },
  };

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 13)}`,
      firestore: { host: HOST, port: getPort('firestore'), rules: RULES },
    });
    rules.owner = environment.authenticatedContext(OWNER_ID).firestore();
    rules.stranger = environment.authenticatedContext(STRANGER_ID).firestore();
    rules.signedOut = environment.unauthenticatedContext().firestore();
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled(context => {
      const database = context.firestore();
      const batch = writeBatch(database);
      for (const accountId of [OWNER_ID, STRANGER_ID]) {
        batch.set(
          doc(database, 'accounts', accountId),
          buildValidRecord('accounts', { accountId, seq: 1 }),
        );
        batch.set(doc(database, 'syncHeads', accountId), INITIAL_HEAD);
      }
      return batch.commit();
    });
  });

  afterAll(() => environment.cleanup());

  return rules;
};

/** Resolves to whether the rules allowed `request`. Any other failure rejects. */
export const isAllowed = request =>
  request.then(
    () => true,
    error => {
      if (error.code !== 'permission-denied') {
        throw error;
      }
      return false;
    },
  );
