import { getQuoteStatus } from '../../../../functions/domain/billing/quotes';
import MissingRecordScreen from '../../../components/Ui/MissingRecordScreen';
import { useToday } from '../../../hooks/useToday';
import { useQuote } from '../../../services/api/quotesApi';
import DocumentDetail from '../Billing/DocumentDetail';
import QuoteActions from './QuoteActions';

const QuoteDetailScreen = ({ route }) => {
  const { data: quote } = useQuote(route.params.quoteId);
  const today = useToday();
  if (!quote) {
    return <MissingRecordScreen title="Quote" />;
  }
  const status = getQuoteStatus(quote, today);
  return (
    <DocumentDetail
      kind="quote"
      record={quote}
      status={status}
      isEditable={status !== 'accepted'}
      footer={<QuoteActions quote={quote} status={status} />}
    />
  );
};

export default QuoteDetailScreen;
