import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import ConfirmButton from '../../../components/Modal/ConfirmButton';
import { useDeleteDraft } from '../../../services/api/billingApi';
import { leaveDocument } from './documentRoutes';

/** Renders nothing once `record` has a number, since the rules keep every numbered document. */
const DeleteDraftButton = ({ kind, record }) => {
  const navigation = useNavigation();
  const deleteDraft = useDeleteDraft(kind);
  if (record.number !== null) {
    return null;
  }
  return (
    <ConfirmButton
      isDestructive
      label="Delete draft"
      variant="dangerTinted"
      icon={Trash2}
      title="Delete this draft?"
      message="It was never sent. This can't be undone."
      confirmLabel="Delete"
      onConfirm={async () => {
        await deleteDraft.mutateAsync(record);
        leaveDocument(navigation, kind);
      }}
    />
  );
};

export default DeleteDraftButton;
