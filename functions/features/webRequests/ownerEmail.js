import { formatDateTime } from '../../domain/dates.js';
import { formatPhone, getDialableNumber } from '../../domain/phones.js';

const describeSubmission = ({ kind, name, start }, timezone, knownContact) => {
  if (kind === 'booking') {
    return {
      subject: `Booking request from ${name}`,
      summary: `${name} asked for ${formatDateTime(start, timezone)}. Open Curbcard to confirm or decline.`,
    };
  }
  return {
    subject: knownContact ? `New request from ${name}` : `New lead: ${name}`,
    summary: `${name} sent a request from your web page and is waiting to hear back.`,
  };
};

/** Returns the content of the email that tells the Pro about `submission`. */
export const buildOwnerEmail = (
  { account, settings },
  submission,
  knownContact,
) => {
  const { subject, summary } = describeSubmission(
    submission,
    account.timezone,
    knownContact,
  );
  const phone = formatPhone(submission.phone);
  const details = Object.entries({
    Phone: phone,
    Email: submission.email,
    Address: submission.address,
    Town: submission.town,
    'Sent from': `${settings.siteUrl}${submission.pagePath}`,
  })
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
  return {
    subject,
    paragraphs: [summary, submission.message, details].filter(Boolean),
    action: phone
      ? { label: 'Call back', url: `tel:${getDialableNumber(phone)}` }
      : null,
  };
};
