import { PAYMENT_METHOD_LABELS } from '../../../../functions/domain/billing/invoices';
import { formatInstant } from '../../../../functions/domain/dates';
import { formatMoney } from '../../../../functions/domain/money';
import DetailRow from '../../../components/Ui/DetailRow';
import Panel from '../../../components/Ui/Panel';
import { useAccount } from '../../../context/AccountContext';
import { useInvoicePayments } from '../../../services/api/paymentsApi';
import { joinDetails } from '../../../utils/joinDetails';

const PaymentsPanel = ({ invoiceId }) => {
  const { timezone } = useAccount();
  const { data: payments } = useInvoicePayments(invoiceId);
  return payments.length > 0 ? (
    <Panel title="Payments">
      {payments.map(({ id, method, paidAt, amountCents }) => (
        <DetailRow
          key={id}
          label={joinDetails(
            PAYMENT_METHOD_LABELS[method],
            formatInstant(paidAt, timezone),
          )}
          value={formatMoney(amountCents)}
        />
      ))}
    </Panel>
  ) : null;
};

export default PaymentsPanel;
