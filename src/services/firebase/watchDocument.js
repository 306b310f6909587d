import {
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
} from 'firebase/firestore';

/**
 * Listens to the document at `path` and returns the function that stops listening.
 * The SDK cannot see connectivity on a phone, so its network is enabled only while
 * listening; that also resets its reconnect backoff. Supports one listener at a time.
 */
export const watchDocument = ({ realtimeFirestore }, path, onData, onError) => {
  enableNetwork(realtimeFirestore);
  const unsubscribe = onSnapshot(
    doc(realtimeFirestore, path),
    snapshot => {
      if (snapshot.exists()) {
        onData(snapshot.data());
      }
    },
    onError,
  );
  return () => {
    unsubscribe();
    disableNetwork(realtimeFirestore);
  };
};
