/** The gateway refused this message, so a retry cannot succeed. */
export class PermanentDeliveryError extends Error {
  name = 'PermanentDeliveryError';
}
