import { randomUUID } from 'node:crypto';
import { createAccountDriver } from '../../dev/AccountDriver.js';
import { stackContext } from '../support/stackContext.js';
import { runStaffTool } from '../support/staffTool.js';

const runCreate = (name, timezone = 'America/Denver') =>
  runStaffTool(
    'accounts',
    'create',
    `${randomUUID()}@example.com`,
    '--name',
    name,
    '--timezone',
    timezone,
  );

afterAll(() => stackContext.firestore.terminate());

test('a business with a taken name gets the next free web address', async () => {
  const businessName = `Sample ${randomUUID()}`;
  const existing = await createAccountDriver(stackContext, { businessName });
  expect(JSON.parse(await runCreate(businessName)).slug).toBe(
    `${existing.slug}-2`,
  );
});

test('an unknown time zone is refused with an example', () =>
  expect(runCreate('Sample', 'Mountain')).rejects.toThrow(
    'Use a time zone like America/Denver',
  ));

test.each([
  ['deactivate', 'active', 'inactive'],
  ['activate', 'inactive', 'active'],
])(
  '%s changes the status from %s to %s',
  async (command, status, expectedStatus) => {
    const account = await createAccountDriver(stackContext);
    await account.updateAccount({ status });
    await runStaffTool('accounts', command, account.email);
    expect(
      (await account.getRecord('accounts', account.accountId)).status,
    ).toBe(expectedStatus);
  },
);
