import express, { Router } from 'express';
import { renderPage, resolveSitePath } from '../render.js';
import { DEFAULT_SHARE_IMAGE_PATH } from '../renderPublicPage.js';

export const createRootRouter = ({ settings }) => {
  const { siteUrl, supportEmail } = settings;
  const router = Router();

  router.get('/', (request, response) => {
    renderPage(response, 'root', {
      title: 'Curbcard | Web pages for trade businesses',
      styles: ['sections', 'hero'],
      isFullWidth: true,
      supportEmail,
      seo: {
        url: `${siteUrl}/`,
        description:
          'Curbcard gives a small trade business a web page that grows with each finished job, with quotes, invoices and reviews in one app.',
        imageUrl: `${siteUrl}${DEFAULT_SHARE_IMAGE_PATH}`,
        structuredData: [
          { '@type': 'WebSite', name: 'Curbcard', url: `${siteUrl}/` },
        ],
      },
    });
  });

  // The app's connectivity probe.
  router.get('/health', (request, response) => {
    response
      .set({ 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' })
      .sendStatus(204);
  });

  router.use(
    '/assets',
    express.static(resolveSitePath('assets'), {
      maxAge: '1d',
      redirect: false,
    }),
  );

  return router;
};
