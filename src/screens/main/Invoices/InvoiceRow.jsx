import {
  isOverdue,
  isUnpaid,
} from '../../../../functions/domain/billing/invoices';
import { formatDate } from '../../../../functions/domain/dates';
import {
  computeBalance,
  formatMoney,
} from '../../../../functions/domain/money';
import { useToday } from '../../../hooks/useToday';
import DocumentRow from '../Billing/DocumentRow';

const describeBalance = (invoice, isLate) =>
  `${formatMoney(computeBalance(invoice))} ${isLate ? 'was due' : 'due'} ${formatDate(invoice.dueDate)}`;

const InvoiceRow = ({ invoice, isCard, showsContact }) => {
  const isLate = isOverdue(invoice, useToday());
  return (
    <DocumentRow
      kind="invoice"
      record={invoice}
      status={invoice.status}
      dateText={isUnpaid(invoice) ? describeBalance(invoice, isLate) : ''}
      isLate={isLate}
      isCard={isCard}
      showsContact={showsContact}
    />
  );
};

export default InvoiceRow;
