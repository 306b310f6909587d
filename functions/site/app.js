import express from 'express';
import { createBookingRouter } from './routes/bookingRoutes.js';
import { createInvoiceRouter } from './routes/invoiceRoutes.js';
import { createMediaRouter } from './routes/mediaRoutes.js';
import { createQuoteRouter } from './routes/quoteRoutes.js';
import { createReviewRouter } from './routes/reviewRoutes.js';

export const createSiteApp = context => {
  const app = express();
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
  app.use(createBookingRouter(context));
  return app;
};
