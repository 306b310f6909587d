import { AppState } from 'react-native';

/** Calls `listener` when the app returns to the foreground. Returns the unsubscribe function. */
export const subscribeToForeground = listener => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
};
