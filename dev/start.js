import { getUrl } from './addresses.js';
import { LOGINS, seedAccounts } from './seed/seedAccounts.js';
import { runWithStack } from './stack/runWithStack.js';

const printAddresses = () => {
  const logins = Object.entries(LOGINS).map(
    ([name, { email, password }]) =>
      `  ${name.padEnd(15)}${email} / ${password}`,
  );
  console.log(`
Curbcard is running. Press Ctrl-C to stop.

  App            ${getUrl('app')}
  Customer site  ${getUrl('site')}/${LOGINS.sample.slug}
  Inbox          ${getUrl('inbox')}

Logins
${logins.join('\n')}
`);
};

console.log('Starting the emulators and creating the sample business…');
await runWithStack({ isProduction: false, seedData: seedAccounts }, () => {
  printAddresses();
  // Runs until a signal arrives.
  return new Promise(() => {});
});
