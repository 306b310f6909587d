import { DEV_ENVIRONMENT } from '../../dev/environment.js';
import { SECRET_NAME, readSettings } from '../../functions/settings.js';

test.each([
  'SITE_URL',
  'SMTP_URL',
  'MAIL_FROM_ADDRESS',
  'SUPPORT_EMAIL',
  'SMS_GATEWAY_TOKEN',
  'PAYMENT_WEBHOOK_SECRET',
])('a missing %s is named in the error', name => {
  expect(() => readSettings({ ...DEV_ENVIRONMENT, [name]: undefined })).toThrow(
    `The setting ${name} is missing`,
  );
});

test('a gateway with an empty URL is turned off', () => {
  const settings = readSettings({
    ...DEV_ENVIRONMENT,
    SMS_GATEWAY_URL: '',
    SMS_GATEWAY_TOKEN: '',
  });
  expect(settings.sms).toBeNull();
});

test('a setting can come from the secret', () => {
  const secret = JSON.stringify({ SMS_GATEWAY_TOKEN: 'from-secret' });
  expect(
    readSettings({ ...DEV_ENVIRONMENT, [SECRET_NAME]: secret }).sms.token,
  ).toBe('from-secret');
});
