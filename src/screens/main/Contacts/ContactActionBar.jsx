import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import ActionBar from '../../../components/Ui/ActionBar';
import { useContactActions } from '../../../services/api/callsApi';
import NoteSheet from '../Notes/NoteSheet';

const ContactActionBar = ({ contact, onNoteSaved }) => {
  const { callContact, textContact, emailContact } = useContactActions();
  const [isAddingNote, setIsAddingNote] = useState(false);
  const contactActions = contact.phone
    ? [
        { label: 'Call', icon: Phone, onPress: () => callContact(contact) },
        {
          label: 'Message',
          icon: MessageSquare,
          onPress: () => textContact(contact),
        },
      ]
    : [{ label: 'Email', icon: Mail, onPress: () => emailContact(contact) }];
  return (
    <>
      <ActionBar
        actions={[
          ...contactActions,
          {
            label: 'Add note',
            icon: StickyNote,
            onPress: () => setIsAddingNote(true),
          },
        ]}
      />
      {isAddingNote && (
        <NoteSheet
          contactId={contact.id}
          onSaved={onNoteSaved}
          onClose={() => setIsAddingNote(false)}
        />
      )}
    </>
  );
};

export default ContactActionBar;
