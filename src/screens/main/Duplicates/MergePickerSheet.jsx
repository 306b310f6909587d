import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import Sheet from '../../../components/Modal/Sheet';
import PagedList from '../../../components/Ui/PagedList';
import SearchBox from '../../../components/Ui/SearchBox';
import { useContactSearch } from '../../../services/api/searchApi';
import ContactCard from '../Contacts/ContactCard';

/** Calls `onSelect(contactId)` with any contact other than `contact`. */
const MergePickerSheet = ({ contact, onSelect, onClose }) => {
  const [query, setQuery] = useState('');
  const list = useContactSearch({ query });
  return (
    <Sheet
      title={`Merge ${contact.name} with`}
      isScrollable={false}
      toolbar={<SearchBox value={query} onChangeText={setQuery} />}
      onClose={onClose}
    >
      <PagedList
        list={{
          ...list,
          rows: list.rows.filter(({ id }) => id !== contact.id),
        }}
        renderRow={other => <ContactCard contact={other} onSelect={onSelect} />}
        empty={{
          icon: Users,
          title: 'Nobody else found',
          message: 'Search by name, phone, email or street.',
        }}
      />
    </Sheet>
  );
};

export default MergePickerSheet;
