import MessageSquare from 'lucide-react-native/icons/message-square';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { formatPhone } from '../../../../functions/domain/phones';
import ConfirmDialog from '../../../components/Modal/ConfirmDialog';
import Badge from '../../../components/Ui/Badge';
import IconButton from '../../../components/Ui/IconButton';
import Panel from '../../../components/Ui/Panel';
import Row from '../../../components/Ui/Row';
import { useContact } from '../../../services/api/contactsApi';
import {
  useDismissManualText,
  useManualTexts,
} from '../../../services/api/messagesApi';
import TextThisButton from './TextThisButton';

// The next ones move up as these are sent.
const MAX_ROW_COUNT = 5;

const KIND_LABELS = {
  quote: 'Quote',
  invoice: 'Invoice',
  reviewRequest: 'Review request',
  booking: 'Booking update',
};

const ManualTextRow = ({ message }) => {
  const { data: contact } = useContact(message.contactId);
  const dismissManualText = useDismissManualText();
  const [isDismissing, setIsDismissing] = useState(false);
  const name = contact?.name ?? formatPhone(message.to);

  return (
    <>
      <Row
        title={name}
        subtitle={KIND_LABELS[message.kind]}
        action={
          <>
            <TextThisButton message={message} />
            <IconButton
              label={`Dismiss the text to ${name}`}
              icon={X}
              onPress={() => setIsDismissing(true)}
            />
          </>
        }
      />
      {isDismissing && (
        <ConfirmDialog
          icon={MessageSquare}
          title="Dismiss this text?"
          message={`It won't be sent to ${name}.`}
          confirmLabel="Dismiss"
          onConfirm={() => dismissManualText(message)}
          onClose={() => setIsDismissing(false)}
        />
      )}
    </>
  );
};

/** The automatic messages that no SMS gateway could send. */
const ManualTextsPanel = () => {
  const { data: messages } = useManualTexts();
  return messages.length > 0 ? (
    <Panel
      title="Texts to send"
      accessory={<Badge label={String(messages.length)} tone="amber" />}
    >
      {messages.slice(0, MAX_ROW_COUNT).map(message => (
        <ManualTextRow key={message.id} message={message} />
      ))}
    </Panel>
  ) : null;
};

export default ManualTextsPanel;
