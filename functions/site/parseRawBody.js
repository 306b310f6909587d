import express from 'express';

const selectRawBody = (request, response, next) => {
  const bytes = request.rawBody ?? request.body;
  request.body = Buffer.isBuffer(bytes) ? bytes : Buffer.alloc(0);
  next();
};

/**
 * Returns middleware that sets `request.body` to a Buffer. Cloud Functions reads the stream
 * into `request.rawBody` before Express runs, so `maxBytes` is not enforced there.
 */
export const parseRawBody = maxBytes => [
  express.raw({ type: () => true, limit: maxBytes }),
  selectRawBody,
];
