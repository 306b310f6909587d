import express from 'express';
import { DEV_ENVIRONMENT } from '../../environment.js';
import { startHttpServer } from '../../httpServer.js';

/** Implements the SMS gateway contract in docs/messages.md and passes each text to `onMessage`. */
export const startSmsGateway = ({ port, onMessage }) => {
  const seenKeys = new Set();
  const app = express();
  app.post('/messages', express.json(), (request, response) => {
    if (
      request.get('Authorization') !==
      `Bearer ${DEV_ENVIRONMENT.SMS_GATEWAY_TOKEN}`
    ) {
      return response.sendStatus(401);
    }
    const { to, text } = request.body;
    if (!/^\+\d{8,15}$/.test(to)) {
      return response.sendStatus(422);
    }
    const key = request.get('Idempotency-Key');
    if (!seenKeys.has(key)) {
      seenKeys.add(key);
      onMessage({ channel: 'sms', to, text });
    }
    return response.sendStatus(202);
  });
  return startHttpServer(app, port);
};
