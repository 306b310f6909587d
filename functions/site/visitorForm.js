// The parts shared by the request and booking forms, whose fields are partials/visitorFields.eta.
import * as logger from 'firebase-functions/logger';
import { visitorSchema } from '../domain/webRequests.js';
import {
  consumeRateLimit,
  getClientAddress,
} from '../features/rateLimits/rateLimits.js';
import { saveSubmission } from '../features/webRequests/submissions.js';
import { validateForm } from './forms.js';

// Many visitors share one carrier address, so the strict limit applies per business.
export const HOURLY_LIMIT_PER_BUSINESS = 30;
export const HOURLY_LIMIT_PER_ADDRESS = 600;

const HONEYPOT_FIELD = 'referenceCode';

const INVALID = { status: 422, message: 'Check the marked fields below.' };
const RATE_LIMITED = {
  status: 429,
  message:
    'Too many requests have come from your network. Please try again in an hour.',
};
const UNAVAILABLE = {
  status: 503,
  message: 'Something went wrong on our side. Please send it again.',
};

const consumeFormLimits = async (context, request, accountId) => {
  const key = `visitorForm:${getClientAddress(request, context.settings)}`;
  return (
    (await consumeRateLimit(
      context,
      `${key}:${accountId}`,
      HOURLY_LIMIT_PER_BUSINESS,
    )) && consumeRateLimit(context, key, HOURLY_LIMIT_PER_ADDRESS)
  );
};

/** Returns the form state of `body` without saving it; see `validateForm`. */
export const validateVisitorForm = body => validateForm(visitorSchema, body);

/**
 * Validates `request.body` and saves it with `fields`: `{accountId, kind, pagePath}` and, for a
 * booking, `{start, end}`. Returns the form state with `failure`, which is null or the
 * `{status, message}` with which to show the form again. A filled honeypot looks like a success.
 */
export const submitVisitorForm = async (context, request, fields) => {
  const form = validateVisitorForm(request.body);
  if (!form.input) {
    return { ...form, failure: INVALID };
  }
  if (request.body[HONEYPOT_FIELD]) {
    return { ...form, failure: null };
  }
  try {
    if (!(await consumeFormLimits(context, request, fields.accountId))) {
      return { ...form, failure: RATE_LIMITED };
    }
    await saveSubmission(context, { ...form.input, ...fields });
    return { ...form, failure: null };
  } catch (error) {
    logger.error('Saving a web submission failed', error);
    return { ...form, failure: UNAVAILABLE };
  }
};
