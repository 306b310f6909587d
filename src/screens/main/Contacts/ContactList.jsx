import { useEffect, useRef } from 'react';
import Banner from '../../../components/Ui/Banner';
import PagedList from '../../../components/Ui/PagedList';
import {
  useContactSearch,
  useExcerptFinder,
} from '../../../services/api/searchApi';
import ContactCard from './ContactCard';

// A keystroke replaces every rendered row, pooled ones included, so few are kept off screen.
const SEARCH_LIST_PROPS = { drawDistance: 30 };
const MAX_POOLED_ROW_COUNT = 1;

/** The contacts that match `search`; see `useContactSearch`. Rows re-render unless `onSelect` is stable. */
const ContactList = ({ search, empty, hasCallButtons = false, onSelect }) => {
  const list = useContactSearch(search);
  const getExcerpt = useExcerptFinder(search.query);
  const listRef = useRef(null);

  const searchKey = JSON.stringify(search);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  return (
    <PagedList
      ref={listRef}
      list={list}
      maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
      {...(search.query !== '' && SEARCH_LIST_PROPS)}
      header={
        list.isPartial && (
          <Banner
            tone="blue"
            text="Still loading your contacts. More results may appear."
          />
        )
      }
      empty={!list.isPartial && empty}
      renderRow={contact => (
        <ContactCard
          contact={contact}
          excerpt={getExcerpt(contact)}
          hasCallButton={hasCallButtons}
          onSelect={onSelect}
        />
      )}
    />
  );
};

export default ContactList;
