// The client side of the contract in docs/payment-gateway.md.
import { Webhook } from 'standardwebhooks';
import * as yup from 'yup';
import { postJson } from './http.js';

export const CURRENCY = 'USD';

/** The gateway was unreachable, timed out, refused the request or broke the contract. */
export class PaymentGatewayError extends Error {
  name = 'PaymentGatewayError';
}

export const gatewayIdField = yup
  .string()
  .required()
  .matches(/^[!-~]{1,200}$/);

export const createPaymentGateway = settings => {
  const webhook = new Webhook(settings.webhookSecret);
  const { origin } = new URL(settings.url);
  const pageUrlField = yup
    .string()
    .required()
    .test(
      'url',
      `url must use https or the origin ${origin}`,
      url =>
        URL.canParse(url) &&
        (url.startsWith('https://') || new URL(url).origin === origin),
    );

  const sendRequest = async (
    path,
    { idempotencyKey, ...body },
    replyFields,
  ) => {
    try {
      const response = await postJson(settings, { path, idempotencyKey, body });
      if (!response.ok) {
        throw new Error(`HTTP ${response.status}`);
      }
      return yup
        .object(replyFields)
        .validateSync(await response.json(), { stripUnknown: true });
    } catch (cause) {
      throw new PaymentGatewayError(
        `POST ${path} to the payment gateway failed: ${cause.message}`,
        { cause },
      );
    }
  };

  return {
    /** The Content-Security-Policy sources that match every URL this gateway may return. */
    pageSources: ['https:', origin],

    createConnection: fields =>
      sendRequest('/connections', fields, { url: pageUrlField }),

    createCheckout: fields =>
      sendRequest(
        '/checkouts',
        { ...fields, currency: CURRENCY },
        { id: gatewayIdField, url: pageUrlField },
      ),

    /** Returns the event in `rawBody`. Throws on a wrong signature, a stale timestamp or invalid JSON. */
    verifyEvent: (rawBody, headers) => webhook.verify(rawBody, headers),
  };
};
