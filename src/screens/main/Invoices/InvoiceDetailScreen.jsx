import Ban from 'lucide-react-native/icons/ban';
import {
  canVoidInvoice,
  isOverdue,
  isUnpaid,
} from '../../../../functions/domain/billing/invoices';
import {
  computeBalance,
  formatMoney,
} from '../../../../functions/domain/money';
import ConfirmButton from '../../../components/Modal/ConfirmButton';
import Banner from '../../../components/Ui/Banner';
import ButtonRow from '../../../components/Ui/ButtonRow';
import MissingRecordScreen from '../../../components/Ui/MissingRecordScreen';
import { useToday } from '../../../hooks/useToday';
import { useInvoice, useVoidInvoice } from '../../../services/api/invoicesApi';
import DocumentDetail from '../Billing/DocumentDetail';
import SendButton from '../Billing/SendButton';
import PaymentsPanel from '../Payments/PaymentsPanel';
import RecordPaymentButton from '../Payments/RecordPaymentButton';

const InvoiceDetailScreen = ({ route }) => {
  const { invoiceId } = route.params;
  const { data: invoice } = useInvoice(invoiceId);
  const today = useToday();
  const voidInvoice = useVoidInvoice();
  if (!invoice) {
    return <MissingRecordScreen title="Invoice" />;
  }
  return (
    <DocumentDetail
      kind="invoice"
      record={invoice}
      status={invoice.status}
      isEditable={invoice.status === 'draft'}
      banner={
        isOverdue(invoice, today) && (
          <Banner
            text={`${formatMoney(computeBalance(invoice))} is overdue.`}
          />
        )
      }
      lastAction={
        canVoidInvoice(invoice) && (
          <ConfirmButton
            isDestructive
            label="Void invoice"
            variant="dangerTinted"
            icon={Ban}
            title="Void this invoice?"
            message="Your customer's page will say that nothing is owed. This can't be undone, but you can invoice the job again."
            confirmLabel="Void"
            onConfirm={() => voidInvoice.mutateAsync({ invoiceId })}
          />
        )
      }
      footer={
        invoice.status !== 'void' && (
          <ButtonRow minWidth={175}>
            <SendButton kind="invoice" record={invoice} />
            {isUnpaid(invoice) && <RecordPaymentButton invoice={invoice} />}
          </ButtonRow>
        )
      }
    >
      <PaymentsPanel invoiceId={invoiceId} />
    </DocumentDetail>
  );
};

export default InvoiceDetailScreen;
