import { hash } from 'node:crypto';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import ipaddr from 'ipaddr.js';
import pLimit from 'p-limit';
import { HOUR_MS } from '../../domain/dates.js';

/**
 * Returns the caller's IPv4 address or IPv6 /64 prefix. Each trusted proxy appends
 * one X-Forwarded-For entry; earlier entries are supplied by the caller and ignored.
 */
export const getClientAddress = (request, { trustedProxyCount }) => {
  const forwardedAddresses =
    request.headers['x-forwarded-for']?.split(',') ?? [];
  const text =
    forwardedAddresses.at(-trustedProxyCount)?.trim() ??
    request.socket.remoteAddress ??
    '';
  if (!ipaddr.isValid(text)) {
    return 'unknown';
  }
  const address = ipaddr.process(text);
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
};

const queuesByKey = new Map();

/** Runs the tasks of one `key` one at a time in this process. */
const runSerially = async (key, task) => {
  const queue = queuesByKey.get(key) ?? { run: pLimit(1), taskCount: 0 };
  queuesByKey.set(key, queue);
  queue.taskCount += 1;
  try {
    return await queue.run(task);
  } finally {
    queue.taskCount -= 1;
    if (queue.taskCount === 0) {
      queuesByKey.delete(key);
    }
  }
};

/**
 * Counts one use of `key` in the current hour and returns false past `limitPerHour`.
 * It takes no Firestore lock, so each further server instance can let one extra use through.
 */
export const consumeRateLimit = async (context, key, limitPerHour) => {
  const windowIndex = Math.floor(context.getNow() / HOUR_MS);
  const reference = context.firestore
    .collection('rateLimits')
    .doc(hash('sha256', `${windowIndex}:${key}`));
  const isExhausted = async () =>
    ((await reference.get()).get('count') ?? 0) >= limitPerHour;

  // Checked before the queue too, so that excess traffic is refused without waiting.
  if (await isExhausted()) {
    return false;
  }
  return runSerially(key, async () => {
    if (await isExhausted()) {
      return false;
    }
    await reference.set(
      {
        count: FieldValue.increment(1),
        expiresAt: Timestamp.fromMillis((windowIndex + 1) * HOUR_MS),
      },
      { merge: true },
    );
    return true;
  });
};
