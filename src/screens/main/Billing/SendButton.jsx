import Send from 'lucide-react-native/icons/send';
import ConfirmButton from '../../../components/Modal/ConfirmButton';
import { useSendDocument } from '../../../services/api/billingApi';
import ChannelPicker from './ChannelPicker';
import { useChannelChoice } from './useChannelChoice';

/** Send for a draft, Resend for anything else. Both ask for the channel. */
const SendButton = ({ kind, record }) => {
  const sendDocument = useSendDocument(kind);
  const choice = useChannelChoice(record.contactId);
  const isDraft = record.status === 'draft';
  return (
    <ConfirmButton
      label={isDraft ? 'Send' : 'Resend'}
      variant={isDraft ? 'primary' : 'outline'}
      icon={Send}
      title={`Send this ${kind}?`}
      message="Your customer gets a link to view it."
      confirmLabel={choice.sendLabel}
      onConfirm={() => sendDocument(record.id, choice.channel)}
    >
      <ChannelPicker choice={choice} />
    </ConfirmButton>
  );
};

export default SendButton;
