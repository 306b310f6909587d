// What quotes and invoices share. `kind` is quote or invoice.
import { sumBy } from '../../../functions/domain/arrays';
import {
  DOCUMENT_KINDS,
  addTotals,
} from '../../../functions/domain/billing/documents';
import { isUnpaid } from '../../../functions/domain/billing/invoices';
import { getQuoteStatus } from '../../../functions/domain/billing/quotes';
import { computeBalance } from '../../../functions/domain/money';
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChange,
} from '../../../functions/domain/sync/changes';
import { useAccountData } from '../../context/SessionContext';
import { useToday } from '../../hooks/useToday';
import { showToast } from '../../utils/toast';
import { useSendManualText } from './messagesApi';
import { useCommand, useSaveChanges } from './recordMutations';
import { useRecordQuery } from './recordQueries';

const SEND_COMMANDS = { quote: 'sendQuote', invoice: 'sendInvoice' };

/** Takes `{id, values, baseValues}`, both without totals. Creates the draft if `id` is new. */
export const useSaveDraft = kind =>
  useSaveChanges(({ id, values, baseValues }, records) => {
    const { collection } = DOCUMENT_KINDS[kind];
    const record = records.getRecord(collection, id);
    return [
      record
        ? buildUpdateChange(
            collection,
            addTotals({ ...record, ...baseValues }),
            addTotals(values),
          )
        : buildCreateChange(collection, id, addTotals(values)),
    ];
  });

export const useDeleteDraft = kind =>
  useSaveChanges(record => [
    buildDeleteChange(DOCUMENT_KINDS[kind].collection, record),
  ]);

/** Returns `sendDocument(id, channel)`. With no SMS gateway, it opens the phone's Messages. */
export const useSendDocument = kind => {
  const { records } = useAccountData();
  const command = useCommand(SEND_COMMANDS[kind]);
  const sendManualText = useSendManualText();
  const { idField, label } = DOCUMENT_KINDS[kind];

  return async (id, channel) => {
    const { messageId } = await command.mutateAsync({ [idField]: id, channel });
    const message = records.getRecord('messages', messageId);
    if (message?.status === 'manual') {
      await sendManualText.mutateAsync(message);
    } else {
      showToast(`${label} is on its way`);
    }
  };
};

/** `data` is `{openQuoteCount, quotedCents, draftInvoiceCount, unpaidInvoiceCount, totalDueCents}`. */
export const useBillingSummary = () => {
  const today = useToday();
  return useRecordQuery({
    name: 'billingSummary',
    params: today,
    collections: ['quotes', 'invoices'],
    select: records => {
      const unpaidInvoices = records.listRecords('invoices').filter(isUnpaid);
      const openQuotes = records
        .listRecords('quotes')
        .filter(quote => getQuoteStatus(quote, today) === 'sent');
      return {
        openQuoteCount: openQuotes.length,
        quotedCents: sumBy(openQuotes, quote => quote.totalCents),
        draftInvoiceCount: records.listRecordsBy('invoices', 'status', 'draft')
          .length,
        unpaidInvoiceCount: unpaidInvoices.length,
        totalDueCents: sumBy(unpaidInvoices, computeBalance),
      };
    },
  });
};
