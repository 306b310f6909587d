import {
  buildInvoiceFields,
  isLiveInvoice,
} from '../../../../functions/domain/billing/invoices';
import { UserError } from '../../../../functions/domain/errors';
import MissingRecordScreen from '../../../components/Ui/MissingRecordScreen';
import { useAccount } from '../../../context/AccountContext';
import { useSaveDraft } from '../../../services/api/billingApi';
import { useInvoice, useJobInvoices } from '../../../services/api/invoicesApi';
import { useJob } from '../../../services/api/jobsApi';
import { useQuote } from '../../../services/api/quotesApi';
import DocumentEditor from '../Billing/DocumentEditor';

/** Edits the draft `invoiceId`, or starts an invoice for `jobId` from the lines of its quote. */
const InvoiceEditorScreen = ({ route }) => {
  const { invoiceId = null, jobId = null } = route.params;
  const account = useAccount();
  const { data: invoice } = useInvoice(invoiceId);
  const { data: job } = useJob(jobId);
  const { data: jobInvoices } = useJobInvoices(jobId);
  const { data: quote } = useQuote(job?.quoteId);
  const saveDraft = useSaveDraft('invoice');

  if (!invoice && !job) {
    return <MissingRecordScreen title="Invoice" />;
  }

  const saveInvoice = draft => {
    if (invoice && invoice.status !== 'draft') {
      throw new UserError("This invoice has been sent, so it can't be changed");
    }
    return saveDraft.mutateAsync(draft);
  };

  return (
    <DocumentEditor
      kind="invoice"
      record={invoice}
      newFields={
        job && buildInvoiceFields({ job, quote, account, issuedAt: Date.now() })
      }
      draftKey={`invoice:${invoiceId ?? jobId}`}
      warning={
        jobInvoices.some(isLiveInvoice)
          ? 'This job already has an invoice.'
          : null
      }
      contactLabel="Bill to"
      isContactFixed
      onSave={saveInvoice}
    />
  );
};

export default InvoiceEditorScreen;
