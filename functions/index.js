import { onInit } from 'firebase-functions/v2/core';
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/v2/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/v2/https';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import * as logger from 'firebase-functions/logger';
import { createContext } from './context.js';
import { UserError, getUserMessage } from './domain/errors.js';
import { runCommand } from './features/commands/runCommand.js';
import { handleJobChange } from './features/jobs/handleJobChange.js';
import { handlePhotoChange } from './features/media/handlePhotoChange.js';
import { deliverMessage } from './features/messages/deliverMessage.js';
import { getClientAddress } from './features/rateLimits/rateLimits.js';
import { runSweep } from './features/sweep.js';
import { attachSubmission } from './features/webRequests/attachSubmission.js';
import { SECRET_NAME } from './settings.js';
import { createSiteApp } from './site/app.js';

setGlobalOptions({ secrets: [SECRET_NAME], memory: '512MiB' });

// Settings and secrets exist only at run time, not while a deploy inspects this module.
let context;
let siteApp;
onInit(() => {
  context = createContext(process.env);
  siteApp = createSiteApp(context);
});

export const site = onRequest(
  { memory: '1GiB', invoker: 'public' },
  (request, response) => siteApp(request, response),
);

export const command = onCall(
  { timeoutSeconds: 300 },
  async ({ auth, data, rawRequest }) => {
    const caller = {
      accountId: auth?.uid ?? null,
      clientAddress: getClientAddress(rawRequest, context.settings),
    };
    try {
      return await runCommand(context, caller, data);
    } catch (error) {
      const isExpected = error instanceof UserError;
      if (!isExpected) {
        logger.error(`Command ${data?.name} failed`, error);
      }
      // The client SDK appends a suffix to `message`, so the app reads `details`.
      const userMessage = getUserMessage(error);
      throw new HttpsError(isExpected ? error.code : 'internal', userMessage, {
        userMessage,
      });
    }
  },
);

export const onJobWritten = onDocumentWritten(
  { document: 'jobs/{id}', retry: true },
  ({ params, data }) => handleJobChange(context, params.id, data.after.data()),
);

export const onPhotoUpdated = onDocumentUpdated(
  { document: 'photos/{id}', retry: true },
  ({ params, data }) =>
    handlePhotoChange(
      context,
      params.id,
      data.before.data(),
      data.after.data(),
    ),
);

export const onOutboxEntryCreated = onDocumentCreated(
  { document: 'outbox/{id}', retry: true, timeoutSeconds: 150 },
  ({ params }) => deliverMessage(context, params.id),
);

export const onWebSubmissionCreated = onDocumentCreated(
  { document: 'webSubmissions/{id}', retry: true },
  ({ params }) => attachSubmission(context, params.id),
);

export const sweep = onSchedule(
  { schedule: 'every 1 minutes', timeoutSeconds: 300 },
  () => runSweep(context),
);
