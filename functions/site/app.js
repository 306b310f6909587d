import compression from 'compression';
import express from 'express';
import { handleError, handleNotFound } from './errors.js';
import { loadBusiness } from './loaders.js';
import { createBookingRouter } from './routes/bookingRoutes.js';
import { createInvoiceRouter } from './routes/invoiceRoutes.js';
import { createMediaRouter } from './routes/mediaRoutes.js';
import { createQuoteRouter } from './routes/quoteRoutes.js';
import { createReviewRouter } from './routes/reviewRoutes.js';
import { allowCrossOriginLoading, setSecurityHeaders } from './security.js';

export const createSiteApp = context => {
  const app = express();
  app.use(setSecurityHeaders, compression(), (request, response, next) => {
    response.locals.siteUrl = context.settings.siteUrl;
    next();
  });
  app.use(['/health', '/media'], allowCrossOriginLoading);

  // The app's connectivity probe.
  app.get('/health', (request, response) => {
    response
      .set({ 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' })
      .sendStatus(204);
  });
  app.use(createMediaRouter(context));
  app.use(createQuoteRouter(context));
  app.use(createInvoiceRouter(context));
  app.use(createReviewRouter(context));

  app.use('/:slug', loadBusiness(context));
  app.use(createBookingRouter(context));

  app.use(handleNotFound, handleError);
  return app;
};
