import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createEmailGateway } from './gateways/email.js';
import { createPaymentGateway } from './gateways/payments.js';
import { createSmsGateway } from './gateways/sms.js';
import { readSettings } from './settings.js';

/** Builds what every feature takes as `context`. A gateway with no settings is null. */
export const createContext = environment => {
  const settings = readSettings(environment);
  const app = initializeApp(
    { projectId: settings.projectId },
    settings.projectId,
  );
  return {
    settings,
    auth: getAuth(app),
    firestore: getFirestore(app),
    gateways: {
      email: createEmailGateway(settings.email),
      sms: settings.sms && createSmsGateway(settings.sms),
      payments: settings.payments && createPaymentGateway(settings.payments),
    },
    getNow: Date.now,
  };
};
