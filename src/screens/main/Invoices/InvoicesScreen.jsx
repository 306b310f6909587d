import Receipt from 'lucide-react-native/icons/receipt';
import { useInvoicePages } from '../../../services/api/invoicesApi';
import DocumentList from '../Billing/DocumentList';
import InvoiceRow from './InvoiceRow';

const STATUSES = [
  'all',
  'unpaid',
  'draft',
  'sent',
  'partially_paid',
  'paid',
  'void',
];

const renderRow = invoice => (
  <InvoiceRow invoice={invoice} isCard showsContact />
);

const InvoicesScreen = ({ navigation, route }) => {
  const status = route.params?.status ?? 'all';
  const list = useInvoicePages(status);
  return (
    <DocumentList
      kind="invoice"
      statuses={STATUSES}
      status={status}
      list={list}
      renderRow={renderRow}
      empty={{
        icon: Receipt,
        message:
          'Mark a job complete, or open a job and choose Create invoice.',
        action: {
          label: 'Open calendar',
          onPress: () => navigation.popTo('Tabs', { screen: 'Calendar' }),
        },
      }}
    />
  );
};

export default InvoicesScreen;
