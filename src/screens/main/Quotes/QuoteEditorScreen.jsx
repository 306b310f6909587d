import { dequal } from 'dequal';
import { getDefaultValidUntil } from '../../../../functions/domain/billing/quotes';
import { suggestTitle } from '../../../../functions/domain/contacts/capture';
import MissingRecordScreen from '../../../components/Ui/MissingRecordScreen';
import { useAccount } from '../../../context/AccountContext';
import { useToday } from '../../../hooks/useToday';
import { useSaveDraft } from '../../../services/api/billingApi';
import { useContact } from '../../../services/api/contactsApi';
import { useQuote, useReviseQuote } from '../../../services/api/quotesApi';
import DocumentEditor from '../Billing/DocumentEditor';

const REVISION_WARNING =
  'Saving a change returns this quote to draft, and the link you sent stops working.';

const QuoteEditorScreen = ({ route }) => {
  const { quoteId = null, contactId = null } = route.params ?? {};
  const { taxRatePct } = useAccount();
  const today = useToday();
  const { data: quote } = useQuote(quoteId);
  const { data: contact } = useContact(contactId);
  const saveDraft = useSaveDraft('quote');
  const reviseQuote = useReviseQuote();

  if (quoteId && !quote) {
    return <MissingRecordScreen title="Quote" />;
  }
  const wasSent = quote !== null && quote.status !== 'draft';

  const saveQuote = async ({ id, values, baseValues }) => {
    if (!wasSent) {
      await saveDraft.mutateAsync({ id, values, baseValues });
    } else if (quote.status !== 'sent' || !dequal(values, baseValues)) {
      await reviseQuote.mutateAsync({ quoteId, values });
    }
  };

  return (
    <DocumentEditor
      kind="quote"
      record={quote}
      newFields={{
        contactId,
        title: suggestTitle(contact),
        notes: '',
        lines: [],
        taxRatePct,
        validUntil: getDefaultValidUntil(today),
      }}
      draftKey={`quote:${quoteId ?? contactId ?? 'new'}`}
      warning={wasSent ? REVISION_WARNING : null}
      contactLabel="Contact"
      isContactFixed={contactId !== null}
      onSave={saveQuote}
    />
  );
};

export default QuoteEditorScreen;
