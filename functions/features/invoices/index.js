import * as yup from 'yup';
import { canVoidInvoice } from '../../domain/billing/invoices.js';
import { channelField } from '../../domain/billing/schemas.js';
import { UserError } from '../../domain/errors.js';
import { idField } from '../../domain/fields.js';
import { sendDocument } from '../billing/sendDocument.js';
import { cancelMessages } from '../messages/queueMessage.js';
import { invoiceCompletedJob } from './invoiceCompletedJob.js';

/** Sends a draft, or sends the link of a sent invoice again. */
const sendInvoice = {
  schema: yup.object({ invoiceId: idField, channel: channelField }),
  async run(transaction, { invoiceId, channel }, { requestKey }) {
    const invoice = await transaction.getRecord('invoices', invoiceId);
    if (invoice.status === 'void') {
      throw new UserError("This invoice is void, so it can't be sent");
    }
    return sendDocument(transaction, {
      kind: 'invoice',
      record: invoice,
      channel,
      requestKey,
    });
  },
};

/** The link stays active, so that the customer's page can say that nothing is owed. */
const voidInvoice = {
  schema: yup.object({ invoiceId: idField }),
  async run(transaction, { invoiceId }) {
    const invoice = await transaction.getRecord('invoices', invoiceId);
    if (!canVoidInvoice(invoice)) {
      throw new UserError('Only a sent invoice with no payments can be voided');
    }
    await cancelMessages(transaction, invoiceId);
    transaction.updateRecord('invoices', invoiceId, { status: 'void' });
  },
};

export default {
  commands: { sendInvoice, voidInvoice },
  jobCompletionSteps: [invoiceCompletedJob],
};
