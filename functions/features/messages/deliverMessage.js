import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';
import { runAccountTransaction } from '../../db/accountTransaction.js';
import { MINUTE_MS } from '../../domain/dates.js';
import { PermanentDeliveryError } from '../../gateways/errors.js';
import { MESSAGE_HOOKS } from './messageHooks.js';
import { renderEmail, renderSms } from './renderMessage.js';

const LEASE_MS = 3 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 15 * 1000;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
// About three days at the maximum delay.
const MAX_ATTEMPT_COUNT = 300;
const SWEEP_BATCH_SIZE = 100;
const SWEEP_CONCURRENCY = 10;

/** Takes the lease by moving `dueAt` forward. Returns null when the entry is gone or not due. */
const leaseEntry = (context, reference) =>
  context.firestore.runTransaction(async transaction => {
    const entry = (await transaction.get(reference)).data();
    const now = context.getNow();
    if (!entry || entry.dueAt > now) {
      return null;
    }
    const lease = {
      dueAt: now + LEASE_MS,
      attemptCount: entry.attemptCount + 1,
    };
    transaction.update(reference, lease);
    return { ...entry, ...lease, id: reference.id, reference };
  });

/** Does nothing when a cancellation has removed `entry` since it was leased. */
const updateEntry = (entry, fields) =>
  entry.reference.update(fields).catch(error => {
    if (error.code !== GrpcStatus.NOT_FOUND) {
      throw error;
    }
  });

/** Runs `callback(transaction, message)` on the entry's `messages` record, if it still exists. */
const runWithMessage = (context, entry, callback) =>
  runAccountTransaction(
    context,
    entry.accountId,
    async transaction => {
      const message = await transaction.findRecord('messages', entry.id);
      return message && callback(transaction, message);
    },
    { allowInactive: true },
  );

export const updateMessage = async (transaction, message, fields) => {
  transaction.updateRecord('messages', message.id, fields);
  await MESSAGE_HOOKS[message.kind]?.onStatusChange(transaction, {
    ...message,
    ...fields,
  });
};

/** A message cancelled during its attempt stays cancelled, unless the attempt sent it. */
const reportStatus = async (context, entry, fields) => {
  if (entry.kind) {
    await runWithMessage(context, entry, async (transaction, message) => {
      if (message.status !== 'cancelled' || fields.status === 'sent') {
        await updateMessage(transaction, message, fields);
      }
    });
  }
};

/** Returns a record with the `channel` and `to` of `entry`, or null when it must not be sent. */
const findRecipient = async (context, entry) => {
  if (!entry.kind) {
    return entry;
  }
  return runWithMessage(context, entry, async (transaction, message) => {
    if (message.status === 'cancelled') {
      return null;
    }
    const hooks = MESSAGE_HOOKS[message.kind];
    const recipient = hooks
      ? await hooks.findRecipient(transaction, message)
      : message;
    if (recipient && recipient.to !== message.to) {
      transaction.updateRecord('messages', message.id, recipient);
    }
    return recipient;
  });
};

const sendEntry = (
  { gateways },
  { id, replyTo, senderName, content },
  { channel, to },
) =>
  channel === 'sms'
    ? gateways.sms.sendSms({ id, to, text: renderSms(content) })
    : gateways.email.sendEmail({
        id,
        to,
        replyTo,
        senderName,
        ...renderEmail(content, senderName),
      });

/** Returns the fields to write to the entry's `messages` record. */
const attemptDelivery = async (context, entry) => {
  if (entry.sentAt) {
    return { status: 'sent', sentAt: entry.sentAt };
  }
  const recipient = await findRecipient(context, entry);
  if (!recipient) {
    return { status: 'cancelled' };
  }
  if (recipient.channel === 'sms' && !context.gateways.sms) {
    return { status: 'manual', manualText: renderSms(entry.content) };
  }
  try {
    await sendEntry(context, entry, recipient);
  } catch (error) {
    logger.warn(
      `Attempt ${entry.attemptCount} for outbox/${entry.id} failed: ${error.message}`,
    );
    const isFinal =
      error instanceof PermanentDeliveryError ||
      entry.attemptCount >= MAX_ATTEMPT_COUNT;
    return { status: isFinal ? 'failed' : 'retrying' };
  }
  // Recorded outside the account's sequence, so contention cannot cause a second send.
  const sentAt = context.getNow();
  await updateEntry(entry, { sentAt });
  return { status: 'sent', sentAt };
};

/** Delivers `outbox/<id>` if it is due. Safe to call concurrently and repeatedly. */
export const deliverMessage = async (context, id) => {
  const entry = await leaseEntry(
    context,
    context.firestore.collection('outbox').doc(id),
  );
  if (!entry) {
    return;
  }
  const outcome = await attemptDelivery(context, entry);
  if (outcome.status !== 'retrying') {
    await reportStatus(context, entry, outcome);
    await entry.reference.delete();
    return;
  }
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (entry.attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  await updateEntry(entry, { dueAt: context.getNow() + delayMs });
  if (entry.attemptCount === 1) {
    await reportStatus(context, entry, outcome);
  }
};

export const deliverDueMessages = async context => {
  const { docs } = await context.firestore
    .collection('outbox')
    .where('dueAt', '<=', context.getNow())
    .orderBy('dueAt')
    .limit(SWEEP_BATCH_SIZE)
    .select()
    .get();
  await pLimit(SWEEP_CONCURRENCY).map(docs, ({ id }) =>
    deliverMessage(context, id).catch(error =>
      logger.error(`Delivery of outbox/${id} failed`, error),
    ),
  );
};
