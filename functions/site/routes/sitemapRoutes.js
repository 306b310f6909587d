import { Readable } from 'node:stream';
import { Router } from 'express';
import { SitemapIndexStream, SitemapStream, streamToPromise } from 'sitemap';
import {
  listPublicBusinesses,
  listSitemapEntries,
} from '../content/sitemapEntries.js';
import { PageError } from '../errors.js';
import { readPublicBusiness } from '../loaders.js';

const ROOT_SITEMAP_PATH = '/sitemap.root.xml';

const sendXml = async (response, stream, entries) => {
  const xml = await streamToPromise(Readable.from(entries).pipe(stream));
  response.set('Cache-Control', 'no-cache').type('xml').send(xml);
};

const sendSitemap = (response, entries) =>
  sendXml(response, new SitemapStream({ xmlns: { image: true } }), entries);

// A sitemap may list only URLs in or below its own directory, so all are served from the root.
export const createSitemapRouter = context => {
  const { siteUrl } = context.settings;
  const router = Router();

  // Customer links are not disallowed: a crawler has to fetch one to see its `noindex`.
  router.get('/robots.txt', (request, response) => {
    response
      .type('text')
      .send(`User-agent: *\nAllow: /\n\nSitemap: ${siteUrl}/sitemap.xml\n`);
  });

  router.get('/sitemap.xml', async (request, response) => {
    const businesses = await listPublicBusinesses(context);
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
