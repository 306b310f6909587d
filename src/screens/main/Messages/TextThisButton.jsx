import MessageSquare from 'lucide-react-native/icons/message-square';
import Button from '../../../components/Ui/Button';
import { useSendManualText } from '../../../services/api/messagesApi';

const TextThisButton = ({ message }) => {
  const sendManualText = useSendManualText();

  return (
    <Button
      label="Text this"
      icon={MessageSquare}
      variant="tinted"
      isBusy={sendManualText.isPending}
      onPress={() => sendManualText.mutate(message)}
    />
  );
};

export default TextThisButton;
