import { formatDateTime } from '../../../../functions/domain/dates';
import { formatPhone } from '../../../../functions/domain/phones';

/** Returns the `title`, the `detail` and the badge's `label` and `tone` for a message's delivery state. */
export const describeDelivery = (message, timezone) => {
  const isEmail = message.channel === 'email';
  const recipient = isEmail ? message.to : formatPhone(message.to);
  const title = `${isEmail ? 'Email' : 'Text'} to ${recipient}`;
  const describe = (label, tone, detail) => ({ title, label, tone, detail });

  switch (message.status) {
    case 'sent':
      return describe(
        'Sent',
        'green',
        formatDateTime(message.sentAt, timezone),
      );
    case 'retrying':
      return describe(
        'Delayed',
        'amber',
        "It hasn't gone yet. We'll keep trying.",
      );
    case 'failed':
      return describe(
        'Not delivered',
        'red',
        `Check the customer's ${isEmail ? 'email address' : 'phone number'}.`,
      );
    case 'cancelled':
      return describe(
        'Not sent',
        'neutral',
        'It was cancelled before it went.',
      );
    case 'manual':
      return describe('Not sent yet', 'amber', 'Send it from your phone.');
    default:
      return message.dueAt > message.createdAt
        ? describe(
            'Scheduled',
            'blue',
            `Goes out ${formatDateTime(message.dueAt, timezone)}`,
          )
        : describe('Sending', 'blue', 'On its way.');
  }
};
