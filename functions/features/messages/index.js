import * as yup from 'yup';
import { idField } from '../../domain/fields.js';
import { deliverDueMessages, updateMessage } from './deliverMessage.js';

/** Closes a "Text this" message that the Pro sent from the phone or dismissed. */
const resolveManualMessage = {
  schema: yup.object({
    messageId: idField,
    status: yup.string().oneOf(['sent', 'cancelled']).required(),
  }),
  async run(transaction, { messageId, status }) {
    const message = await transaction.getRecord('messages', messageId);
    if (message.status === 'manual') {
      await updateMessage(transaction, message, {
        status,
        manualText: '',
        sentAt: status === 'sent' ? transaction.now : null,
      });
    }
  },
};

export default {
  commands: { resolveManualMessage },
  sweepTasks: [deliverDueMessages],
};
