import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import {
  formatDetail,
  listAddresses,
  listEmails,
  listPhones,
} from '../../../../functions/domain/contacts/details';
import { formatPhone } from '../../../../functions/domain/phones';
import DetailRow from '../../../components/Ui/DetailRow';
import IconButton from '../../../components/Ui/IconButton';
import Panel from '../../../components/Ui/Panel';
import Row from '../../../components/Ui/Row';
import { useContactLinks } from '../../../hooks/useContactLinks';
import { useContactActions } from '../../../services/api/callsApi';
import { colors } from '../../../theme';
import { joinDetails } from '../../../utils/joinDetails';

const ICON_PROPS = { color: colors.accent, size: 18 };

/** Every phone, email and address of `contact`. One tap calls, writes or opens Maps. */
const ContactDetailsPanel = ({ contact }) => {
  const { callContact, textContact, emailContact } = useContactActions();
  const { openMaps } = useContactLinks();
  return (
    <Panel>
      {listPhones(contact).map(({ label, value }, index) => {
        const phoneText = formatPhone(value);
        return (
          <Row
            key={index}
            leading={<Phone {...ICON_PROPS} />}
            title={phoneText}
            subtitle={label}
            onPress={() => callContact(contact, value)}
            action={
              <IconButton
                label={`Message ${phoneText}`}
                icon={MessageSquare}
                onPress={() => textContact(contact, value)}
              />
            }
          />
        );
      })}
      {listEmails(contact).map(({ label, value }, index) => (
        <Row
          key={index}
          leading={<Mail {...ICON_PROPS} />}
          title={value}
          subtitle={label}
          onPress={() => emailContact(contact, value)}
        />
      ))}
      {listAddresses(contact).map(({ label, value, town }, index) => (
        <Row
          key={index}
          leading={<MapPin {...ICON_PROPS} />}
          title={value || town}
          subtitle={joinDetails(label, value && town)}
          onPress={() => openMaps(formatDetail({ value, town }))}
        />
      ))}
      {contact.town && !contact.address ? (
        <DetailRow label="Town" value={contact.town} />
      ) : null}
      {contact.source ? (
        <DetailRow label="Source" value={contact.source} />
      ) : null}
    </Panel>
  );
};

export default memo(ContactDetailsPanel);
