import {
  buildInvoiceFields,
  isLiveInvoice,
} from '../../domain/billing/invoices.js';
import { SERVER_ID_PREFIX } from '../../domain/collections.js';
import { getDefaultChannel } from '../../domain/messages.js';
import { issueDocument } from '../billing/issueDocument.js';
import { queueDocumentMessage } from '../billing/sendDocument.js';

/**
 * Creates and sends the invoice that the Pro agreed to on Mark complete. It stays a draft
 * when it has no lines or no channel reaches `contact`.
 */
export const invoiceCompletedJob = async (transaction, { job, contact }) => {
  if (!job.sendInvoice) {
    return;
  }
  const invoiceId = `${SERVER_ID_PREFIX}invoice_${job.id}_${job.completedAt}`;
  const invoices = await transaction.listRecordsBy('invoices', 'jobId', job.id);
  if (
    invoices.some(isLiveInvoice) ||
    (await transaction.findDocument('invoices', invoiceId))
  ) {
    return;
  }
  const draft = transaction.createRecord(
    'invoices',
    invoiceId,
    buildInvoiceFields({
      job,
      quote: await transaction.findRecord('quotes', job.quoteId),
      account: transaction.account,
      issuedAt: job.completedAt,
    }),
  );
  const channel = getDefaultChannel(contact);
  if (draft.lines.length > 0 && channel) {
    await queueDocumentMessage(transaction, {
      kind: 'invoice',
      record: await issueDocument(transaction, 'invoice', draft),
      contact,
      channel,
      messageId: invoiceId,
    });
  }
};
