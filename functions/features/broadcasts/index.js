import * as yup from 'yup';
import { idField } from '../../domain/fields.js';
import { publishBroadcast } from './publishBroadcast.js';
import { unpublishBroadcast } from './unpublishBroadcast.js';

export default {
  commands: {
    publishBroadcast: {
      // `changes` is validated by the broadcast schema, which needs the job and contact.
      schema: yup.object({ broadcastId: idField, changes: yup.mixed() }),
      run: publishBroadcast,
    },
    unpublishBroadcast: {
      schema: yup.object({ broadcastId: idField }),
      run: (transaction, { broadcastId }) =>
        unpublishBroadcast(transaction, broadcastId),
    },
  },
};
