import { formatPhone } from '../../../../functions/domain/phones';
import { formatCount } from '../../../../functions/domain/text';
import { joinDetails } from '../../../utils/joinDetails';

const NOUNS_BY_COLLECTION = {
  notes: 'note',
  jobs: 'job',
  quotes: 'quote',
  invoices: 'invoice',
  webRequests: 'web request',
  photos: 'photo',
  broadcasts: 'broadcast',
};

/** Returns "2 notes, 1 job and 1 quote" for the data of `useHistoryCounts`, or ''. */
export const describeHistory = counts =>
  Object.entries(NOUNS_BY_COLLECTION)
    .filter(([collection]) => counts[collection] > 0)
    .map(([collection, noun]) => formatCount(counts[collection], noun))
    .join(', ')
    .replace(/^(.*), /, '$1 and ');

export const describeContact = ({ company, phone, email, address, town }) =>
  joinDetails(formatPhone(phone), email, company, address || town);
