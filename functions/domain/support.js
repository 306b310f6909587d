import * as yup from 'yup';
import { createTextField, emailField } from './fields.js';
import { MAX_LENGTH } from './limits.js';

const subjectField = createTextField(MAX_LENGTH.title);

export const chatMessageSchema = yup.object({
  subject: subjectField,
  body: createTextField(MAX_LENGTH.supportBody).required('Write a message'),
});

export const contactFormSchema = chatMessageSchema.shape({
  subject: subjectField.required('Add a subject'),
});

export const signedOutContactFormSchema = contactFormSchema.shape({
  email: emailField
    .lowercase()
    .required('Add your email so that we can answer'),
});
