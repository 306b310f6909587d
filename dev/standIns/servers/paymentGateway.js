import { hash, randomUUID } from 'node:crypto';
import { Eta } from 'eta';
import express from 'express';
import { Webhook } from 'standardwebhooks';
import { formatMoney } from '../../../functions/domain/money.js';
import { DEV_ENVIRONMENT } from '../../environment.js';
import { startHttpServer } from '../../httpServer.js';

const PAGE_TEMPLATE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title><%= it.title %></title>
<style>
  body { max-width: 420px; margin: auto; padding: 24px; font: 16px/1.5 system-ui }
  button { width: 100%; min-height: 48px; font: inherit }
</style>
<p>Stand-in payment gateway. No money moves.</p>
<h1><%= it.title %></h1>
<p><%= it.text %></p>
<% if (it.buttonLabel) { %><form method="post"><button><%= it.buttonLabel %></button></form><% } %>
<% if (it.cancelUrl) { %><p><a href="<%= it.cancelUrl %>">Cancel</a></p><% } %>`;

const renderPage = fields => new Eta().renderString(PAGE_TEMPLATE, fields);

/** Posts `event` to the site at `siteUrl` as a Standard Webhook, and returns the Response. */
export const postGatewayEvent = (
  siteUrl,
  event,
  { secret = DEV_ENVIRONMENT.PAYMENT_WEBHOOK_SECRET, sentAt = Date.now() } = {},
) => {
  const id = `msg_${randomUUID()}`;
  // Indented, so that a receiver that re-serializes the body fails verification.
  const body = JSON.stringify(event, null, 2);
  return fetch(`${siteUrl}/webhooks/payments`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(sentAt / 1000)),
      'webhook-signature': new Webhook(secret).sign(id, new Date(sentAt), body),
    },
    body,
  });
};

const requireToken = (request, response, next) =>
  request.get('Authorization') ===
  `Bearer ${DEV_ENVIRONMENT.PAYMENT_GATEWAY_TOKEN}`
    ? next()
    : response.sendStatus(401);

/** Implements the contract in docs/payment-gateway.md and sends its events to `siteUrl`. */
export const startPaymentGateway = async ({
  port,
  siteUrl = DEV_ENVIRONMENT.SITE_URL,
}) => {
  const sessionsById = new Map();
  const app = express();
  const server = await startHttpServer(app, port);

  const sendEvent = async (type, data) => {
    const { ok, status } = await postGatewayEvent(siteUrl, { type, data });
    if (!ok) {
      throw new Error(`The site answered ${type} with HTTP ${status}`);
    }
  };

  app.post(
    ['/connections', '/checkouts'],
    requireToken,
    express.json(),
    (request, response) => {
      const id = hash('sha256', request.get('Idempotency-Key'));
      sessionsById.set(id, request.body);
      response
        .status(201)
        .json({ id, url: `${server.url}${request.path}/${id}` });
    },
  );

  app.param('sessionId', (request, response, next, sessionId) => {
    response.locals.session = sessionsById.get(sessionId);
    return response.locals.session ? next() : response.sendStatus(404);
  });

  app
    .route('/connections/:sessionId')
    .get((request, response) =>
      response.send(
        renderPage({
          title: 'Connect a payment account',
          text: response.locals.session.businessName,
          buttonLabel: 'Connect account',
        }),
      ),
    )
    .post(async (request, response) => {
      const { accountId } = response.locals.session;
      await sendEvent('account.connected', {
        accountId,
        gatewayAccountId: `acct_${accountId}`,
      });
      response.send(
        renderPage({ title: 'Connected', text: 'You can return to Curbcard.' }),
      );
    });

  app
    .route('/checkouts/:sessionId')
    .get((request, response) => {
      const { description, amountCents, cancelUrl } = response.locals.session;
      response.send(
        renderPage({
          title: 'Checkout',
          text: description,
          buttonLabel: `Confirm payment of ${formatMoney(amountCents)}`,
          cancelUrl,
        }),
      );
    })
    .post(async (request, response) => {
      const { accountId, invoiceId, amountCents, currency, successUrl } =
        response.locals.session;
      await sendEvent('payment.succeeded', {
        paymentId: `pay_${request.params.sessionId}`,
        accountId,
        invoiceId,
        amountCents,
        currency,
      });
      response.redirect(303, successUrl);
    });

  return server;
};
