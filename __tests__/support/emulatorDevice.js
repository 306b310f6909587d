import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { createEmulatorServices } from '../../dev/emulatorServices.js';
import { signInUser } from '../../src/services/firebase/auth.js';
import { createRemote } from '../../src/services/firebase/remote.js';
import { stackContext } from './stackContext.js';
import { TestDevice } from './TestDevice.js';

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
  setLogLevel('silent');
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
