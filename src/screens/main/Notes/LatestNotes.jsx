import { useState } from 'react';
import { useLatestNotes } from '../../../services/api/notesApi';
import NoteRow from './NoteRow';
import NoteSheet from './NoteSheet';

const LatestNotes = ({ job }) => {
  const notes = useLatestNotes(job);
  const [editedNote, setEditedNote] = useState(null);
  return (
    <>
      {notes.map(note => (
        <NoteRow
          key={note.id}
          note={note}
          onPress={() => setEditedNote(note)}
        />
      ))}
      {editedNote && (
        <NoteSheet note={editedNote} onClose={() => setEditedNote(null)} />
      )}
    </>
  );
};

export default LatestNotes;
