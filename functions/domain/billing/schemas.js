import * as yup from 'yup';
import { createTextField, dateField, idField } from '../fields.js';
import { MAX_ITEMS, MAX_LENGTH } from '../limits.js';
import {
  formatMoney,
  hasAllowedPrecision,
  parseAmount,
  parsePercentage,
  parseQuantity,
} from '../money.js';
import { formatNumber } from '../text.js';
import { MANUAL_PAYMENT_METHODS } from './invoices.js';

// With MAX_ITEMS.lines, these maximums keep every total a safe integer.
export const MAX_AMOUNT_CENTS = 99999999;
export const MAX_QUANTITY = 100000;
const MAX_TAX_RATE_PCT = 30;

const AMOUNT_MESSAGE = 'Enter an amount like 1,250.50';
const QUANTITY_MESSAGE = 'Enter a quantity like 2 or 1.5';
const TAX_RATE_MESSAGE = `Enter a rate from 0 to ${MAX_TAX_RATE_PCT}, like 8.25`;

const createNumberField = message =>
  yup.number().typeError(message).required(message).min(0, message);

const createDecimalField = message =>
  createNumberField(message).test('precision', message, hasAllowedPrecision);

const centsField = createNumberField(AMOUNT_MESSAGE)
  .integer(AMOUNT_MESSAGE)
  .max(MAX_AMOUNT_CENTS, `Enter ${formatMoney(MAX_AMOUNT_CENTS)} or less`);

const paymentCentsField = centsField.moreThan(0, 'Enter more than $0.00');

const quantityField = createDecimalField(QUANTITY_MESSAGE)
  .moreThan(0, 'Enter more than 0')
  .max(MAX_QUANTITY, `Enter ${formatNumber(MAX_QUANTITY)} or less`);

const taxRateField = createDecimalField(TAX_RATE_MESSAGE).max(
  MAX_TAX_RATE_PCT,
  TAX_RATE_MESSAGE,
);

export const channelField = yup.string().oneOf(['email', 'sms']).required();

const lineSchema = yup.object({
  name: createTextField(MAX_LENGTH.name).required('Add a name'),
  qty: quantityField,
  unitPriceCents: centsField,
  taxable: yup.boolean().required(),
});

const documentSchema = yup.object({
  contactId: yup.string().required('Choose a contact'),
  title: createTextField(MAX_LENGTH.title),
  notes: createTextField(MAX_LENGTH.description),
  lines: yup
    .array(lineSchema)
    .required()
    .max(MAX_ITEMS.lines, `Use ${MAX_ITEMS.lines} lines or fewer`),
  taxRatePct: taxRateField,
});

const requiredDateField = dateField.required('Choose a date');

/** The owner fields of each kind of billing document, without totals. */
export const DOCUMENT_SCHEMAS = {
  quote: documentSchema.shape({ validUntil: requiredDateField }),
  invoice: documentSchema.shape({ jobId: idField, dueDate: requiredDateField }),
};

export const paymentSchema = yup.object({
  invoiceId: idField,
  amountCents: paymentCentsField,
  method: yup.string().oneOf(MANUAL_PAYMENT_METHODS).required(),
});

// A form holds numbers as typed text, amounts in dollars. Its schema casts them to the stored values.

const acceptText = (field, parseText) =>
  field.transform((value, input) =>
    typeof input === 'string' ? (parseText(input) ?? NaN) : value,
  );

export const lineFormSchema = lineSchema.shape({
  qty: acceptText(quantityField, parseQuantity),
  unitPriceCents: acceptText(centsField, parseAmount),
});

export const lineItemFormSchema = lineFormSchema.omit(['qty']).shape({
  description: createTextField(MAX_LENGTH.description),
  unit: createTextField(MAX_LENGTH.label),
});

export const taxRateFormSchema = yup.object({
  taxRatePct: acceptText(taxRateField, parsePercentage),
});

export const DOCUMENT_FORM_SCHEMAS = {
  quote: DOCUMENT_SCHEMAS.quote.shape(taxRateFormSchema.fields),
  invoice: DOCUMENT_SCHEMAS.invoice.shape(taxRateFormSchema.fields),
};

export const paymentFormSchema = paymentSchema.shape({
  amountCents: acceptText(paymentCentsField, parseAmount),
});
