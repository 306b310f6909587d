import { runAccountTransaction } from '../../db/accountTransaction.js';
import { formatDocumentName } from '../../domain/billing/documents.js';
import { getQuoteStatus } from '../../domain/billing/quotes.js';
import { SERVER_ID_PREFIX } from '../../domain/collections.js';
import { getRecipient } from '../../domain/messages.js';
import { formatMoney } from '../../domain/money.js';
import { advanceContactStage } from '../contacts/advanceContactStage.js';
import { cancelMessages, queueOwnerEmail } from '../messages/queueMessage.js';

const isOpenQuote = (transaction, quote) =>
  getQuoteStatus(quote, transaction.today) === 'sent';

/** Locks `quote`, makes its contact a customer and creates a job that needs scheduling. */
export const acceptQuote = async (transaction, quote) => {
  const contact = await advanceContactStage(
    transaction,
    quote.contactId,
    'won',
  );
  const job = transaction.createRecord(
    'jobs',
    `${SERVER_ID_PREFIX}quote_${quote.id}`,
    {
      contactId: contact.id,
      quoteId: quote.id,
      title: quote.title || quote.lines[0].name,
      address: contact.address,
      town: contact.town,
      lat: contact.lat,
      lng: contact.lng,
      status: 'requested',
    },
  );
  transaction.updateRecord('quotes', quote.id, {
    status: 'accepted',
    acceptedAt: transaction.now,
    jobId: job.id,
  });
};

const declineQuote = (transaction, quote) =>
  transaction.updateRecord('quotes', quote.id, {
    status: 'declined',
    declinedAt: transaction.now,
  });

const ANSWERS = {
  accepted: {
    applyAnswer: acceptQuote,
    nextStep: 'The job is in Curbcard and needs scheduling.',
  },
  declined: {
    applyAnswer: declineQuote,
    nextStep: 'You can edit the quote in Curbcard and send it again.',
  },
};

export const isQuoteAnswer = answer => Object.keys(ANSWERS).includes(answer);

/**
 * Records the customer's `answer`, accepted or declined, and emails the Pro. Does nothing
 * when the link was replaced or the quote is already answered or expired.
 */
export const answerQuote = (context, { accountId, id: token }, answer) =>
  runAccountTransaction(context, accountId, async transaction => {
    const link = await transaction.getRecord('links', token);
    const quote = await transaction.findRecord('quotes', link.recordId);
    if (
      link.status !== 'active' ||
      !quote ||
      !isOpenQuote(transaction, quote)
    ) {
      return;
    }
    const { applyAnswer, nextStep } = ANSWERS[answer];
    await applyAnswer(transaction, quote);
    await cancelMessages(transaction, quote.id);

    const contact = await transaction.getRecord('contacts', quote.contactId);
    const subject = `${contact.name} ${answer} ${formatDocumentName('quote', quote)}`;
    queueOwnerEmail(transaction, {
      id: `${SERVER_ID_PREFIX}answer_${quote.id}_${quote.sentAt}`,
      replyTo: getRecipient(contact, 'email'),
      content: {
        subject,
        paragraphs: [
          `${subject} for ${formatMoney(quote.totalCents)}.`,
          nextStep,
        ],
      },
    });
  });
