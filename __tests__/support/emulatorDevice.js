import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';
import { HOST, getPort } from '../../dev/addresses.js';
import { createEmulatorServices } from '../../dev/emulatorServices.js';
import { signInUser } from '../../src/services/firebase/auth.js';
import { createRemote } from '../../src/services/firebase/remote.js';
import { stackContext } from './stackContext.js';
import { TestDevice } from './TestDevice.js';

setLogLevel('silent');

const adaptRemote = remote => ({
  ...remote,
  // The test decides when each device syncs, so none listens to the head.
  watchHead: () => () => {},
  // Under Jest, `fetch` returns arrays from another realm, which the SDK refuses to write back.
  runTransaction: callback =>
    remote.runTransaction(transaction =>
      callback({
        ...transaction,
        readDocument: async (collection, id) =>
          JSON.parse(
            JSON.stringify(await transaction.readDocument(collection, id)),
          ),
      }),
    ),
});

/** Returns `openDevice(account)`, which signs a TestDevice in to the running stack. */
export const setUpEmulatorDevices = () => {
  afterEach(() => Promise.all(getApps().map(deleteApp)));
  afterAll(() => stackContext.firestore.terminate());

  return async ({ email, password }) => {
    const { firebase } = createEmulatorServices({
      persistence: inMemoryPersistence,
      appName: randomUUID(),
    });
    const accountId = await signInUser(firebase, email, password);
    return TestDevice.open({
      accountId,
      remote: adaptRemote(createRemote(firebase, accountId)),
    });
  };
};

/** Returns a TestDevice that syncs `accountId` in the project of a test server. It cannot run commands. */
export const openProjectDevice = ({ settings }, accountId) => {
  const firestore = getFirestore(
    initializeApp({ projectId: settings.projectId }, randomUUID()),
  );
  connectFirestoreEmulator(firestore, HOST, getPort('firestore'), {
    mockUserToken: { sub: accountId },
  });
  return TestDevice.open({
    accountId,
    remote: adaptRemote(createRemote({ firestore }, accountId)),
  });
};
