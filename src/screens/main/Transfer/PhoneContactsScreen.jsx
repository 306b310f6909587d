import Smartphone from 'lucide-react-native/icons/smartphone';
import { useMemo, useState } from 'react';
import { foldText, formatCount } from '../../../../functions/domain/text';
import { createPhoneSource } from '../../../../functions/domain/transfer/entries';
import Button from '../../../components/Ui/Button';
import EmptyState from '../../../components/Ui/EmptyState';
import PagedList from '../../../components/Ui/PagedList';
import Screen from '../../../components/Ui/Screen';
import SearchBox from '../../../components/Ui/SearchBox';
import SelectableRow from '../../../components/Ui/SelectableRow';
import { useServices } from '../../../context/ServicesContext';
import { usePhoneContacts } from '../../../services/api/transferApi';
import { joinDetails } from '../../../utils/joinDetails';
import { useOpenPreview } from './useOpenPreview';

const TITLE = 'Phone contacts';

const describeContact = ({ company, phones, emails }) =>
  joinDetails(company, ...[...phones, ...emails].map(({ value }) => value));

const useMatchingContacts = (contacts, query) => {
  const searchTexts = useMemo(
    () =>
      contacts?.map(contact =>
        foldText(`${contact.name} ${describeContact(contact)}`),
      ),
    [contacts],
  );
  return useMemo(() => {
    const words = foldText(query).split(' ');
    return (contacts ?? []).filter((_, index) =>
      words.every(word => searchTexts[index].includes(word)),
    );
  }, [contacts, searchTexts, query]);
};

const PermissionDeniedScreen = ({ onRetry }) => {
  const { permissions } = useServices();
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon={Smartphone}
        title="Curbcard can't see your contacts"
        message="Allow access to Contacts in Settings. Only the people you choose are imported."
        action={{ label: 'Open Settings', onPress: permissions.openSettings }}
      />
      <Button label="Try again" variant="link" onPress={onRetry} />
    </Screen>
  );
};

const PhoneContactsScreen = () => {
  const { data: contacts, error, isPending, refetch } = usePhoneContacts();
  const openPreview = useOpenPreview();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState(() => new Set());
  const rows = useMatchingContacts(contacts, query);
  if (contacts === null) {
    return <PermissionDeniedScreen onRetry={refetch} />;
  }

  const isSelected = contact => selectedIds.has(contact.id);
  const toggleContacts = toggledContacts => {
    const ids = new Set(selectedIds);
    const isClearing = toggledContacts.every(isSelected);
    toggledContacts.forEach(({ id }) =>
      isClearing ? ids.delete(id) : ids.add(id),
    );
    setSelectedIds(ids);
  };

  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      headerAction={
        rows.length > 0 && (
          <Button
            label={rows.every(isSelected) ? 'Select none' : 'Select all'}
            variant="link"
            onPress={() => toggleContacts(rows)}
          />
        )
      }
      toolbar={<SearchBox value={query} onChangeText={setQuery} />}
      footer={
        <Button
          label={
            selectedIds.size > 0
              ? `Preview ${formatCount(selectedIds.size, 'contact')}`
              : 'Choose who to import'
          }
          disabled={selectedIds.size === 0}
          onPress={() =>
            openPreview(createPhoneSource(contacts.filter(isSelected)))
          }
        />
      }
    >
      <PagedList
        list={{ rows, error, isLoading: isPending, retry: refetch }}
        renderRow={contact => (
          <SelectableRow
            isCard
            title={contact.name || 'No name'}
            subtitle={describeContact(contact)}
            isSelected={isSelected(contact)}
            onPress={() => toggleContacts([contact])}
          />
        )}
        empty={{
          icon: Smartphone,
          title: 'Nobody found',
          message: query
            ? 'Try another name or number.'
            : "Your phone's address book is empty.",
        }}
      />
    </Screen>
  );
};

export default PhoneContactsScreen;
