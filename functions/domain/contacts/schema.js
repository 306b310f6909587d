import * as yup from 'yup';
import {
  createTextField,
  emailField,
  phoneField,
  phoneOrEmailField,
} from '../fields.js';
import { MAX_ITEMS, MAX_LENGTH } from '../limits.js';

const labelField = createTextField(MAX_LENGTH.label);
const addressField = createTextField(MAX_LENGTH.address);
const townField = createTextField(MAX_LENGTH.town);

const createDetailList = fields =>
  yup
    .array(yup.object({ label: labelField, ...fields }))
    .max(MAX_ITEMS.contactDetails, `Keep ${MAX_ITEMS.contactDetails} or fewer`)
    .default(() => []);

/** The fields of a contact that a person types. */
export const contactSchema = yup.object({
  name: createTextField(MAX_LENGTH.name).required('Add a name'),
  company: createTextField(MAX_LENGTH.name),
  phone: phoneOrEmailField,
  phoneLabel: labelField,
  email: emailField,
  emailLabel: labelField,
  address: addressField,
  addressLabel: labelField,
  town: townField,
  morePhones: createDetailList({ value: phoneField }),
  moreEmails: createDetailList({ value: emailField }),
  moreAddresses: createDetailList({ value: addressField, town: townField }),
  source: createTextField(MAX_LENGTH.source),
  need: createTextField(MAX_LENGTH.need),
});

export const noteBodyField = createTextField(MAX_LENGTH.noteBody);

export const noteSchema = yup.object({
  body: noteBodyField.required('Write a note'),
  pinned: yup.boolean().default(false),
});
