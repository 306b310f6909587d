import { PermanentDeliveryError } from './errors.js';
import { postJson } from './http.js';

const REFUSAL_STATUSES = [400, 422];

export const createSmsGateway = settings => ({
  async sendSms({ id, to, text }) {
    const response = await postJson(settings, {
      path: '/messages',
      idempotencyKey: id,
      body: { to, text },
    });
    if (!response.ok) {
      const message = `The SMS gateway answered HTTP ${response.status}`;
      throw REFUSAL_STATUSES.includes(response.status)
        ? new PermanentDeliveryError(message)
        : new Error(message);
    }
  },
});
