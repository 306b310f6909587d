import * as yup from 'yup';
import { isValidTimezone } from './dates.js';
import { createTextField } from './fields.js';
import { MAX_LENGTH } from './limits.js';

export const businessNameField = createTextField(MAX_LENGTH.name).required(
  'Add a business name',
);

export const timezoneField = yup
  .string()
  .required('Choose a time zone')
  .test('timezone', 'Use a time zone like America/Denver', isValidTimezone);
