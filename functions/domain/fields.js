import * as yup from 'yup';
import { isValidDate } from './dates.js';
import { UserError } from './errors.js';
import { MAX_LENGTH } from './limits.js';
import { isPlausiblePhone } from './phones.js';
import { formatNumber } from './text.js';

const EMAIL_PATTERN =
  /^[^\s@,;:<>()[\]"\\]+@[^\s@,;:<>()[\]"\\.?&/]+(\.[^\s@,;:<>()[\]"\\.?&/]+)+$/;
const ID_PATTERN = /^(?!__)[\w~-]{1,300}$/;

export const isValidEmail = text =>
  text.length <= MAX_LENGTH.email && EMAIL_PATTERN.test(text);

/** Returns whether `id` is safe to use as a Firestore document id. */
export const isValidId = id => typeof id === 'string' && ID_PATTERN.test(id);

/** Returns the schema of optional, trimmed text. Chain `.required(message)` to require it. */
export const createTextField = maxLength =>
  yup
    .string()
    .typeError('Enter text')
    .transform(value => (typeof value === 'string' ? value.trim() : value))
    .max(maxLength, `Use ${formatNumber(maxLength)} characters or fewer`)
    .default('');

export const emailField = createTextField(MAX_LENGTH.email).test(
  'email',
  'Enter an email like name@example.com',
  value => !value || isValidEmail(value),
);

export const phoneField = createTextField(MAX_LENGTH.phone).test(
  'phone',
  'Enter a phone number like (303) 555-0142',
  value => !value || isPlausiblePhone(value),
);

/** A phone that is required unless the same object has an `email`. */
export const phoneOrEmailField = phoneField.test(
  'reachable',
  'Add a phone or email',
  (phone, { parent }) => Boolean(phone || parent.email),
);

export const dateField = yup
  .string()
  .nullable()
  .default(null)
  .test('date', 'Choose a date', value => value === null || isValidDate(value));

export const idField = yup
  .string()
  .required()
  .test('id', ({ path }) => `${path} is not a valid id`, isValidId);

/** Returns `input` cast by `schema`, without unknown keys, or throws a UserError. */
export const parseInput = (schema, input) => {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    if (error instanceof yup.ValidationError) {
      throw new UserError(error.message, 'invalid-argument');
    }
    throw error;
  }
};
