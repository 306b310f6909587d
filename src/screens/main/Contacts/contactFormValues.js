import { extractContactFields } from '../../../../functions/domain/contacts/capture';
import {
  contactSchema,
  noteBodyField,
} from '../../../../functions/domain/contacts/schema';
import { phoneField } from '../../../../functions/domain/fields';
import { MAX_LENGTH } from '../../../../functions/domain/limits';

const CAPTURE_FIELDS = ['name', 'phone', 'need', 'note', 'kind'];

/** `note` holds a pasted message that is too long for `need`. */
export const contactFormSchema = contactSchema.shape({ note: noteBodyField });

/** For values added to a known contact, who already has a name and a phone or email. */
export const additionSchema = contactFormSchema
  .omit(['name'])
  .shape({ phone: phoneField });

/** `contact` may be partial. */
export const buildFormValues = contact => {
  const defaults = { ...contactFormSchema.getDefault(), kind: 'lead' };
  return Object.fromEntries(
    Object.entries(defaults).map(([field, value]) => [
      field,
      contact[field] ?? value,
    ]),
  );
};

/** Returns whether a collapsed field has a value. */
export const hasMoreDetails = values =>
  Object.entries(values).some(
    ([field, value]) => !CAPTURE_FIELDS.includes(field) && value.length > 0,
  );

const removeBlankDetails = details =>
  details.filter(({ value, town }) => value || town);

export const removeBlankRows = values => ({
  ...values,
  morePhones: removeBlankDetails(values.morePhones),
  moreEmails: removeBlankDetails(values.moreEmails),
  moreAddresses: removeBlankDetails(values.moreAddresses),
});

const appendLine = (text, line) => (text ? `${text}\n${line}` : line);

/** Returns `values` with `message` kept in full and its details copied into the empty fields. */
export const applyMessage = (values, message) => {
  const { name, phone, email } = extractContactFields(message);
  const need = appendLine(values.need, message);
  return {
    ...values,
    name: values.name || name,
    phone: values.phone || phone,
    email: values.email || email,
    ...(need.length <= MAX_LENGTH.need
      ? { need }
      : { note: appendLine(values.note, message) }),
  };
};
