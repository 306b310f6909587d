import { addDays } from '../dates.js';

const QUOTE_VALIDITY_DAYS = 30;

export const getDefaultValidUntil = today =>
  addDays(today, QUOTE_VALIDITY_DAYS);

/** A sent quote is expired once `today` is past `validUntil`, even before the sweep stores that. */
export const getQuoteStatus = ({ status, validUntil }, today) =>
  status === 'sent' && validUntil < today ? 'expired' : status;
