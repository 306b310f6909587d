import Pencil from 'lucide-react-native/icons/pencil';
import { useRef } from 'react';
import Banner from '../../../components/Ui/Banner';
import IconButton from '../../../components/Ui/IconButton';
import MissingRecordScreen from '../../../components/Ui/MissingRecordScreen';
import PendingBadge from '../../../components/Ui/PendingBadge';
import Screen from '../../../components/Ui/Screen';
import { useContact } from '../../../services/api/contactsApi';
import { useIsFilled } from '../../../services/api/syncApi';
import { joinDetails } from '../../../utils/joinDetails';
import ContactRemovalActions from '../Duplicates/ContactRemovalActions';
import PinnedNotes from '../Notes/PinnedNotes';
import ContactActionBar from './ContactActionBar';
import ContactDetailsPanel from './ContactDetailsPanel';
import ContactTimeline from './ContactTimeline';
import LeadCard from './LeadCard';
import { KIND_BADGES } from './stageDisplay';

const ContactDetailScreen = ({ navigation, route }) => {
  const { contactId } = route.params;
  const { data: contact } = useContact(contactId);
  const isFilled = useIsFilled();
  const timelineRef = useRef(null);
  if (!contact) {
    return <MissingRecordScreen title="Contact" />;
  }
  return (
    <Screen
      title={contact.name}
      subtitle={joinDetails(
        KIND_BADGES[contact.kind].label,
        contact.archived && 'Archived',
        contact.company,
      )}
      headerAction={
        <>
          <PendingBadge record={contact} />
          <IconButton
            label="Edit"
            icon={Pencil}
            variant="outline"
            onPress={() => navigation.navigate('ContactForm', { contactId })}
          />
        </>
      }
      footer={
        <ContactActionBar
          contact={contact}
          onNoteSaved={({ pinned }) =>
            timelineRef.current.scrollToNewNote(pinned)
          }
        />
      }
      isScrollable={false}
    >
      <ContactTimeline
        ref={timelineRef}
        contactId={contactId}
        header={
          <>
            {!isFilled && (
              <Banner tone="blue" text="Still loading their history." />
            )}
            <PinnedNotes contactId={contactId} />
            <LeadCard contact={contact} />
            <ContactDetailsPanel contact={contact} />
          </>
        }
        footer={<ContactRemovalActions contact={contact} />}
      />
    </Screen>
  );
};

export default ContactDetailScreen;
