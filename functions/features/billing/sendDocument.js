import {
  assertSendable,
  formatDocumentName,
} from '../../domain/billing/documents.js';
import { isUnpaid } from '../../domain/billing/invoices.js';
import { SERVER_ID_PREFIX } from '../../domain/collections.js';
import { formatDate } from '../../domain/dates.js';
import { buildLinkUrl } from '../../domain/links.js';
import { computeBalance, formatMoney } from '../../domain/money.js';
import {
  cancelMessages,
  queueCustomerMessage,
} from '../messages/queueMessage.js';
import { renderSms } from '../messages/renderMessage.js';
import { issueDocument } from './issueDocument.js';

const describeAmount = (kind, record) => {
  const total = formatMoney(record.totalCents);
  if (kind === 'quote') {
    return `The total is ${total}, valid until ${formatDate(record.validUntil)}.`;
  }
  return isUnpaid(record)
    ? `${formatMoney(computeBalance(record))} is due by ${formatDate(record.dueDate)}.`
    : `The total of ${total} is paid in full. Thank you.`;
};

const buildContent = ({ account, settings }, { kind, record, contact }) => {
  const subject = `${formatDocumentName(kind, record)} from ${account.businessName}`;
  const amountText = describeAmount(kind, record);
  return {
    subject,
    paragraphs: [
      `Hello ${contact.name},`,
      record.title
        ? `Here is your ${kind} for: ${record.title}`
        : `Here is your ${kind}.`,
      amountText,
      'If you have a question, reply to this email.',
    ],
    action: {
      label: `View ${kind}`,
      url: buildLinkUrl(settings.siteUrl, kind, record.publicToken),
    },
    smsText: `${subject}. ${amountText}`,
  };
};

/** Queues the link of the issued `record` for `contact`, in place of any unsent earlier message. */
export const queueDocumentMessage = async (
  transaction,
  { kind, record, contact, channel, messageId },
) => {
  const content = buildContent(transaction, { kind, record, contact });
  await cancelMessages(transaction, record.id);
  queueCustomerMessage(transaction, {
    id: messageId,
    kind,
    recordId: record.id,
    contact,
    channel,
    content,
  });
  // The app opens Messages as soon as the command returns, so it cannot wait for the outbox.
  if (channel === 'sms' && !transaction.settings.sms) {
    transaction.deleteRecord('outbox', messageId);
    transaction.updateRecord('messages', messageId, {
      status: 'manual',
      manualText: renderSms(content),
    });
  }
};

/** Sends `record` at the Pro's request, issuing it first if it is a draft. Returns `{messageId}`. */
export const sendDocument = async (
  transaction,
  { kind, record, channel, requestKey },
) => {
  const contact = await transaction.getRecord('contacts', record.contactId);
  const isDraft = record.status === 'draft';
  if (isDraft) {
    assertSendable(kind, record, transaction.today);
  }
  const messageId = `${SERVER_ID_PREFIX}${requestKey}`;
  await queueDocumentMessage(transaction, {
    kind,
    record: isDraft ? await issueDocument(transaction, kind, record) : record,
    contact,
    channel,
    messageId,
  });
  return { messageId };
};
