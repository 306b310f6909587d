import { getEmailKey } from '../domain/contacts/details.js';
import {
  listUnansweredRequests,
  readThread,
  sendReply,
} from '../features/support/staffReplies.js';
import { printJson } from './printJson.js';

const describeSender = ({ fromSupport, accountId }) => {
  if (fromSupport) {
    return 'support';
  }
  return accountId ? 'account holder' : 'signed out; address not verified';
};

const printMessages = messages => {
  const rows = messages.map(message => ({
    sentAt: new Date(message.sentAt).toISOString(),
    from: describeSender(message),
    email: message.email,
    subject: message.subject || undefined,
    body: message.body,
  }));
  printJson(rows);
};

export const registerSupportCommands = (program, getContext) => {
  const support = program
    .command('support')
    .description('read and answer chat and contact messages');

  support
    .command('list')
    .description('list unanswered messages, oldest first')
    .action(async () =>
      printMessages(await listUnansweredRequests(getContext())),
    );

  support
    .command('read <email>')
    .description("print one sender's thread")
    .action(async email =>
      printMessages(await readThread(getContext(), getEmailKey(email))),
    );

  support
    .command('reply <email> <text>')
    .description('answer by email and, for an account holder, in Chat')
    .action(async (email, text) => {
      await sendReply(getContext(), getEmailKey(email), text);
      console.log(`Replied to ${email}`);
    });
};
