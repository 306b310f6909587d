import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator as connectRealtimeEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createServerMediaStore } from '../functions/client/serverMediaStore.js';
import { getIdToken } from '../src/services/firebase/auth.js';
import { createFirebaseClient } from '../src/services/firebase/client.js';
import { HOST, PROJECT_ID, getPort, getUrl } from './addresses.js';

const siteUrl = getUrl('site');

export const REACHABILITY_URL = `${siteUrl}/health`;

/** Returns the app's server-side services, connected to the emulators. */
export const createEmulatorServices = ({ persistence, appName }) => {
  const firebase = createFirebaseClient({
    options: { apiKey: 'demo', projectId: PROJECT_ID },
    persistence,
    appName,
  });
  connectAuthEmulator(firebase.auth, getUrl('auth'), { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, HOST, getPort('firestore'));
  connectRealtimeEmulator(
    firebase.realtimeFirestore,
    HOST,
    getPort('firestore'),
  );
  connectFunctionsEmulator(firebase.functions, HOST, getPort('functions'));
  return {
    firebase,
    siteUrl,
    mediaStore: createServerMediaStore({
      siteUrl,
      getIdToken: () => getIdToken(firebase),
    }),
  };
};
