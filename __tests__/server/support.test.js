import { randomUUID } from 'node:crypto';
import { runCommand } from '../../functions/features/commands/runCommand.js';
import { deliverDueMessages } from '../../functions/features/messages/deliverMessage.js';
import {
  listUnansweredRequests,
  readThread,
  sendReply,
} from '../../functions/features/support/staffReplies.js';
import { setUpTestServer } from '../support/testServer.js';

const VISITOR_EMAIL = 'visitor@example.com';

const server = setUpTestServer();

const sendSignedOutMessage = (requestId = randomUUID()) =>
  runCommand(
    server.context,
    { accountId: null, clientAddress: '127.0.0.1' },
    {
      name: 'sendSignedOutSupportMessage',
      requestId,
      input: { email: VISITOR_EMAIL, subject: 'Help', body: 'Hello' },
    },
  );

test('a retried signed-out message is stored once', async () => {
  const requestId = randomUUID();
  await sendSignedOutMessage(requestId);
  await sendSignedOutMessage(requestId);
  expect(await listUnansweredRequests(server.context)).toHaveLength(1);
});

test('the 21st signed-out message in an hour is refused', async () => {
  for (let count = 0; count < 20; count += 1) {
    await sendSignedOutMessage();
  }
  await expect(sendSignedOutMessage()).rejects.toMatchObject({
    code: 'resource-exhausted',
  });
});

test('a reply emails a signed-out sender and clears the request', async () => {
  await sendSignedOutMessage();
  await sendReply(server.context, VISITOR_EMAIL, 'Welcome');
  await deliverDueMessages(server.context);
  expect(server.messages.map(({ to }) => to)).toContain(VISITOR_EMAIL);
  expect(await listUnansweredRequests(server.context)).toEqual([]);
});

test('an account holder cannot write as support', async () => {
  const account = await server.createAccount();
  await account.runCommand('sendSupportMessage', {
    body: 'Hello',
    fromSupport: true,
  });
  expect(await readThread(server.context, account.email)).toMatchObject([
    { body: 'Hello', fromSupport: false },
  ]);
});
