import Undo2 from 'lucide-react-native/icons/undo-2';
import { formatCount } from '../../../../functions/domain/text';
import ConfirmDialog from '../../../components/Modal/ConfirmDialog';
import ProgressBar from '../../../components/Ui/ProgressBar';
import { useImport, useUndoImport } from '../../../services/api/transferApi';
import { showToast } from '../../../utils/toast';

const UndoImportDialog = ({ importId, onUndone, onClose }) => {
  const { data: importRecord } = useImport(importId);
  const { mutateAsync, progress } = useUndoImport();
  const handleConfirm = async () => {
    const removedCount = await mutateAsync(importRecord);
    showToast(`${formatCount(removedCount, 'contact')} removed`);
    onUndone?.();
  };
  return (
    <ConfirmDialog
      isDestructive
      icon={Undo2}
      title="Undo this import?"
      message="The contacts it added are removed with their notes. Anyone you've changed or worked with since then stays."
      confirmLabel="Undo"
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      {progress !== null && (
        <ProgressBar label="Removing contacts" progress={progress} />
      )}
    </ConfirmDialog>
  );
};

export default UndoImportDialog;
