import * as yup from 'yup';

/** A Secret Manager secret that holds a JSON object of confidential settings. */
export const SECRET_NAME = 'CURBCARD_SECRETS';

const formatMissingMessage = ({ path }) => `The setting ${path} is missing`;

const requiredSetting = yup.string().required(formatMissingMessage);

const urlSetting = yup
  .string()
  .transform(value => value.replace(/\/+$/, ''))
  .test(
    'url',
    ({ path }) => `The setting ${path} must be an absolute URL`,
    value => !value || (URL.canParse(value) && value.includes('://')),
  );

const createDependentSetting = gatewayUrlName =>
  yup
    .string()
    .when(gatewayUrlName, { is: Boolean, then: () => requiredSetting });

const environmentSchema = yup.object({
  GCLOUD_PROJECT: requiredSetting,
  SITE_URL: urlSetting.required(formatMissingMessage),
  SMTP_URL: urlSetting.required(formatMissingMessage),
  MAIL_FROM_ADDRESS: requiredSetting,
  SUPPORT_EMAIL: requiredSetting,
  SMS_GATEWAY_URL: urlSetting,
  SMS_GATEWAY_TOKEN: createDependentSetting('SMS_GATEWAY_URL'),
  PAYMENT_GATEWAY_URL: urlSetting,
  PAYMENT_GATEWAY_TOKEN: createDependentSetting('PAYMENT_GATEWAY_URL'),
  PAYMENT_WEBHOOK_SECRET: createDependentSetting('PAYMENT_GATEWAY_URL'),
  TRUSTED_PROXY_COUNT: yup.number().integer().min(1).default(1),
});

const parseSecrets = json => {
  try {
    return JSON.parse(json);
  } catch {
    // The SyntaxError is not chained because its message quotes the secret.
    throw new Error(`The secret ${SECRET_NAME} must be a JSON object`);
  }
};

const validateEnvironment = environment => {
  const secrets = parseSecrets(environment[SECRET_NAME] ?? '{}');
  try {
    return environmentSchema.validateSync(
      { ...environment, ...secrets },
      { abortEarly: false, stripUnknown: true },
    );
  } catch (error) {
    throw new Error(error.errors.join('\n'));
  }
};

/** Returns the server's settings, or throws an error that names each missing one. */
export const readSettings = environment => {
  const values = validateEnvironment(environment);
  return {
    projectId: values.GCLOUD_PROJECT,
    siteUrl: values.SITE_URL,
    supportEmail: values.SUPPORT_EMAIL,
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
    email: { url: values.SMTP_URL, fromAddress: values.MAIL_FROM_ADDRESS },
    sms: values.SMS_GATEWAY_URL
      ? { url: values.SMS_GATEWAY_URL, token: values.SMS_GATEWAY_TOKEN }
      : null,
    payments: values.PAYMENT_GATEWAY_URL
      ? {
          url: values.PAYMENT_GATEWAY_URL,
          token: values.PAYMENT_GATEWAY_TOKEN,
          webhookSecret: values.PAYMENT_WEBHOOK_SECRET,
        }
      : null,
  };
};
