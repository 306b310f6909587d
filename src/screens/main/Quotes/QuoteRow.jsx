import { getQuoteStatus } from '../../../../functions/domain/billing/quotes';
import { formatDate } from '../../../../functions/domain/dates';
import { useToday } from '../../../hooks/useToday';
import DocumentRow from '../Billing/DocumentRow';

const QuoteRow = ({ quote, isCard, showsContact }) => {
  const status = getQuoteStatus(quote, useToday());
  return (
    <DocumentRow
      kind="quote"
      record={quote}
      status={status}
      dateText={
        status === 'sent' ? `Valid until ${formatDate(quote.validUntil)}` : ''
      }
      isCard={isCard}
      showsContact={showsContact}
    />
  );
};

export default QuoteRow;
