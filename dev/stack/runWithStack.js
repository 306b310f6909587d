import { getPort, listPorts } from '../addresses.js';
import { DEV_ENVIRONMENT } from '../environment.js';
import { startPaymentGateway } from '../standIns/servers/paymentGateway.js';
import { startSmsGateway } from '../standIns/servers/smsGateway.js';
import { startSmtpServer } from '../standIns/servers/smtpServer.js';
import { startChildProcess } from './childProcess.js';
import { startEmulators } from './emulators.js';
import { startInbox } from './inbox.js';
import { assertPortsFree, assertPrerequisites } from './prerequisites.js';
import { startPreview } from './preview.js';

const INTERRUPTED_EXIT_CODE = 130;

const startSite = ({ isProduction }) =>
  startChildProcess({
    name: 'site',
    command: process.execPath,
    args: [...(isProduction ? [] : ['--watch']), 'dev/stack/siteProcess.js'],
    readyText: 'Site ready',
  });

/** Adds each server to `servers` as it starts, so that an interrupted start can stop them. */
const startServers = async (servers, options) => {
  await assertPortsFree(listPorts());
  const messages = [];
  const onMessage = message => messages.push(message);
  const registerServer = server => {
    servers.push(server);
    return server.ready;
  };
  registerServer(await startInbox(messages));
  registerServer(await startSmtpServer({ port: getPort('smtp'), onMessage }));
  registerServer(await startSmsGateway({ port: getPort('sms'), onMessage }));
  registerServer(await startPaymentGateway({ port: getPort('payments') }));
  await registerServer(startEmulators());
  await options.seedData?.();
  await registerServer(startSite(options));
  registerServer(await startPreview(options));
};

/**
 * Starts the emulators, stand-ins, site and app preview, runs `task`, stops everything and
 * exits with the code that `task` returned. A signal or an error also stops everything.
 * `isProduction` serves a minified app and turns off reloading. `seedData` runs before
 * the site and the app start to answer.
 */
export const runWithStack = async (options, task) => {
  const servers = [];
  const interrupted = new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE));
    }
  });
  let exitCode = 1;
  try {
    assertPrerequisites();
    Object.assign(process.env, DEV_ENVIRONMENT);
    exitCode = await Promise.race([
      interrupted,
      startServers(servers, options).then(task),
    ]);
  } catch (error) {
    console.error(error.message);
  }
  // An interrupted `startServers` keeps running and may still add a server.
  while (servers.length > 0) {
    await servers.pop().stop().catch(console.error);
  }
  process.exit(exitCode);
};
