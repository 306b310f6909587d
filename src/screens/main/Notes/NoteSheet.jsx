import Trash2 from 'lucide-react-native/icons/trash-2';
import { noteSchema } from '../../../../functions/domain/contacts/schema';
import { getUserMessage } from '../../../../functions/domain/errors';
import FormSheet from '../../../components/Form/FormSheet';
import SwitchField from '../../../components/Form/SwitchField';
import TextField from '../../../components/Form/TextField';
import Button from '../../../components/Ui/Button';
import { useForm } from '../../../hooks/useForm';
import {
  useDeleteNote,
  useRestoreNote,
  useSaveNote,
} from '../../../services/api/notesApi';
import { showErrorToast, showToast } from '../../../utils/toast';

const showSavedToast = () => showToast('Note saved');

/** Adds a note to `contactId`, or edits `note`. `onSaved` gets the saved values. */
const NoteSheet = ({ contactId, note, onSaved = showSavedToast, onClose }) => {
  const { mutateAsync: saveNote } = useSaveNote();
  const { mutateAsync: deleteNote, isPending: isDeleting } = useDeleteNote();
  const { mutateAsync: restoreNote } = useRestoreNote();
  const form = useForm({
    draftKey: note ? `note:${note.id}` : `newNote:${contactId}`,
    initialValues: { body: note?.body ?? '', pinned: note?.pinned ?? false },
    schema: noteSchema,
    onSubmit: async (values, baseValues) => {
      await saveNote({
        contactId,
        note: note && { ...note, ...baseValues },
        values,
      });
      onClose();
      onSaved(values);
    },
  });

  const handleDelete = async () => {
    try {
      await deleteNote(note);
      onClose();
      showToast('Note deleted', {
        label: 'Undo',
        onPress: () => restoreNote(note).catch(showErrorToast),
      });
    } catch (error) {
      form.setStatus(getUserMessage(error));
    }
  };

  return (
    <FormSheet
      form={form}
      title={note ? 'Edit note' : 'New note'}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="body"
        label="Note"
        kind="multiline"
        autoFocus={!note}
      />
      <SwitchField
        form={form}
        name="pinned"
        label="Pin to the top"
        hint="Pinned notes also show on their jobs"
      />
      {note ? (
        <Button
          label="Delete note"
          icon={Trash2}
          variant="dangerTinted"
          isBusy={isDeleting}
          onPress={handleDelete}
        />
      ) : null}
    </FormSheet>
  );
};

export default NoteSheet;
