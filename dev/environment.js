import { HOST, PROJECT_ID, getPort, getUrl } from './addresses.js';

/** The server settings that point at the emulators and the stand-in servers. */
export const DEV_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${getPort('firestore')}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${getPort('auth')}`,
  // Stops Google's libraries from probing for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
  SITE_URL: getUrl('site'),
  SMTP_URL: `smtp://${HOST}:${getPort('smtp')}`,
  MAIL_FROM_ADDRESS: 'mail@curbcard.example',
  SUPPORT_EMAIL: 'support@curbcard.example',
  SMS_GATEWAY_URL: getUrl('sms'),
  SMS_GATEWAY_TOKEN: 'dev-sms-token',
  PAYMENT_GATEWAY_URL: getUrl('payments'),
  PAYMENT_GATEWAY_TOKEN: 'dev-payment-token',
  PAYMENT_WEBHOOK_SECRET: `whsec_${btoa('dev-payment-webhook-secret')}`,
};
