import { SYNCED_COLLECTIONS } from './collections.js';
import { isValidTimezone } from './dates.js';

const DEFAULT_TIMEZONE = SYNCED_COLLECTIONS.accounts.ownerFields.timezone;

/** Returns a usable time zone for `account`. The security rules can check only its form. */
export const getAccountTimezone = ({ timezone }) =>
  isValidTimezone(timezone) ? timezone : DEFAULT_TIMEZONE;
