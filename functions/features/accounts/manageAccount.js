import { randomUUID } from 'node:crypto';
import { runAccountTransaction } from '../../db/accountTransaction.js';
import { UserError } from '../../domain/errors.js';

export const findAccountIdByEmail = async (context, email) => {
  const { users } = await context.auth.getUsers([
    { email: email.trim().toLowerCase() },
  ]);
  return users[0]?.uid ?? null;
};

export const getAccountIdByEmail = async (context, email) => {
  const accountId = await findAccountIdByEmail(context, email);
  if (!accountId) {
    throw new UserError(`No account has the email ${email}`, 'not-found');
  }
  return accountId;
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
