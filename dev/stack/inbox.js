import { Eta } from 'eta';
import express from 'express';
import { PROJECT_ID, getPort, getUrl } from '../addresses.js';
import { startHttpServer } from '../httpServer.js';

const PAGE_TEMPLATE = String.raw`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>Curbcard inbox</title>
<style>
  body { max-width: 680px; margin: auto; padding: 12px; background: #f4f6f9; font: 15px/1.5 system-ui }
  article { margin: 12px 0; padding: 16px; border-radius: 12px; background: #fff; overflow-wrap: anywhere }
  h2 { margin: 0; font-size: 17px }
  p { white-space: pre-line }
</style>
<h1>Caught email and SMS</h1>
<% if (it.messages.length === 0) { %><p>Nothing has been sent yet. Reload to check again.</p><% } %>
<% for (const message of it.messages.toReversed()) { %>
<article>
  <h2><%= message.subject ?? 'Text message' %></h2>
  <small>To <%= message.to %></small>
  <p><%= message.text %></p>
  <% for (const url of message.text.match(/https?:\S+/g) ?? []) { %><a href="<%= url %>">Open link</a> <% } %>
</article>
<% } %>`;

/** The Auth emulator keeps password reset links instead of mailing them. */
const fetchPasswordResets = async () => {
  const response = await fetch(
    `${getUrl('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = await response.json();
  return oobCodes.map(({ email, oobLink }) => ({
    channel: 'email',
    to: email,
    subject: 'Reset your password',
    text: oobLink,
  }));
};

/** Serves the caught `messages` as a page and as /messages.json. */
export const startInbox = messages => {
  const listMessages = async () => [
    ...(await fetchPasswordResets()),
    ...messages,
  ];
  const app = express();
  app.get('/messages.json', async (request, response) =>
    response.json(await listMessages()),
  );
  app.get('/', async (request, response) =>
    response.send(
      new Eta().renderString(PAGE_TEMPLATE, { messages: await listMessages() }),
    ),
  );
  return startHttpServer(app, getPort('inbox'));
};
