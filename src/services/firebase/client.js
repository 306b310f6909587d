import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore as getRealtimeFirestore } from 'firebase/firestore';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

/**
 * `firestore` is the Lite SDK, which has no cache and no write queue: a call reaches the
 * server or fails. `realtimeFirestore` serves only the listener on the sync head.
 */
export const createFirebaseClient = ({ options, persistence, appName }) => {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    realtimeFirestore: getRealtimeFirestore(app),
    functions: getFunctions(app),
  };
};
