import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import ConfirmDialog from '../../../components/Modal/ConfirmDialog';
import AppText from '../../../components/Ui/AppText';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import Card from '../../../components/Ui/Card';
import PagedList from '../../../components/Ui/PagedList';
import Screen from '../../../components/Ui/Screen';
import { useServices } from '../../../context/ServicesContext';
import {
  useDiscardParkedEdit,
  useParkedEdits,
  useRetryParkedEdits,
} from '../../../services/api/syncApi';
import { showErrorToast, showToast } from '../../../utils/toast';

const NeedsAttentionScreen = () => {
  const { clipboard } = useServices();
  const edits = useParkedEdits();
  const retryEdits = useRetryParkedEdits();
  const discardEdit = useDiscardParkedEdit();
  const [discardedEditId, setDiscardedEditId] = useState(null);

  const copyText = async text => {
    await clipboard.setText(text);
    showToast('Copied');
  };

  const renderEdit = ({ id, title, reason, text }) => (
    <Card title={title}>
      <AppText variant="secondary">{reason}</AppText>
      {text ? <AppText selectable>{text}</AppText> : null}
      <ButtonRow>
        {text ? (
          <Button
            label="Copy text"
            icon={Copy}
            variant="tinted"
            onPress={() => copyText(text)}
          />
        ) : null}
        <Button
          label="Discard"
          variant="dangerTinted"
          onPress={() => setDiscardedEditId(id)}
        />
      </ButtonRow>
    </Card>
  );

  return (
    <Screen
      title="Needs attention"
      isScrollable={false}
      footer={
        edits.length > 0 && (
          <Button
            label="Try again"
            isBusy={retryEdits.isPending}
            onPress={() => retryEdits.mutateAsync().catch(showErrorToast)}
          />
        )
      }
    >
      <PagedList
        list={{ rows: edits }}
        renderRow={renderEdit}
        empty={{
          icon: CircleCheck,
          title: 'All clear',
          message: 'No change is waiting on you.',
        }}
      />
      {discardedEditId ? (
        <ConfirmDialog
          icon={Trash2}
          title="Discard this change?"
          message="What you typed for it will be gone."
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => discardEdit.mutateAsync(discardedEditId)}
          onClose={() => setDiscardedEditId(null)}
        />
      ) : null}
    </Screen>
  );
};

export default NeedsAttentionScreen;
