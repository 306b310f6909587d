import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import FieldFrame from '../../../components/Form/FieldFrame';
import { getFieldState } from '../../../components/Form/getFieldState';
import PickerBox from '../../../components/Form/PickerBox';
import Sheet from '../../../components/Modal/Sheet';
import AppText from '../../../components/Ui/AppText';
import IconButton from '../../../components/Ui/IconButton';
import SearchBox from '../../../components/Ui/SearchBox';
import { useContact } from '../../../services/api/contactsApi';
import ContactList from './ContactList';
import NewContactForm from './NewContactForm';

const ContactPickerSheet = ({ onSelect, onClose }) => {
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const startAdding = () => setIsAdding(true);

  // Both branches return a Sheet, so the one modal stays open between them.
  if (isAdding) {
    return (
      <Sheet title="New contact" onClose={() => setIsAdding(false)}>
        <NewContactForm query={query} onCreate={onSelect} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Choose a contact"
      isScrollable={false}
      onClose={onClose}
      toolbar={
        <SearchBox
          value={query}
          onChangeText={setQuery}
          action={
            <IconButton
              label="New contact"
              icon={UserPlus}
              variant="primary"
              onPress={startAdding}
            />
          }
        />
      }
    >
      <ContactList
        search={{ query }}
        onSelect={onSelect}
        empty={{
          icon: Users,
          title: 'Nobody found',
          message: 'A name and a phone or email are enough to add them.',
          action: { label: 'Add a new person', onPress: startAdding },
        }}
      />
    </Sheet>
  );
};

/** The value is a contact id. `isFixed` shows only the name, for a form whose draft belongs to that contact. */
const ContactPickerField = ({ form, name, label, isFixed = false }) => {
  const { value, error, setValue } = getFieldState(form, name);
  const { data: contact } = useContact(value);
  const [isOpen, setIsOpen] = useState(false);

  const handleSelect = contactId => {
    setIsOpen(false);
    setValue(contactId);
  };

  if (isFixed) {
    return (
      <FieldFrame label={label}>
        <AppText variant="rowTitle">{contact?.name}</AppText>
      </FieldFrame>
    );
  }
  return (
    <>
      <PickerBox
        isRequired
        label={label}
        text={contact?.name ?? ''}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ContactPickerSheet
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default ContactPickerField;
