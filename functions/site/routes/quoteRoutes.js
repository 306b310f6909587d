import { Router } from 'express';
import { getQuoteStatus } from '../../domain/billing/quotes.js';
import { buildLinkUrl } from '../../domain/links.js';
import {
  answerQuote,
  isQuoteAnswer,
} from '../../features/quotes/answerQuote.js';
import { PageError } from '../errors.js';
import { parseFormBody } from '../forms.js';
import { loadLink } from '../loaders.js';
import { renderDocumentPage } from '../renderDocumentPage.js';

const buildNotice = (status, businessName) =>
  ({
    accepted: {
      tone: 'success',
      text: `Thank you. This quote is accepted, and ${businessName} will be in touch about the work.`,
    },
    declined: {
      tone: 'info',
      text: `You declined this quote. If you change your mind, ask ${businessName} to send it again.`,
    },
    expired: {
      tone: 'warning',
      text: `This quote has expired. Ask ${businessName} for a new one.`,
    },
  })[status];

export const createQuoteRouter = context => {
  const showQuote = async (request, response) => {
    const { link, reader, business, today } = response.locals;
    const quote = await reader.getRecord('quotes', link.recordId);
    if (quote.publicToken !== link.id) {
      throw new PageError(410, {
        title: 'This quote was replaced',
        message: `${business.name} has changed it. Open the link in their latest message, or ask them for the new quote.`,
      });
    }
    const status = getQuoteStatus(quote, today);
    await renderDocumentPage(response, {
      kind: 'quote',
      record: quote,
      status,
      notice: buildNotice(status, business.name),
      isOpen: status === 'sent',
    });
  };

  const submitAnswer = async (request, response) => {
    const { link, siteUrl } = response.locals;
    const { answer } = request.body;
    if (!isQuoteAnswer(answer)) {
      throw new PageError(400);
    }
    await answerQuote(context, link, answer);
    response.redirect(303, buildLinkUrl(siteUrl, 'quote', link.id));
  };

  const router = Router();
  router
    .route('/q/:token')
    .all(loadLink(context, 'quote'))
    .get(showQuote)
    .post(parseFormBody, submitAnswer);
  return router;
};
