import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createEmailGateway } from './gateways/email.js';
import { createMediaBytesGateway } from './gateways/mediaBytes.js';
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
  const firestore = getFirestore(app);
  return {
    settings,
    auth: getAuth(app),
    firestore,
    gateways: {
      email: createEmailGateway(settings.email),
      mediaBytes: createMediaBytesGateway(firestore),
      sms: settings.sms && createSmsGateway(settings.sms),
      payments: settings.payments && createPaymentGateway(settings.payments),
    },
    getNow: Date.now,
  };
};
