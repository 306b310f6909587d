import { randomBytes } from 'node:crypto';
import { createAccount } from '../features/accounts/createAccount.js';
import {
  getAccountIdByEmail,
  resetSyncEpoch,
  setAccountStatus,
} from '../features/accounts/manageAccount.js';
import { printJson } from './printJson.js';

const STATUS_BY_COMMAND = { activate: 'active', deactivate: 'inactive' };

export const registerAccountCommands = (program, getContext) => {
  const accounts = program
    .command('accounts')
    .description('create and manage accounts');

  accounts
    .command('create <email>')
    .description('create an active account and print its first password')
    .requiredOption('--name <business name>', 'the name that customers see')
    .requiredOption('--timezone <zone>', 'an IANA zone, such as America/Denver')
    .action(async (email, { name, timezone }) => {
      const password = randomBytes(12).toString('base64url');
      const account = await createAccount(getContext(), {
        email,
        password,
        businessName: name,
        timezone,
      });
      printJson({ ...account, email, password });
    });

  for (const [name, status] of Object.entries(STATUS_BY_COMMAND)) {
    accounts
      .command(`${name} <email>`)
      .description(`set the account's status to ${status}`)
      .action(async email => {
        const context = getContext();
        await setAccountStatus(
          context,
          await getAccountIdByEmail(context, email),
          status,
        );
        console.log(`${email} is ${status}`);
      });
  }

  accounts
    .command('resync <email>')
    .description(
      "make the account's phones download everything again, after a restored backup",
    )
    .action(async email => {
      const context = getContext();
      await resetSyncEpoch(context, await getAccountIdByEmail(context, email));
      console.log(`The phones of ${email} will download their data again`);
    });
};
