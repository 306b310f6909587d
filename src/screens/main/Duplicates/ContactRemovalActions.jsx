import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Merge from 'lucide-react-native/icons/merge';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import { useUpdateContact } from '../../../services/api/contactsApi';
import { showErrorToast, showToast } from '../../../utils/toast';
import DeleteContactDialog from './DeleteContactDialog';
import MergePickerSheet from './MergePickerSheet';

const ContactRemovalActions = ({ contact }) => {
  const navigation = useNavigation();
  const updateContact = useUpdateContact();
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);

  const saveArchived = async archived => {
    await updateContact.mutateAsync({ contact, values: { archived } });
    showToast(
      archived ? 'Archived and hidden from your lists' : 'Back in your lists',
    );
  };

  const handleSelectDuplicate = otherId => {
    closeModal();
    navigation.navigate('Merge', {
      contactIds: [contact.id, otherId],
      returnsToContact: true,
    });
  };

  return (
    <>
      <ButtonRow minWidth={140}>
        <Button
          label="Merge with…"
          icon={Merge}
          variant="outline"
          onPress={() => setOpenModal('merge')}
        />
        <Button
          label={contact.archived ? 'Unarchive' : 'Archive'}
          icon={contact.archived ? ArchiveRestore : Archive}
          variant="outline"
          onPress={() => saveArchived(!contact.archived).catch(showErrorToast)}
        />
        <Button
          label="Delete"
          icon={Trash2}
          variant="dangerTinted"
          onPress={() => setOpenModal('delete')}
        />
      </ButtonRow>
      {openModal === 'merge' && (
        <MergePickerSheet
          contact={contact}
          onSelect={handleSelectDuplicate}
          onClose={closeModal}
        />
      )}
      {openModal === 'delete' && (
        <DeleteContactDialog
          contact={contact}
          onArchive={() => saveArchived(true)}
          onClose={closeModal}
        />
      )}
    </>
  );
};

export default ContactRemovalActions;
