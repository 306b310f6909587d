import * as yup from 'yup';
import { getPhoneKey } from './contacts/details.js';
import { createTextField, emailField, phoneOrEmailField } from './fields.js';
import { MAX_LENGTH } from './limits.js';
import { collapseWhitespace } from './text.js';

// Stricter than a contact's phone: the Pro has no other way to complete a visitor's number.
const MIN_PHONE_DIGIT_COUNT = 7;

const createLineField = maxLength =>
  createTextField(maxLength).transform(collapseWhitespace);

/** What a visitor types into the request and booking forms. */
export const visitorSchema = yup.object({
  name: createLineField(MAX_LENGTH.name).required('Enter your name'),
  phone: phoneOrEmailField
    .transform(collapseWhitespace)
    .test(
      'complete',
      'Enter the whole number, like (303) 555-0142',
      phone => !phone || getPhoneKey(phone).length >= MIN_PHONE_DIGIT_COUNT,
    ),
  email: emailField,
  address: createLineField(MAX_LENGTH.address),
  town: createLineField(MAX_LENGTH.town),
  message: createTextField(MAX_LENGTH.description),
});

const CONTENT_FIELDS = ['kind', 'start', ...Object.keys(visitorSchema.fields)];

export const isSameRequest = (first, second) =>
  CONTENT_FIELDS.every(field => first[field] === second[field]);
