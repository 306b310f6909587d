import Pin from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import AppText from '../../../components/Ui/AppText';
import Panel from '../../../components/Ui/Panel';
import PendingBadge from '../../../components/Ui/PendingBadge';
import Row from '../../../components/Ui/Row';
import { usePinnedNotes } from '../../../services/api/notesApi';
import { tones } from '../../../theme';
import NoteSheet from './NoteSheet';

/** A Panel of the contact's pinned notes; nothing when there are none. */
const PinnedNotes = ({ contactId }) => {
  const notes = usePinnedNotes(contactId);
  const [editedNote, setEditedNote] = useState(null);
  return (
    <>
      {notes.length > 0 && (
        <Panel>
          {notes.map(note => (
            <Row
              key={note.id}
              leading={<Pin color={tones.amber.text} size={18} />}
              trailing={note.pending && <PendingBadge record={note} />}
              onPress={() => setEditedNote(note)}
            >
              <AppText variant="rowTitle">{note.body}</AppText>
            </Row>
          ))}
        </Panel>
      )}
      {editedNote && (
        <NoteSheet note={editedNote} onClose={() => setEditedNote(null)} />
      )}
    </>
  );
};

export default PinnedNotes;
