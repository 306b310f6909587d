import { useState } from 'react';
import { StyleSheet } from 'react-native';
import PagedList from '../../../components/Ui/PagedList';
import { useContactHistory } from '../../../services/api/contactsApi';
import NoteConflictNotice from '../Notes/NoteConflictNotice';
import NoteSheet from '../Notes/NoteSheet';
import TimelineHeader from './TimelineHeader';
import TimelineItem from './TimelineItem';
import WorkCard from './WorkCard';

const getItemType = item => item.collection;

/** The contact's totals and history. `header` and `footer` scroll with them. */
const ContactTimeline = ({ contactId, header, footer }) => {
  const { timeline, noteConflicts, ...totals } =
    useContactHistory(contactId).data;
  const [collection, setCollection] = useState(null);
  const [editedNote, setEditedNote] = useState(null);
  const rows = collection
    ? timeline.filter(item => item.collection === collection)
    : timeline;

  return (
    <>
      <PagedList
        list={{ rows }}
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
              collection={collection}
              isEmpty={rows.length === 0}
              onFilter={setCollection}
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
        <NoteSheet
          contactId={contactId}
          note={editedNote}
          onClose={() => setEditedNote(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ footer: { paddingTop: 12 } });

export default ContactTimeline;
