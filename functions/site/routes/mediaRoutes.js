import { Router } from 'express';
import {
  MEDIA_API_PATH,
  MEDIA_VARIANTS,
  buildMediaKey,
  isPublicVariant,
  parseMediaKey,
} from '../../domain/media.js';
import { readVariant } from '../../features/media/imageStorage.js';
import { isImagePublic } from '../../features/media/imageUsage.js';
import { createOwnerMediaRouter } from './ownerMediaRoutes.js';

// A cache may keep an image but must ask before each use, so unpublishing takes it down.
// A key is written once, so one constant ETag is valid for every URL.
const PUBLIC_HEADERS = {
  'Cache-Control': 'public, no-cache',
  ETag: 'W/"1"',
};

export const createMediaRouter = context => {
  const router = Router();

  router.use(MEDIA_API_PATH, createOwnerMediaRouter(context));

  router.get(
    '/media/:accountId/:purpose/:id/:width.:format',
    async (request, response, next) => {
      const { accountId, purpose, id, format } = request.params;
      const key = buildMediaKey(accountId, purpose, id);
      const width = Number(request.params.width);
      const isAllowed =
        parseMediaKey(key) &&
        isPublicVariant(purpose, width, format) &&
        (await isImagePublic(context, key));
      if (!isAllowed) {
        return next();
      }
      if (request.get('If-None-Match') === PUBLIC_HEADERS.ETag) {
        return response.set(PUBLIC_HEADERS).status(304).end();
      }
      const bytes = await readVariant(context, key, {
        ...MEDIA_VARIANTS[purpose],
        width,
        format,
      });
      return bytes
        ? response.set(PUBLIC_HEADERS).type(format).send(bytes)
        : next();
    },
  );

  return router;
};
