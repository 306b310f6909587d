import * as yup from 'yup';
import { addTotals } from '../../domain/billing/documents.js';
import { getQuoteStatus } from '../../domain/billing/quotes.js';
import {
  DOCUMENT_SCHEMAS,
  channelField,
} from '../../domain/billing/schemas.js';
import { UserError } from '../../domain/errors.js';
import { idField } from '../../domain/fields.js';
import { sendDocument } from '../billing/sendDocument.js';
import { advanceContactStage } from '../contacts/advanceContactStage.js';
import { cancelMessages } from '../messages/queueMessage.js';
import { acceptQuote } from './answerQuote.js';
import { expireQuotes } from './expireQuotes.js';

const REFUSALS_BY_STATUS = {
  draft: 'Send this quote first',
  accepted: "This quote is accepted, so it can't be changed",
  declined: 'This quote was declined. Edit it to send it again.',
  expired: 'This quote has expired. Edit it to send it again.',
};

/** Returns the quote, or throws a UserError when its status is not in `allowedStatuses`. */
const getQuote = async (transaction, quoteId, allowedStatuses) => {
  const quote = await transaction.getRecord('quotes', quoteId);
  const status = getQuoteStatus(quote, transaction.today);
  if (!allowedStatuses.includes(status)) {
    throw new UserError(REFUSALS_BY_STATUS[status]);
  }
  return quote;
};

/** Sends a draft, or sends the link of an open quote again. */
const sendQuote = {
  schema: yup.object({ quoteId: idField, channel: channelField }),
  async run(transaction, { quoteId, channel }, { requestKey }) {
    const quote = await getQuote(transaction, quoteId, ['draft', 'sent']);
    await advanceContactStage(transaction, quote.contactId, 'quoted');
    return sendDocument(transaction, {
      kind: 'quote',
      record: quote,
      channel,
      requestKey,
    });
  },
};

/** Saves `values` over a quote that was sent, returns it to draft and marks its link as replaced. */
const reviseQuote = {
  schema: yup.object({ quoteId: idField, values: DOCUMENT_SCHEMAS.quote }),
  async run(transaction, { quoteId, values }) {
    const quote = await getQuote(transaction, quoteId, [
      'draft',
      'sent',
      'declined',
      'expired',
    ]);
    await transaction.getRecord('contacts', values.contactId);
    const link = await transaction.findRecord('links', quote.publicToken);
    if (link) {
      transaction.updateRecord('links', link.id, { status: 'replaced' });
    }
    await cancelMessages(transaction, quoteId);
    transaction.updateRecord('quotes', quoteId, {
      ...addTotals(values),
      status: 'draft',
      publicToken: null,
      sentAt: null,
      declinedAt: null,
    });
  },
};

const markQuoteAccepted = {
  schema: yup.object({ quoteId: idField }),
  async run(transaction, { quoteId }) {
    const quote = await getQuote(transaction, quoteId, ['sent', 'accepted']);
    if (quote.status === 'sent') {
      await acceptQuote(transaction, quote);
    }
  },
};

export default {
  commands: { sendQuote, reviseQuote, markQuoteAccepted },
  sweepTasks: [expireQuotes],
};
