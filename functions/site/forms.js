import * as yup from 'yup';
import { PageError } from './errors.js';
import { parseRawBody } from './parseRawBody.js';

const MAX_FORM_BYTES = 64 * 1024;
const FORM_CONTENT_TYPE = 'application/x-www-form-urlencoded';

// Browsers submit a line break as CRLF but count it as one character for `maxlength`.
const normalizeText = text =>
  text.replace(/\r\n?/g, '\n').replace(/(?![\n\t])\p{Cc}/gu, '');

const decodeFormBody = (request, response, next) => {
  const bytes = request.body;
  if (bytes.length > MAX_FORM_BYTES) {
    throw new PageError(413);
  }
  if (bytes.length > 0 && !request.is(FORM_CONTENT_TYPE)) {
    throw new PageError(415);
  }
  const fields = new URLSearchParams(bytes.toString());
  request.body = Object.fromEntries(
    [...fields].map(([name, value]) => [name, normalizeText(value)]),
  );
  next();
};

/** Middleware that sets `request.body` to a flat object of strings. */
export const parseFormBody = [parseRawBody(MAX_FORM_BYTES), decodeFormBody];

export const EMPTY_FORM = { values: {}, errors: {} };

/**
 * Returns `{values, errors, input}`: what was typed and the first error of each field, which
 * partials/field.eta reads from `it.form`, and the values cast by `schema`, or null on any error.
 */
export const validateForm = (schema, body) => {
  const values = Object.fromEntries(
    Object.keys(schema.fields).map(name => [name, body[name]]),
  );
  try {
    const input = schema.validateSync(values, { abortEarly: false });
    return { values, errors: {}, input };
  } catch (error) {
    if (!(error instanceof yup.ValidationError)) {
      throw error;
    }
    const errors = {};
    for (const { path, message } of error.inner) {
      errors[path] ??= message;
    }
    return { values, errors, input: null };
  }
};
