import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import Button from '../../../components/Ui/Button';
import { useSendManualText } from '../../../services/api/messagesApi';

const TextThisButton = ({ message }) => {
  const sendManualText = useSendManualText();
  const [isBusy, setIsBusy] = useState(false);

  const handlePress = async () => {
    setIsBusy(true);
    await sendManualText(message);
    setIsBusy(false);
  };

  return (
    <Button
      label="Text this"
      icon={MessageSquare}
      variant="tinted"
      isBusy={isBusy}
      onPress={handlePress}
    />
  );
};

export default TextThisButton;
