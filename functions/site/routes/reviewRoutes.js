import { Router } from 'express';
import { runAccountTransaction } from '../../db/accountTransaction.js';
import { MAX_LENGTH } from '../../domain/limits.js';
import { buildLinkUrl } from '../../domain/links.js';
import {
  MAX_DISPLAY_NAME_LENGTH,
  RATINGS,
  reviewSchema,
} from '../../domain/reviews.js';
import { submitReview } from '../../features/reviews/saveReview.js';
import { EMPTY_FORM, parseFormBody, validateForm } from '../forms.js';
import { loadLink } from '../loaders.js';
import { renderPage } from '../render.js';

const STYLES = ['form', 'reviewForm'];

const TEXT_FIELDS = [
  {
    name: 'text',
    label: 'Your review',
    rows: 5,
    maxLength: MAX_LENGTH.description,
    isOptional: true,
  },
  {
    name: 'displayName',
    label: 'Name to show',
    autocomplete: 'given-name',
    maxLength: MAX_DISPLAY_NAME_LENGTH,
    hint: 'A first name or initials is enough.',
    isRequired: true,
  },
];

const renderReviewForm = (response, form, status = 200) =>
  renderPage(response, 'reviewForm', {
    title: `Review ${response.locals.business.name}`,
    styles: STYLES,
    status,
    form,
    ratings: RATINGS,
    textFields: TEXT_FIELDS,
  });

export const createReviewRouter = context => {
  const router = Router();

  router
    .route('/r/:token')
    .all(loadLink(context, 'review'))
    .get(async (request, response) => {
      const { reader, link, business } = response.locals;
      const review = await reader.findRecord('reviews', link.recordId);
      if (!review) {
        renderReviewForm(response, EMPTY_FORM);
        return;
      }
      renderPage(response, 'reviewThanks', {
        title: `Your review of ${business.name}`,
        styles: STYLES,
        ratings: RATINGS,
        review,
      });
    })
    .post(parseFormBody, async (request, response) => {
      const { link } = response.locals;
      const form = validateForm(reviewSchema, request.body);
      if (!form.input) {
        renderReviewForm(response, form, 422);
        return;
      }
      await runAccountTransaction(context, link.accountId, transaction =>
        submitReview(transaction, link.recordId, form.input),
      );
      response.redirect(
        303,
        buildLinkUrl(context.settings.siteUrl, 'review', link.id),
      );
    });

  return router;
};
