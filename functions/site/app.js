import compression from 'compression';
import express from 'express';
import { handleError, handleNotFound } from './errors.js';
import { loadBusiness } from './loaders.js';
import { createBookingRouter } from './routes/bookingRoutes.js';
import { createBusinessRouter } from './routes/businessRoutes.js';
import { createInvoiceRouter } from './routes/invoiceRoutes.js';
import { createMediaRouter } from './routes/mediaRoutes.js';
import { createPaymentWebhookRouter } from './routes/paymentWebhookRoutes.js';
import { createQuoteRouter } from './routes/quoteRoutes.js';
import { createRequestRouter } from './routes/requestRoutes.js';
import { createReviewRouter } from './routes/reviewRoutes.js';
import { createRootRouter } from './routes/rootRoutes.js';
import { createSitemapRouter } from './routes/sitemapRoutes.js';
import { allowCrossOriginLoading, setSecurityHeaders } from './security.js';

export const createSiteApp = context => {
  const app = express();
  app.use(setSecurityHeaders, compression(), (request, response, next) => {
    response.locals.siteUrl = context.settings.siteUrl;
    next();
  });
  app.use(['/assets', '/health', '/media'], allowCrossOriginLoading);

  app.use(createRootRouter(context));
  app.use(createSitemapRouter(context));
  app.use(createMediaRouter(context));
  app.use(createQuoteRouter(context));
  app.use(createInvoiceRouter(context));
  app.use(createPaymentWebhookRouter(context));
  app.use(createReviewRouter(context));

  app.use('/:slug', loadBusiness(context));
  app.use(createBusinessRouter());
  app.use(createRequestRouter(context));
  app.use(createBookingRouter(context));

  app.use(handleNotFound, handleError);
  return app;
};
