import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { chatMessageSchema } from '../../../../functions/domain/support';
import MessageComposer from '../../../components/Form/MessageComposer';
import PagedList from '../../../components/Ui/PagedList';
import Screen from '../../../components/Ui/Screen';
import { useForm } from '../../../hooks/useForm';
import {
  useSendSupportMessage,
  useSupportMessages,
} from '../../../services/api/supportApi';
import ChatBubble from './ChatBubble';

const ChatScreen = () => {
  const list = useSupportMessages();
  const sendMessage = useSendSupportMessage();
  const form = useForm({
    draftKey: 'chat',
    initialValues: { body: '' },
    schema: chatMessageSchema,
    clearsOnSubmit: true,
    onSubmit: values => sendMessage.mutateAsync(values),
  });

  return (
    <Screen
      title="Chat"
      subtitle="Curbcard support"
      isScrollable={false}
      footer={<MessageComposer form={form} name="body" />}
    >
      <PagedList
        list={list}
        inverted={list.rows.length > 0}
        renderRow={message => <ChatBubble message={message} />}
        empty={{
          icon: MessagesSquare,
          title: 'Ask us anything',
          message: 'Write below. Our answer appears here and by email.',
        }}
      />
    </Screen>
  );
};

export default ChatScreen;
