import { useState } from 'react';
import { getRecipient } from '../../../../functions/domain/messages';
import { formatPhone } from '../../../../functions/domain/phones';
import { useContact } from '../../../services/api/contactsApi';

const CHANNEL_OPTIONS = [
  { value: 'email', label: 'Email', sendLabel: 'Send by email' },
  { value: 'sms', label: 'SMS', sendLabel: 'Send by SMS' },
];

/** Tracks the chosen `channel` among the `options` that reach the contact. */
export const useChannelChoice = contactId => {
  const { data: contact } = useContact(contactId);
  const [preferredChannel, setChannel] = useState(null);
  const options = CHANNEL_OPTIONS.filter(
    ({ value }) => contact && getRecipient(contact, value),
  );
  const option =
    options.find(({ value }) => value === preferredChannel) ?? options[0];
  if (!option) {
    return { options, channel: 'email', sendLabel: 'Send', recipient: '' };
  }
  return {
    options,
    channel: option.value,
    setChannel,
    sendLabel: option.sendLabel,
    recipient:
      option.value === 'sms' ? formatPhone(contact.phone) : contact.email,
  };
};
