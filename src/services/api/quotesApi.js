import { getQuoteStatus } from '../../../functions/domain/billing/quotes';
import { useToday } from '../../hooks/useToday';
import { useCommand } from './recordMutations';
import { useRecord, useRecordPages } from './recordQueries';

export const useQuote = quoteId => useRecord('quotes', quoteId);

/** `status` is all, or a quote status. */
export const useQuotePages = status => {
  const today = useToday();
  return useRecordPages({
    name: 'quotes',
    params: { status, today },
    collection: 'quotes',
    filter: quote =>
      status === 'all' || getQuoteStatus(quote, today) === status,
  });
};

export const useReviseQuote = () => useCommand('reviseQuote');

export const useMarkQuoteAccepted = () => useCommand('markQuoteAccepted');
