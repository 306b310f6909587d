import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useEffect, useState } from 'react';
import IconButton from '../../../components/Ui/IconButton';
import Screen from '../../../components/Ui/Screen';
import SearchBox from '../../../components/Ui/SearchBox';
import ContactFilters, { NO_FILTERS } from './ContactFilters';
import ContactList from './ContactList';

/** The `filters` route param replaces the current search with those filters. */
const ContactsScreen = ({ navigation, route }) => {
  const routeFilters = route.params?.filters;
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState({
    ...NO_FILTERS,
    order: 'name',
    ...routeFilters,
  });
  const changeFilters = useCallback(
    changes => setFilters(current => ({ ...current, ...changes })),
    [],
  );
  const openContact = useCallback(
    contactId => navigation.navigate('ContactDetail', { contactId }),
    [navigation],
  );

  useEffect(() => {
    if (routeFilters) {
      setQuery('');
      changeFilters({ ...NO_FILTERS, ...routeFilters });
    }
  }, [routeFilters, changeFilters]);

  const getEmptyState = () => {
    if (
      Object.entries(NO_FILTERS).some(
        ([name, value]) => filters[name] !== value,
      )
    ) {
      return {
        icon: SearchX,
        title: 'Nobody matches these filters',
        message: 'Clear them to look through everyone.',
        action: {
          label: 'Clear filters',
          onPress: () => changeFilters(NO_FILTERS),
        },
      };
    }
    const onPress = () => navigation.navigate('ContactForm', { query });
    return query
      ? {
          icon: SearchX,
          title: 'Nobody found',
          message:
            'Try part of a name, a few digits of a number or a word from a note.',
          action: { label: 'Add as a new lead', onPress },
        }
      : {
          icon: Users,
          title: 'No leads or customers yet',
          message:
            'Everyone you add is kept on this phone, so you can find them with no signal.',
          action: { label: 'Add your first lead', onPress },
        };
  };

  return (
    <Screen
      title="Leads and Customers"
      isScrollable={false}
      toolbar={
        <>
          <SearchBox
            value={query}
            onChangeText={setQuery}
            placeholder="Search names, numbers, notes"
            action={
              <IconButton
                label="Add lead"
                icon={Plus}
                variant="primary"
                onPress={() => navigation.navigate('ContactForm')}
              />
            }
          />
          <ContactFilters filters={filters} onChange={changeFilters} />
        </>
      }
    >
      <ContactList
        hasCallButtons
        search={{ query, ...filters }}
        empty={getEmptyState()}
        onSelect={openContact}
      />
    </Screen>
  );
};

export default ContactsScreen;
