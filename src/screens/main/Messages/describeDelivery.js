import { formatDateTime } from '../../../../functions/domain/dates';
import { formatPhone } from '../../../../functions/domain/phones';

/** Returns the `title`, the `detail` and the badge's `label` and `tone` for a message's delivery state. */
export const describeDelivery = (message, timezone) => {
  const isEmail = message.channel === 'email';
  const recipient = isEmail ? message.to : formatPhone(message.to);
  const title = `${isEmail ? 'Email' : 'Text'} to ${recipient}`;
  const buildState = (label, tone, detail) => ({ title, label, tone, detail });

  switch (message.status) {
    case 'sent':
      return buildState(
        'Sent',
        'green',
        formatDateTime(message.sentAt, timezone),
      );
    case 'retrying':
      return buildState(
        'Delayed',
        'amber',
        "It hasn't gone yet. We'll keep trying.",
      );
    case 'failed':
      return buildState(
        'Not delivered',
        'red',
        `Check the customer's ${isEmail ? 'email address' : 'phone number'}.`,
      );
    case 'cancelled':
      return buildState(
        'Not sent',
        'neutral',
        'It was cancelled before it went.',
      );
    case 'manual':
      return buildState('Not sent yet', 'amber', 'Send it from your phone.');
    default:
      return message.dueAt > message.createdAt
        ? buildState(
            'Scheduled',
            'blue',
            `Goes out ${formatDateTime(message.dueAt, timezone)}`,
          )
        : buildState('Sending', 'blue', 'On its way.');
  }
};
