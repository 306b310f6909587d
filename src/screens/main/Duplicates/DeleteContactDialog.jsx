import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { formatCount } from '../../../../functions/domain/text';
import ConfirmDialog from '../../../components/Modal/ConfirmDialog';
import {
  useDeleteContact,
  useHistoryCounts,
} from '../../../services/api/duplicatesApi';
import { useIsFilled } from '../../../services/api/syncApi';
import { showToast } from '../../../utils/toast';
import { describeHistory } from './describeContact';

const UNCOUNTED_HISTORY =
  'all their notes, jobs, quotes, web requests, photos and broadcasts';

const describeDeletion = (history, counts) =>
  [
    history && `This also deletes ${history}.`,
    counts.broadcasts > 0 && 'Their broadcasts come off your web page.',
    counts.quotes + counts.jobs > 0 &&
      'Links you sent them stop working, and waiting messages are not sent.',
    counts.reviews > 0 && 'Their reviews stay; you can hide those in Reviews.',
    "You can't undo this.",
  ]
    .filter(Boolean)
    .join(' ');

const DeleteContactDialog = ({ contact, onArchive, onClose }) => {
  const navigation = useNavigation();
  const isFilled = useIsFilled();
  const { data: counts } = useHistoryCounts([contact.id]);
  const deleteContact = useDeleteContact();

  if (counts.invoices > 0) {
    return (
      <ConfirmDialog
        icon={Archive}
        title="This contact can't be deleted"
        message={`${contact.name} has ${formatCount(counts.invoices, 'invoice')}, which your records need. Archiving hides them and keeps everything.`}
        confirmLabel={contact.archived ? 'Keep archived' : 'Archive'}
        onConfirm={onArchive}
        onClose={onClose}
      />
    );
  }

  const handleDelete = async () => {
    await deleteContact.mutateAsync({ contactId: contact.id });
    showToast('Contact deleted');
    // The screens below may show this contact's job or quote, which are gone too.
    navigation.popToTop();
  };
  return (
    <ConfirmDialog
      isDestructive
      icon={Trash2}
      title={`Delete ${contact.name}?`}
      message={describeDeletion(
        isFilled ? describeHistory(counts) : UNCOUNTED_HISTORY,
        counts,
      )}
      confirmLabel="Delete"
      onConfirm={handleDelete}
      onClose={onClose}
    />
  );
};

export default DeleteContactDialog;
