import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import PagedList from '../../../components/Ui/PagedList';
import { useContactHistory } from '../../../services/api/contactsApi';
import NoteConflictNotice from '../Notes/NoteConflictNotice';
import NoteSheet from '../Notes/NoteSheet';
import TimelineHeader from './TimelineHeader';
import TimelineItem from './TimelineItem';
import WorkCard from './WorkCard';

const HISTORY_HEADER_HEIGHT = 150;

const getItemType = item => item.collection;

/** The contact's totals and history. `header` and `footer` scroll with them. */
const ContactTimeline = ({ ref, contactId, header, footer }) => {
  const { timeline, noteConflicts, ...totals } =
    useContactHistory(contactId).data;
  const [chosenCollection, setChosenCollection] = useState(null);
  const [editedNote, setEditedNote] = useState(null);
  const listRef = useRef(null);
  const filteredItems = timeline.filter(
    item => item.collection === chosenCollection,
  );
  const isFiltered = filteredItems.length > 0;

  useImperativeHandle(ref, () => ({
    scrollToNewNote(isPinned) {
      const historyOffset =
        listRef.current.getFirstItemOffset() - HISTORY_HEADER_HEIGHT;
      setChosenCollection(null);
      listRef.current.scrollToOffset({
        offset: isPinned ? 0 : historyOffset,
        animated: false,
      });
    },
  }));

  return (
    <>
      <PagedList
        ref={listRef}
        list={{ rows: isFiltered ? filteredItems : timeline }}
        getItemType={getItemType}
        header={
          <>
            {noteConflicts.map(conflict => (
              <NoteConflictNotice key={conflict.version.id} {...conflict} />
            ))}
            {header}
            <WorkCard contactId={contactId} {...totals} />
            <TimelineHeader
              contactId={contactId}
              timeline={timeline}
              collection={isFiltered ? chosenCollection : null}
              onFilter={setChosenCollection}
            />
          </>
        }
        renderRow={item => (
          <TimelineItem
            collection={item.collection}
            record={item.record}
            isOtherVersion={noteConflicts.some(
              ({ version }) => version === item.record,
            )}
            onEditNote={setEditedNote}
          />
        )}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
      />
      {editedNote && (
        <NoteSheet note={editedNote} onClose={() => setEditedNote(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ footer: { paddingTop: 12 } });

export default ContactTimeline;
