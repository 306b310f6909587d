import { hash } from 'node:crypto';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import ipaddr from 'ipaddr.js';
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

/**
 * Counts one use of `key` in the current hour and returns false past `limitPerHour`.
 * It takes no lock, so excess traffic is refused with one read and blocks no other request.
 */
export const consumeRateLimit = async (context, key, limitPerHour) => {
  const windowIndex = Math.floor(context.getNow() / HOUR_MS);
  const reference = context.firestore
    .collection('rateLimits')
    .doc(hash('sha256', `${windowIndex}:${key}`));
  const readCount = async () => (await reference.get()).get('count') ?? 0;

  if ((await readCount()) >= limitPerHour) {
    return false;
  }
  await reference.set(
    {
      count: FieldValue.increment(1),
      expiresAt: Timestamp.fromMillis((windowIndex + 1) * HOUR_MS),
    },
    { merge: true },
  );
  // Concurrent requests can all pass the first check.
  return (await readCount()) <= limitPerHour;
};
