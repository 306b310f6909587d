import { randomUUID } from 'node:crypto';
import { runCommand } from '../../functions/features/commands/runCommand.js';
import { COMMANDS } from '../../functions/features/index.js';
import { setUpTestServer } from '../support/testServer.js';

const ACCOUNT_COMMAND_NAMES = [...COMMANDS.keys()].filter(
  name => !COMMANDS.get(name).runSignedOut,
);

const server = setUpTestServer();

const expectAllCommandsRefused = async (accountId, expectedCode) => {
  for (const name of ACCOUNT_COMMAND_NAMES) {
    const request = { name, requestId: randomUUID(), input: {} };
    const code = await runCommand(server.context, { accountId }, request).catch(
      error => error.code,
    );
    expect({ name, code }).toEqual({ name, code: expectedCode });
  }
};

test('every account command refuses a signed-out caller', () =>
  expectAllCommandsRefused(null, 'unauthenticated'));

test('every account command refuses an inactive account', async () => {
  const account = await server.createAccount();
  await account.updateAccount({
    status: 'inactive',
  });
  await expectAllCommandsRefused(account.accountId, 'permission-denied');
});

test("another account's record id is not found", async () => {
  const [owner, stranger] = await Promise.all([
    server.createAccount(),
    server.createAccount(),
  ]);
  const message = await owner.createRecord('messages', { status: 'manual' });
  await expect(
    stranger.runCommand('resolveManualMessage', {
      messageId: message.id,
      status: 'sent',
    }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

test('a repeated request id does not run the command again', async () => {
  const account = await server.createAccount();
  const { id } = await account.createRecord('messages', { status: 'manual' });
  const request = [
    'resolveManualMessage',
    { messageId: id, status: 'sent' },
    randomUUID(),
  ];
  await account.runCommand(...request);
  await account.updateRecord('messages', id, { status: 'manual' });
  await account.runCommand(...request);
  expect((await account.getRecord('messages', id)).status).toBe('manual');
});
