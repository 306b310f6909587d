import { useState } from 'react';
import { useLatestNotes } from '../../../services/api/jobsApi';
import NoteRow from '../Notes/NoteRow';
import NoteSheet from '../Notes/NoteSheet';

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
        <NoteSheet
          contactId={job.contactId}
          note={editedNote}
          onClose={() => setEditedNote(null)}
        />
      )}
    </>
  );
};

export default LatestNotes;
