import { randomUUID } from 'node:crypto';
import { runAccountTransaction } from '../../db/accountTransaction.js';
import { UserError } from '../../domain/errors.js';

export const getAccountIdByEmail = async (context, email) => {
  try {
    return (await context.auth.getUserByEmail(email.trim())).uid;
  } catch (error) {
    throw error.code === 'auth/user-not-found'
      ? new UserError(`No account has the email ${email}`, 'not-found')
      : error;
  }
};

/** `status` is active or inactive. */
export const setAccountStatus = (context, accountId, status) =>
  runAccountTransaction(
    context,
    accountId,
    transaction => transaction.updateRecord('accounts', accountId, { status }),
    { allowInactive: true },
  );

/** Makes every device of the account download its local copy again, as a restored backup requires. */
export const resetSyncEpoch = (context, accountId) =>
  context.firestore
    .collection('syncHeads')
    .doc(accountId)
    .update({ epoch: randomUUID() });
