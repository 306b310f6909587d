import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import {
  INITIAL_HEAD,
  OWNER_ID,
  buildValidRecord,
  isAllowed,
  setUpRulesEnvironment,
} from '../support/rulesEnvironment.js';

const DEVICE_ENTRY = { editNumber: 1, editId: 'edit' };

const rules = setUpRulesEnvironment();

const getHeadReference = database => doc(database, 'syncHeads', OWNER_ID);

const checkHeadWrite = (fields, database = rules.owner) =>
  isAllowed(setDoc(getHeadReference(database), { ...INITIAL_HEAD, ...fields }));

const checkAccess = async database => ({
  read: await isAllowed(getDoc(getHeadReference(database))),
  advance: await checkHeadWrite(
    { seq: 2, devices: { phone: DEVICE_ENTRY } },
    database,
  ),
});

test.each([
  ['owner', true],
  ['stranger', false],
  ['signedOut', false],
])('access to the head as %s is %s', async (caller, isExpected) => {
  expect(await checkAccess(rules[caller])).toEqual({
    read: isExpected,
    advance: isExpected,
  });
});

test('an inactive owner has no access to the head', async () => {
  await rules.seedRecord('accounts', { status: 'inactive' });
  expect(await checkAccess(rules.owner)).toEqual({
    read: false,
    advance: false,
  });
});

test.each([
  ['keeps seq', { seq: 1 }],
  ['skips a seq', { seq: 3 }],
  ['changes the epoch', { seq: 2, epoch: 'other' }],
  [
    'records two devices',
    { seq: 2, devices: { phone: DEVICE_ENTRY, tablet: DEVICE_ENTRY } },
  ],
])('a head write that %s is refused', async (description, fields) => {
  expect(await checkHeadWrite(fields)).toBe(false);
});

test('the head cannot be deleted', async () => {
  expect(await isAllowed(deleteDoc(getHeadReference(rules.owner)))).toBe(false);
});

test.each([1, 2])(
  'a record with seq %d is refused without a head write',
  async seq => {
    expect(
      await isAllowed(
        setDoc(
          doc(rules.owner, 'notes', 'new'),
          buildValidRecord('notes', { seq }),
        ),
      ),
    ).toBe(false);
  },
);

test("a record whose seq differs from the head's is refused", async () => {
  expect(
    await isAllowed(
      rules.writeRecord('notes', buildValidRecord('notes', { seq: 1 })),
    ),
  ).toBe(false);
});
