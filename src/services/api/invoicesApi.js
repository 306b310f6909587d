import { isUnpaid } from '../../../functions/domain/billing/invoices';
import { useCommand } from './recordMutations';
import { useRecord, useRecordPages, useRecordsBy } from './recordQueries';

const matchesStatus = (invoice, status) =>
  status === 'unpaid' ? isUnpaid(invoice) : invoice.status === status;

export const useInvoice = invoiceId => useRecord('invoices', invoiceId);

export const useJobInvoices = jobId => useRecordsBy('invoices', 'jobId', jobId);

/** `status` is all, unpaid, or an invoice status. */
export const useInvoicePages = status =>
  useRecordPages({
    name: 'invoices',
    params: status,
    collection: 'invoices',
    filter: invoice => status === 'all' || matchesStatus(invoice, status),
  });

export const useVoidInvoice = () => useCommand('voidInvoice');
