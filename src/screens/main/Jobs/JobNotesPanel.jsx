import { useState } from 'react';
import { formatDateTime } from '../../../../functions/domain/dates';
import AppText from '../../../components/Ui/AppText';
import Panel from '../../../components/Ui/Panel';
import PendingBadge from '../../../components/Ui/PendingBadge';
import Row from '../../../components/Ui/Row';
import { useAccount } from '../../../context/AccountContext';
import { useLatestNotes } from '../../../services/api/jobsApi';
import NoteSheet from '../Notes/NoteSheet';

const JobNotesPanel = ({ job }) => {
  const { timezone } = useAccount();
  const notes = useLatestNotes(job);
  const [editedNote, setEditedNote] = useState(null);
  return (
    <>
      {notes.length > 0 && (
        <Panel title="Latest notes">
          {notes.map(note => (
            <Row
              key={note.id}
              subtitle={formatDateTime(note.createdAt, timezone)}
              trailing={<PendingBadge record={note} />}
              onPress={() => setEditedNote(note)}
            >
              <AppText numberOfLines={4}>{note.body}</AppText>
            </Row>
          ))}
        </Panel>
      )}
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

export default JobNotesPanel;
