import { useNavigation } from '@react-navigation/native';
import { isLiveInvoice } from '../../../../functions/domain/billing/invoices';
import Panel from '../../../components/Ui/Panel';
import Row from '../../../components/Ui/Row';
import { useJobInvoices } from '../../../services/api/invoicesApi';
import { useQuote } from '../../../services/api/quotesApi';
import { useIsFilled } from '../../../services/api/syncApi';
import QuoteRow from '../Quotes/QuoteRow';
import InvoiceRow from './InvoiceRow';

/** The linked quote and the invoices of `job`, with Create invoice while it has no live one. */
const JobBillingSection = ({ job }) => {
  const navigation = useNavigation();
  const isFilled = useIsFilled();
  const { data: quote } = useQuote(job.quoteId);
  const { data: invoices } = useJobInvoices(job.id);
  const needsInvoice = isFilled && !invoices.some(isLiveInvoice);
  const isInvoiceQueued =
    needsInvoice &&
    job.status === 'completed' &&
    job.sendInvoice &&
    Boolean(job.pending) &&
    invoices.every(({ createdAt }) => createdAt < job.completedAt);
  const createLink = {
    label: 'Create invoice',
    onPress: () => navigation.navigate('InvoiceEditor', { jobId: job.id }),
  };

  return (
    <Panel
      title="Billing"
      link={needsInvoice && !isInvoiceQueued ? createLink : null}
    >
      {quote && <QuoteRow quote={quote} />}
      {invoices.map(invoice => (
        <InvoiceRow key={invoice.id} invoice={invoice} />
      ))}
      {isInvoiceQueued && (
        <Row subtitle="The invoice follows as soon as this job syncs." />
      )}
      {!isFilled && <Row subtitle="Still loading…" />}
    </Panel>
  );
};

export default JobBillingSection;
