import { Router } from 'express';
import * as logger from 'firebase-functions/logger';
import { WebhookVerificationError } from 'standardwebhooks';
import { UserError } from '../../domain/errors.js';
import { handleGatewayEvent } from '../../features/payments/handleGatewayEvent.js';
import { parseRawBody } from '../parseRawBody.js';

const MAX_EVENT_BYTES = 64 * 1024;

/** Returns the HTTP status for an event that a retry cannot fix, or null for any other `error`. */
const getRefusalStatus = error => {
  if (error instanceof WebhookVerificationError) {
    return 401;
  }
  if (error instanceof UserError) {
    return error.code === 'not-found' ? 404 : 400;
  }
  return error instanceof SyntaxError ? 400 : null;
};

export const createPaymentWebhookRouter = context =>
  Router().post(
    '/webhooks/payments',
    parseRawBody(MAX_EVENT_BYTES),
    async (request, response) => {
      const gateway = context.gateways.payments;
      if (!gateway) {
        return response.sendStatus(404);
      }
      try {
        await handleGatewayEvent(
          context,
          gateway.verifyEvent(request.body, request.headers),
        );
        return response.sendStatus(204);
      } catch (error) {
        const status = getRefusalStatus(error);
        if (!status) {
          throw error;
        }
        logger.warn(
          `Payment event refused with HTTP ${status}: ${error.message}`,
        );
        return response.status(status).json({ error: error.message });
      }
    },
  );
