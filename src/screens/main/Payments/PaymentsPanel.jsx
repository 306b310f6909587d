import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import {
  PAYMENT_METHOD_LABELS,
  isManualPayment,
} from '../../../../functions/domain/billing/invoices';
import { formatInstant } from '../../../../functions/domain/dates';
import { formatMoney } from '../../../../functions/domain/money';
import ConfirmDialog from '../../../components/Modal/ConfirmDialog';
import IconButton from '../../../components/Ui/IconButton';
import Panel from '../../../components/Ui/Panel';
import Row from '../../../components/Ui/Row';
import { useAccount } from '../../../context/AccountContext';
import {
  useInvoicePayments,
  useRemovePayment,
} from '../../../services/api/paymentsApi';
import { joinDetails } from '../../../utils/joinDetails';

const PaymentRow = ({ payment }) => {
  const { timezone } = useAccount();
  const removePayment = useRemovePayment();
  const [isRemoving, setIsRemoving] = useState(false);
  const amount = formatMoney(payment.amountCents);

  return (
    <>
      <Row
        title={amount}
        subtitle={joinDetails(
          PAYMENT_METHOD_LABELS[payment.method],
          formatInstant(payment.paidAt, timezone),
        )}
        action={
          isManualPayment(payment) && (
            <IconButton
              label={`Remove payment of ${amount}`}
              icon={Trash2}
              onPress={() => setIsRemoving(true)}
            />
          )
        }
      />
      {isRemoving && (
        <ConfirmDialog
          isDestructive
          icon={Trash2}
          title="Remove this payment?"
          message={`${amount} will no longer count as paid. Your customer gets no message.`}
          confirmLabel="Remove"
          onConfirm={() => removePayment.mutateAsync({ paymentId: payment.id })}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
};

const PaymentsPanel = ({ invoiceId }) => {
  const { data: payments } = useInvoicePayments(invoiceId);
  return payments.length > 0 ? (
    <Panel title="Payments">
      {payments.map(payment => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
    </Panel>
  ) : null;
};

export default PaymentsPanel;
