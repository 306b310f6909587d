import { runAccountTransaction } from '../../db/accountTransaction.js';
import { getQuoteStatus } from '../../domain/billing/quotes.js';
import { getLocalDate } from '../../domain/dates.js';

// UTC-12, where a date ends last.
const LAST_TIMEZONE = 'Etc/GMT+12';
const BATCH_SIZE = 50;

/**
 * Stores the expired status once `validUntil` has ended in every time zone, so that one query
 * serves all accounts. Screens and pages do not wait for it: they use `getQuoteStatus`.
 */
export const expireQuotes = async context => {
  const earliestToday = getLocalDate(context.getNow(), LAST_TIMEZONE);
  const { docs } = await context.firestore
    .collection('quotes')
    .where('status', '==', 'sent')
    .where('validUntil', '<', earliestToday)
    .limit(BATCH_SIZE)
    .select('accountId')
    .get();
  for (const snapshot of docs) {
    await runAccountTransaction(
      context,
      snapshot.get('accountId'),
      async transaction => {
        const quote = await transaction.findRecord('quotes', snapshot.id);
        if (quote && getQuoteStatus(quote, earliestToday) === 'expired') {
          transaction.updateRecord('quotes', quote.id, { status: 'expired' });
        }
      },
      { allowInactive: true },
    );
  }
};
