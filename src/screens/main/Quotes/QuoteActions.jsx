import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ConfirmButton from '../../../components/Modal/ConfirmButton';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import { useMarkQuoteAccepted } from '../../../services/api/quotesApi';
import { openEditor } from '../Billing/documentRoutes';
import SendButton from '../Billing/SendButton';

/** The next steps for `quote` in `status`. */
const QuoteActions = ({ quote, status }) => {
  const navigation = useNavigation();
  const markAccepted = useMarkQuoteAccepted();

  if (status === 'accepted') {
    return (
      <Button
        label="Open job"
        onPress={() => navigation.navigate('JobDetail', { jobId: quote.jobId })}
      />
    );
  }
  if (status === 'declined' || status === 'expired') {
    return (
      <Button
        label="Edit and send again"
        onPress={() => openEditor(navigation, 'quote', quote.id)}
      />
    );
  }
  return (
    <ButtonRow minWidth={160}>
      <SendButton kind="quote" record={quote} />
      {status === 'sent' && (
        <ConfirmButton
          label="Mark accepted"
          icon={Check}
          title="Did they say yes?"
          message="This locks the quote, makes them a customer and adds a job for you to schedule."
          confirmLabel="Yes, accepted"
          onConfirm={() => markAccepted.mutateAsync({ quoteId: quote.id })}
        />
      )}
    </ButtonRow>
  );
};

export default QuoteActions;
