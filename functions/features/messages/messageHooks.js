import { reviewRequestHooks } from '../reviews/reviewRequestHooks.js';

/**
 * Hooks by message kind. Both take `(transaction, message)`:
 * `findRecipient` returns the `{channel, to}` of a message that has become due, or null to cancel it;
 * `onStatusChange` runs in the transaction that changes `message.status`.
 */
export const MESSAGE_HOOKS = { reviewRequest: reviewRequestHooks };
