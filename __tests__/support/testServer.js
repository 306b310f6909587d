import { randomUUID } from 'node:crypto';
import express from 'express';
import { createAccountDriver } from '../../dev/AccountDriver.js';
import { DEV_ENVIRONMENT } from '../../dev/environment.js';
import { startHttpServer } from '../../dev/httpServer.js';
import { startSmsGateway } from '../../dev/standIns/servers/smsGateway.js';
import { startSmtpServer } from '../../dev/standIns/servers/smtpServer.js';
import { createContext } from '../../functions/context.js';
import { createSiteApp } from '../../functions/site/app.js';
import { assertIndexesDeclared } from './indexUsage.js';

Object.assign(process.env, DEV_ENVIRONMENT);

/**
 * Gives each Jest test its own server: an empty emulator project where no trigger fires,
 * the site, and SMTP and SMS stand-ins. The returned object has:
 *
 * - `context`, `siteUrl`, `smtpServer` and the caught `messages`
 * - `now`: the server's clock, which a test may set
 * - `createAccount(fields)`: returns an AccountDriver
 */
export const setUpTestServer = () => {
  const server = {
    createAccount: fields => createAccountDriver(server.context, fields),
  };
  let httpServers;

  beforeEach(async () => {
    const messages = [];
    const standInOptions = {
      port: 0,
      onMessage: message => messages.push(message),
    };
    const smtpServer = await startSmtpServer(standInOptions);
    const smsGateway = await startSmsGateway(standInOptions);
    // The site's URL is a setting of the site, so its port is bound first.
    const rootApp = express().disable('x-powered-by');
    const site = await startHttpServer(rootApp, 0);
    const context = {
      ...createContext({
        ...DEV_ENVIRONMENT,
        GCLOUD_PROJECT: `demo-${randomUUID().slice(0, 13)}`,
        SITE_URL: site.url,
        SMTP_URL: smtpServer.url,
        SMS_GATEWAY_URL: smsGateway.url,
      }),
      getNow: () => server.now,
    };
    rootApp.use(createSiteApp(context));
    httpServers = [smsGateway, site];
    Object.assign(server, {
      context,
      messages,
      smtpServer,
      siteUrl: site.url,
      now: Date.now(),
    });
  });

  afterEach(async () => {
    await Promise.all(
      [...httpServers, server.smtpServer].map(({ stop }) => stop()),
    );
    await server.context.firestore.terminate();
    await assertIndexesDeclared(server.context.settings.projectId);
  });

  return server;
};
