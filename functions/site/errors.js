import * as logger from 'firebase-functions/logger';
import { UserError } from '../domain/errors.js';
import { renderMessagePage } from './render.js';

const RETRY_AFTER_SECONDS = 60;

const ERROR_PAGES = {
  400: {
    title: 'We couldn’t read that',
    message: 'Nothing was sent. Go back, check what you entered and try again.',
  },
  404: {
    title: 'Page not found',
    message: 'This page may have been taken down, or its address mistyped.',
  },
  409: { title: 'That didn’t go through', message: 'Go back and try again.' },
  413: {
    title: 'That’s too much text',
    message: 'Nothing was sent. Go back, shorten what you wrote and try again.',
  },
  429: { title: 'Too many tries', message: 'Please try again in an hour.' },
  503: {
    title: 'We’ll be right back',
    message: 'Something went wrong on our side. Reload this page in a minute.',
  },
};

/** Thrown by a route to answer with an error page. `page` overrides its `{title, message}`. */
export class PageError extends Error {
  constructor(status, page = {}) {
    super(`HTTP ${status}`);
    this.name = 'PageError';
    this.status = status;
    this.page = page;
  }
}

const convertToPageError = error => {
  if (error instanceof PageError) {
    return error;
  }
  if (error instanceof UserError) {
    return ['not-found', 'permission-denied'].includes(error.code)
      ? new PageError(404)
      : new PageError(409, { message: error.message });
  }
  // Express and its body parsers report a malformed request with a 4xx `status`.
  if (error.status >= 400 && error.status < 500) {
    return new PageError(error.status);
  }
  logger.error('Site request failed', error);
  return new PageError(503);
};

export const handleNotFound = () => {
  throw new PageError(404);
};

/** Answers any unexpected error with 503, so that search engines keep the page and retry. */
export const handleError = (error, request, response, next) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, page } = convertToPageError(error);
  const { business } = response.locals;
  response.set('Cache-Control', 'private, no-store');
  if (status === 503) {
    response.set('Retry-After', RETRY_AFTER_SECONDS);
  }
  renderMessagePage(response, {
    status,
    action: business?.isPublic
      ? { label: 'Go to the home page', url: business.url }
      : null,
    ...(ERROR_PAGES[status] ?? ERROR_PAGES[400]),
    ...page,
  });
};
