import { memo } from 'react';
import { formatPhoneOrEmail } from '../../../../functions/domain/contacts/details';
import AppText from '../../../components/Ui/AppText';
import Avatar from '../../../components/Ui/Avatar';
import Badge from '../../../components/Ui/Badge';
import PendingBadge from '../../../components/Ui/PendingBadge';
import Row from '../../../components/Ui/Row';
import WrappingRow from '../../../components/Ui/WrappingRow';
import { colors } from '../../../theme';
import { joinDetails } from '../../../utils/joinDetails';
import CallButton from './CallButton';
import { KIND_BADGES, getContactBadge } from './stageDisplay';

/** A list row. `excerpt` is the line that a search matched. `onSelect` gets the contact's id. */
const ContactCard = ({ contact, excerpt, hasCallButton, onSelect }) => {
  const badge = getContactBadge(contact);
  return (
    <Row
      isCard
      leading={<Avatar name={contact.name} />}
      action={hasCallButton && <CallButton contact={contact} />}
      onPress={() => onSelect(contact.id)}
    >
      <WrappingRow>
        <AppText variant="rowTitle" numberOfLines={2}>
          {contact.name}
        </AppText>
        {/* Most contacts are customers, so only the others are marked. */}
        {badge !== KIND_BADGES.customer && <Badge {...badge} />}
        <PendingBadge record={contact} />
      </WrappingRow>
      <AppText variant="secondary" numberOfLines={1}>
        {joinDetails(
          formatPhoneOrEmail(contact),
          contact.company || contact.town,
        )}
      </AppText>
      {excerpt ? (
        <AppText variant="secondary" color={colors.accent} numberOfLines={2}>
          {excerpt}
        </AppText>
      ) : null}
    </Row>
  );
};

export default memo(ContactCard);
