import { Timestamp } from 'firebase-admin/firestore';
import * as yup from 'yup';
import { AccountReader } from '../../db/AccountReader.js';
import {
  assertActiveAccount,
  runAccountTransaction,
} from '../../db/accountTransaction.js';
import { DAY_MS } from '../../domain/dates.js';
import { SIGNED_OUT_MESSAGE, UserError } from '../../domain/errors.js';
import { parseInput } from '../../domain/fields.js';
import { COMMANDS } from '../index.js';

const RECEIPT_LIFETIME_MS = 30 * DAY_MS;

const requestSchema = yup.object({
  name: yup.string().required(),
  requestId: yup.string().uuid().required(),
  input: yup.mixed().default({}),
});

/** Runs `callback` unless a receipt shows that it already ran, and returns the first result. */
const runOnce = async (transaction, receiptId, callback) => {
  const receipt = await transaction.findRecord('commandReceipts', receiptId);
  if (receipt) {
    return receipt.result;
  }
  const result = (await callback()) ?? null;
  transaction.createRecord('commandReceipts', receiptId, {
    result,
    expiresAt: Timestamp.fromMillis(transaction.now + RECEIPT_LIFETIME_MS),
  });
  return result;
};

/**
 * Validates and runs `request`, `{name, requestId, input}`. A command has a Yup
 * `schema` and one of these methods:
 *
 * - `run(transaction, input, caller)`: one account transaction, run once per request id.
 * - `runInSteps(context, input, caller)`: several transactions or a gateway call; must be idempotent.
 * - `runSignedOut(context, input, caller)`: needs no account; must be idempotent and rate-limited.
 *
 * `caller` is `{accountId, clientAddress, requestKey}`. `requestKey` is stable across
 * retries and unique across accounts, so record ids can be derived from it.
 */
export const runCommand = async (
  context,
  { accountId, clientAddress },
  request,
) => {
  const {
    name,
    requestId,
    input: rawInput,
  } = parseInput(requestSchema, request);
  const command = COMMANDS.get(name);
  if (!command) {
    throw new UserError('Update the app to do this', 'unimplemented');
  }
  const requestKey = `${accountId ?? 'anonymous'}_${requestId}`;
  const caller = { accountId, clientAddress, requestKey };
  const parseCommandInput = () => parseInput(command.schema, rawInput);

  if (command.runSignedOut) {
    return command.runSignedOut(context, parseCommandInput(), caller);
  }
  if (!accountId) {
    throw new UserError(SIGNED_OUT_MESSAGE, 'unauthenticated');
  }
  if (command.runInSteps) {
    const reader = new AccountReader(context.firestore, accountId);
    assertActiveAccount(await reader.findRecord('accounts', accountId));
    return command.runInSteps(context, parseCommandInput(), caller);
  }
  return runAccountTransaction(context, accountId, transaction =>
    runOnce(transaction, requestKey, () =>
      command.run(transaction, parseCommandInput(), caller),
    ),
  );
};
