// The endpoint of functions/client/serverMediaStore.js. Every reply is JSON.
import { Router } from 'express';
import * as logger from 'firebase-functions/logger';
import { AccountReader } from '../../db/AccountReader.js';
import { assertActiveAccount } from '../../db/accountTransaction.js';
import {
  getUserMessage,
  SIGNED_OUT_MESSAGE,
  UserError,
} from '../../domain/errors.js';
import { MAX_IMAGE_BYTES, parseMediaKey } from '../../domain/media.js';
import { createOversizedImageError } from '../../features/media/encodeImage.js';
import {
  readOriginal,
  readVariant,
  removeImage,
  storeImage,
} from '../../features/media/imageStorage.js';
import { isImageUsed } from '../../features/media/imageUsage.js';
import { parseRawBody } from '../parseRawBody.js';

const PREVIEW_VARIANT = { width: 640, format: 'jpeg', fit: 'inside' };

const STATUS_BY_CODE = {
  'invalid-argument': 400,
  unauthenticated: 401,
  'permission-denied': 403,
  'not-found': 404,
  'already-exists': 409,
  'failed-precondition': 409,
  'out-of-range': 413,
};

// Any origin may call, because the caller proves itself with a token and never a cookie.
const HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT, DELETE',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
  'Cache-Control': 'private, no-store',
};

const verifyCaller = async (context, request) => {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  try {
    return (await context.auth.verifyIdToken(idToken)).uid;
  } catch (cause) {
    throw new UserError(SIGNED_OUT_MESSAGE, 'unauthenticated', {
      cause,
    });
  }
};

const assertActiveOwner = async (context, request, key) => {
  const accountId = await verifyCaller(context, request);
  if (parseMediaKey(key)?.accountId !== accountId) {
    throw new UserError("This photo isn't yours", 'permission-denied');
  }
  const reader = new AccountReader(context.firestore, accountId);
  assertActiveAccount(await reader.findRecord('accounts', accountId));
};

// Express recognizes an error handler by its four parameters.
// eslint-disable-next-line no-unused-vars
const sendError = (thrownError, request, response, next) => {
  const error =
    thrownError.type === 'entity.too.large'
      ? createOversizedImageError()
      : thrownError;
  const isExpected = error instanceof UserError;
  if (!isExpected && error.type !== 'request.aborted') {
    logger.error(`${request.method} ${request.originalUrl} failed`, error);
  }
  const code = isExpected ? error.code : 'internal';
  response
    .status(STATUS_BY_CODE[code] ?? 500)
    .json({ code, userMessage: getUserMessage(error) });
};

export const createOwnerMediaRouter = context => {
  const router = Router();

  router.use((request, response, next) => {
    response.set(HEADERS);
    next();
  });

  router
    .route('/*keySegments')
    .options((request, response) => response.sendStatus(204))
    .all(async (request, response, next) => {
      response.locals.key = request.params.keySegments.join('/');
      await assertActiveOwner(context, request, response.locals.key);
      next();
    })
    .put(parseRawBody(MAX_IMAGE_BYTES), async (request, response) => {
      const { key } = response.locals;
      response.json(await storeImage(context, key, request.body));
    })
    .get(async (request, response) => {
      const { key } = response.locals;
      const bytes =
        request.query.size === 'preview'
          ? await readVariant(context, key, PREVIEW_VARIANT)
          : await readOriginal(context, key);
      if (!bytes) {
        throw new UserError("This photo hasn't been uploaded", 'not-found');
      }
      response.json({ base64: bytes.toString('base64') });
    })
    .delete(async (request, response) => {
      const { key } = response.locals;
      if (await isImageUsed(context, key)) {
        throw new UserError('This photo is still in use');
      }
      await removeImage(context, key);
      response.json({});
    });

  return router.use(sendError);
};
