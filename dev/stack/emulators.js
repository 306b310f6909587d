import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SECRET_NAME } from '../../functions/settings.js';
import { HOST, PORT_OFFSET, PROJECT_ID, getPort } from '../addresses.js';
import { resolveProjectPath } from '../paths.js';
import { startChildProcess } from './childProcess.js';

const EMULATOR_NAMES = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
];

/** The CLI takes ports only from a config file, which must be in the project's root. */
const writeEmulatorConfig = () => {
  const config = JSON.parse(readFileSync(resolveProjectPath('firebase.json')));
  config.emulators = {
    ...Object.fromEntries(
      EMULATOR_NAMES.map(name => [name, { host: HOST, port: getPort(name) }]),
    ),
    ui: { enabled: false },
    // Server and rules tests isolate their data in projects of their own.
    singleProjectMode: false,
  };
  config.emulators.firestore.websocketPort = getPort('firestoreWebsocket');
  const configPath = resolveProjectPath(
    `firebase.emulators-${PORT_OFFSET}.json`,
  );
  writeFileSync(configPath, JSON.stringify(config));
  return configPath;
};

/** A private CLI profile has no credentials, sends no telemetry and fetches no news. */
const createCliProfile = () => {
  const directory = mkdtempSync(join(tmpdir(), 'curbcard-'));
  mkdirSync(join(directory, 'configstore'));
  writeFileSync(
    join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return directory;
};

export const startEmulators = () => {
  const configPath = writeEmulatorConfig();
  const profileDirectory = createCliProfile();
  // Without a local value, the emulator would ask Secret Manager.
  writeFileSync(
    resolveProjectPath('functions/.secret.local'),
    `${SECRET_NAME}={}\n`,
  );

  const { ready, stop } = startChildProcess({
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      configPath,
    ],
    env: {
      XDG_CONFIG_HOME: profileDirectory,
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    readyText: 'All emulators ready',
    logPattern: /error|warn|⚠/i,
  });
  return {
    ready: ready.then(lines => {
      if (
        lines.some(line => line.includes('Failed to load function definition'))
      ) {
        throw new Error(`The functions did not load:\n${lines.join('\n')}`);
      }
    }),
    async stop() {
      await stop();
      rmSync(configPath, { force: true });
      rmSync(profileDirectory, { recursive: true, force: true });
    },
  };
};
