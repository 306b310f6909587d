import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import {
  INACTIVE_ACCOUNT_MESSAGE,
  UserError,
} from '../../../functions/domain/errors';
import {
  convertNetworkError,
  createOfflineError,
  applyTimeout,
} from './network';

const WRONG_CREDENTIALS_MESSAGE = 'Email or password is incorrect';

const MESSAGES_BY_CODE = {
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-disabled': INACTIVE_ACCOUNT_MESSAGE,
  'auth/too-many-requests': 'Too many tries. Wait a few minutes and try again.',
};

const convertAuthError = error =>
  MESSAGES_BY_CODE[error.code]
    ? new UserError(MESSAGES_BY_CODE[error.code], 'unauthenticated')
    : convertNetworkError(error);

/** Returns the user's uid. */
export const signInUser = async ({ auth }, email, password) => {
  try {
    const { user } = await applyTimeout(
      signInWithEmailAndPassword(auth, email, password),
    );
    return user.uid;
  } catch (error) {
    throw convertAuthError(error);
  }
};

export const signOutUser = ({ auth }) => signOut(auth);

/** Succeeds for an unknown `email` too, so that it reveals no account. */
export const sendPasswordReset = async ({ auth }, email) => {
  try {
    await applyTimeout(sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (error.code !== 'auth/user-not-found') {
      throw convertAuthError(error);
    }
  }
};

/** Calls `listener` with the uid or null, once Auth has loaded and on each change. */
export const watchUserId = ({ auth }, listener) =>
  onAuthStateChanged(auth, user => listener(user?.uid ?? null));

/** Auth has no user until it has loaded, which needs the network or its timeout. */
export const getIdToken = async ({ auth }) => {
  try {
    await applyTimeout(auth.authStateReady());
    return await applyTimeout(auth.currentUser.getIdToken());
  } catch (error) {
    throw createOfflineError(error);
  }
};
