import { reviewRequestHooks } from '../reviews/reviewRequestHooks.js';

/**
 * Hooks by message kind. Both take `(transaction, message)`:
 * `isDeliverable` returns false to cancel a message that has become due, and
 * `onStatusChange` runs in the transaction that changes `message.status`.
 */
export const MESSAGE_HOOKS = { reviewRequest: reviewRequestHooks };
