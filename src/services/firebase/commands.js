import { httpsCallable } from 'firebase/functions';
import { UserError } from '../../../functions/domain/errors';
import { createOfflineError } from './network';

/** Sends `request`, `{name, requestId, input}`. An error without `details` never reached our code. */
export const callCommand = async ({ functions }, request) => {
  try {
    return (await httpsCallable(functions, 'command')(request)).data;
  } catch (error) {
    const userMessage = error.details?.userMessage;
    throw userMessage
      ? new UserError(userMessage, error.code.replace('functions/', ''))
      : createOfflineError(error);
  }
};
