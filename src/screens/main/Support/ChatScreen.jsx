import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useMemo } from 'react';
import { chatMessageSchema } from '../../../../functions/domain/support';
import MessageComposer from '../../../components/Form/MessageComposer';
import PagedList from '../../../components/Ui/PagedList';
import Screen from '../../../components/Ui/Screen';
import { useForm } from '../../../hooks/useForm';
import {
  useSendSupportMessage,
  useSupportMessagePages,
} from '../../../services/api/supportApi';
import ChatBubble from './ChatBubble';

const FOLLOW_LATEST_MESSAGE = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

const ChatScreen = () => {
  const { rows, hasMore, loadMore, ...loadState } = useSupportMessagePages();
  const oldestFirst = useMemo(() => [...rows].reverse(), [rows]);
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
        list={{ ...loadState, rows: oldestFirst }}
        onStartReached={hasMore ? loadMore : undefined}
        maintainVisibleContentPosition={FOLLOW_LATEST_MESSAGE}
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
