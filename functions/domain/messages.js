import { isValidEmail } from './fields.js';
import { getDialableNumber } from './phones.js';

/** Returns the address or number at which `channel` reaches `contact`, or ''. */
export const getRecipient = (contact, channel) => {
  if (channel === 'sms') {
    return getDialableNumber(contact.phone);
  }
  return isValidEmail(contact.email) ? contact.email : '';
};

/** Returns the channel of automatic messages to `contact`, or null when none reaches them. */
export const getDefaultChannel = contact =>
  ['email', 'sms'].find(channel => getRecipient(contact, channel)) ?? null;
