export const OFFLINE_MESSAGE = "You're offline; try again when connected";
export const INACTIVE_ACCOUNT_MESSAGE =
  'This account is not active; contact support';
export const SIGNED_OUT_MESSAGE = 'Sign in again to continue';
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** An error whose `message` is shown to the user. `code` is a Cloud Functions error code. */
export class UserError extends Error {
  constructor(message, code = 'failed-precondition', options = undefined) {
    super(message, options);
    this.name = 'UserError';
    this.code = code;
  }
}

/** Returns the text to display for any `error`. */
export const getUserMessage = error =>
  error instanceof UserError ? error.message : UNEXPECTED_ERROR_MESSAGE;
