import pTimeout, { TimeoutError } from 'p-timeout';
import { OFFLINE_MESSAGE, UserError } from '../../../functions/domain/errors';

const REQUEST_TIMEOUT_MS = 15000;
// Firestore Lite reports a failed fetch as `unknown`.
const NETWORK_ERROR_CODES = [
  'auth/network-request-failed',
  'unavailable',
  'unknown',
  'deadline-exceeded',
];

/** A poor connection makes requests hang rather than fail, so each one gets a timeout. */
export const applyTimeout = (promise, milliseconds = REQUEST_TIMEOUT_MS) =>
  pTimeout(promise, { milliseconds });

export const createOfflineError = cause =>
  new UserError(OFFLINE_MESSAGE, 'unavailable', { cause });

/** Returns the offline UserError for a network failure, and any other `error` unchanged. */
export const convertNetworkError = error =>
  error instanceof TimeoutError || NETWORK_ERROR_CODES.includes(error.code)
    ? createOfflineError(error)
    : error;
