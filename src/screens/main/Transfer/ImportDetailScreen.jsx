import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { formatCount } from '../../../../functions/domain/text';
import Banner from '../../../components/Ui/Banner';
import Button from '../../../components/Ui/Button';
import MissingRecordScreen from '../../../components/Ui/MissingRecordScreen';
import PagedList from '../../../components/Ui/PagedList';
import Screen from '../../../components/Ui/Screen';
import {
  useImport,
  useImportedContacts,
} from '../../../services/api/transferApi';
import ContactCard from '../Contacts/ContactCard';
import ImportRow from './ImportRow';
import UndoImportDialog from './UndoImportDialog';

const ImportDetailScreen = ({ navigation, route }) => {
  const { importId } = route.params;
  const { data: importRecord } = useImport(importId);
  const { data: contacts } = useImportedContacts(importId);
  const [isUndoing, setIsUndoing] = useState(false);
  if (!importRecord) {
    return <MissingRecordScreen title="Import" />;
  }

  const isUndone = importRecord.undoneAt !== null;
  const hasContacts = contacts.length > 0;
  const openContact = contactId =>
    navigation.navigate('ContactDetail', { contactId });
  return (
    <Screen
      title="Import"
      isScrollable={false}
      footer={
        !isUndone &&
        hasContacts && (
          <Button
            label="Undo import"
            icon={Undo2}
            variant="dangerTinted"
            onPress={() => setIsUndoing(true)}
          />
        )
      }
    >
      <PagedList
        list={{ rows: contacts }}
        header={
          <>
            <ImportRow isCard importRecord={importRecord} />
            {isUndone && hasContacts && (
              <Banner
                tone="blue"
                text={`Kept ${formatCount(contacts.length, 'contact')} that you changed or worked with after the import.`}
              />
            )}
          </>
        }
        renderRow={contact => (
          <ContactCard contact={contact} onSelect={openContact} />
        )}
        empty={{
          icon: Undo2,
          title: isUndone ? 'Import undone' : 'Nobody left from this import',
          message: 'None of the contacts it added are in your book now.',
        }}
      />
      {isUndoing && (
        <UndoImportDialog
          importId={importId}
          onClose={() => setIsUndoing(false)}
        />
      )}
    </Screen>
  );
};

export default ImportDetailScreen;
