import { useState } from 'react';
import {
  MANUAL_PAYMENT_METHODS,
  PAYMENT_METHOD_LABELS,
} from '../../../../functions/domain/billing/invoices';
import { paymentFormSchema } from '../../../../functions/domain/billing/schemas';
import {
  computeBalance,
  formatAmount,
  formatMoney,
  parseAmount,
} from '../../../../functions/domain/money';
import ChoiceField from '../../../components/Form/ChoiceField';
import FormSheet from '../../../components/Form/FormSheet';
import TextField from '../../../components/Form/TextField';
import Banner from '../../../components/Ui/Banner';
import Button from '../../../components/Ui/Button';
import { useForm } from '../../../hooks/useForm';
import { useRecordPayment } from '../../../services/api/paymentsApi';
import { showToast } from '../../../utils/toast';

const MAX_AMOUNT_LENGTH = 15;
const METHOD_OPTIONS = MANUAL_PAYMENT_METHODS.map(value => ({
  value,
  label: PAYMENT_METHOD_LABELS[value],
}));

const PaymentSheet = ({ invoice, onRecord, onClose }) => {
  const balanceCents = computeBalance(invoice);
  const form = useForm({
    initialValues: {
      invoiceId: invoice.id,
      amountCents: formatAmount(balanceCents),
      method: 'cash',
    },
    schema: paymentFormSchema,
    onSubmit: async payment => {
      await onRecord(payment);
      onClose();
      showToast('Payment recorded');
    },
  });
  const excessCents =
    (parseAmount(form.values.amountCents) ?? 0) - balanceCents;

  return (
    <FormSheet
      form={form}
      title="Record cash or check"
      submitLabel="Record"
      onClose={onClose}
    >
      <TextField
        form={form}
        name="amountCents"
        label="Amount"
        kind="decimal"
        maxLength={MAX_AMOUNT_LENGTH}
        isRequired
        hint={`${formatMoney(balanceCents)} is due.`}
      />
      {excessCents > 0 && !form.isSubmitting && (
        <Banner
          text={`That is ${formatMoney(excessCents)} more than is due.`}
        />
      )}
      <ChoiceField
        form={form}
        name="method"
        label="Paid by"
        options={METHOD_OPTIONS}
      />
    </FormSheet>
  );
};

const RecordPaymentButton = ({ invoice }) => {
  // Outlives the sheet, so that a retry after a lost reply reuses its request id.
  const recordPayment = useRecordPayment();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Record cash or check" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PaymentSheet
          invoice={invoice}
          onRecord={recordPayment.mutateAsync}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default RecordPaymentButton;
