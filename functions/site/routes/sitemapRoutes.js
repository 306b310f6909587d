import { Readable } from 'node:stream';
import { Router } from 'express';
import { SitemapIndexStream, SitemapStream, streamToPromise } from 'sitemap';
import { consumeRateLimit } from '../../features/rateLimits/rateLimits.js';
import {
  listPublicBusinesses,
  listSitemapEntries,
} from '../content/sitemapEntries.js';
import { PageError } from '../errors.js';
import { readPublicBusiness } from '../loaders.js';

const ROOT_SITEMAP_PATH = '/sitemap.root.xml';

export const INDEX_BUILDS_PER_HOUR = 20;

const sendXml = async (response, stream, entries) => {
  const xml = await streamToPromise(Readable.from(entries).pipe(stream));
  response.set('Cache-Control', 'no-cache').type('xml').send(xml);
};

const sendSitemap = (response, entries) =>
  sendXml(response, new SitemapStream({ xmlns: { image: true } }), entries);

/** The list costs three reads per business, so requests over the rate limit get the cached list. */
const createBusinessLister = context => {
  let latestList = null;
  return async () => {
    const isWithinLimit = await consumeRateLimit(
      context,
      'sitemapIndex',
      INDEX_BUILDS_PER_HOUR,
    );
    if (isWithinLimit || !latestList) {
      latestList = listPublicBusinesses(context).catch(error => {
        latestList = null;
        throw error;
      });
    }
    return latestList;
  };
};

// A sitemap may list only URLs in or below its own directory, so all are served from the root.
export const createSitemapRouter = context => {
  const { siteUrl } = context.settings;
  const listBusinesses = createBusinessLister(context);
  const router = Router();

  // Customer links are not disallowed: a crawler has to fetch one to see its `noindex`.
  router.get('/robots.txt', (request, response) => {
    response
      .type('text')
      .send(`User-agent: *\nAllow: /\n\nSitemap: ${siteUrl}/sitemap.xml\n`);
  });

  router.get('/sitemap.xml', async (request, response) => {
    const businesses = await listBusinesses();
    await sendXml(response, new SitemapIndexStream(), [
      `${siteUrl}${ROOT_SITEMAP_PATH}`,
      ...businesses.flatMap(({ slug, partCount }) =>
        Array.from(
          { length: partCount },
          (value, index) => `${siteUrl}/sitemap.${slug}.${index + 1}.xml`,
        ),
      ),
    ]);
  });

  router.get(ROOT_SITEMAP_PATH, (request, response) =>
    sendSitemap(response, [`${siteUrl}/`]),
  );

  router.get('/sitemap.:slug.:part.xml', async (request, response) => {
    const { slug, part } = request.params;
    const locals = await readPublicBusiness(context, slug);
    const entries =
      /^[1-9]\d*$/.test(part) &&
      (await listSitemapEntries(
        { ...locals, siteUrl },
        Number(part),
        context.getNow(),
      ));
    if (!entries) {
      throw new PageError(404);
    }
    await sendSitemap(response, entries);
  });

  return router;
};
