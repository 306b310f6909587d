import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import IconButton from '../../../components/Ui/IconButton';
import { useQuotePages } from '../../../services/api/quotesApi';
import DocumentList from '../Billing/DocumentList';
import QuoteRow from './QuoteRow';

const STATUSES = ['all', 'draft', 'sent', 'accepted', 'declined', 'expired'];

const renderRow = quote => <QuoteRow quote={quote} isCard showsContact />;

const QuotesScreen = ({ navigation, route }) => {
  const status = route.params?.status ?? 'all';
  const list = useQuotePages(status);
  const startQuote = () => navigation.navigate('QuoteEditor');
  return (
    <DocumentList
      kind="quote"
      statuses={STATUSES}
      status={status}
      list={list}
      renderRow={renderRow}
      headerAction={
        <IconButton
          label="New quote"
          icon={Plus}
          variant="primary"
          onPress={startQuote}
        />
      }
      empty={{
        icon: FileText,
        message:
          'Price the work, send a link, and your customer accepts online.',
        action: { label: 'Write a quote', onPress: startQuote },
      }}
    />
  );
};

export default QuotesScreen;
