import { useMutation } from '@tanstack/react-query';
import { UserError } from '../../../functions/domain/errors';
import { useContactLinks } from '../../hooks/useContactLinks';
import { showErrorToast } from '../../utils/toast';
import { useCommand } from './recordMutations';
import { useRecordsBy } from './recordQueries';

// A text can be sent with no data connection, so "try again" would invite a second one.
const UNRECORDED_TEXT_MESSAGE =
  "Curbcard couldn't be reached, so this text still shows as not sent.";

/** Returns the newest message about the record with `recordId`, or null. */
export const useLatestMessage = recordId =>
  useRecordsBy('messages', 'recordId', recordId).data[0] ?? null;

/** `data` is the texts that wait for the Pro to send them, newest first. */
export const useManualTexts = () =>
  useRecordsBy('messages', 'status', 'manual');

/**
 * Takes a message, opens the phone's Messages with the text and records it
 * as sent. A failure is shown as a toast and leaves the message waiting.
 */
export const useSendManualText = () => {
  const { sendText } = useContactLinks();
  const { mutateAsync } = useCommand('resolveManualMessage');
  return useMutation({
    mutationFn: async ({ id, to, manualText }) => {
      if (await sendText(to, manualText)) {
        await mutateAsync({ messageId: id, status: 'sent' }).catch(() =>
          showErrorToast(new UserError(UNRECORDED_TEXT_MESSAGE)),
        );
      }
    },
  });
};

/** Returns `async (message)`, which closes a waiting text without sending it. */
export const useDismissManualText = () => {
  const { mutateAsync } = useCommand('resolveManualMessage');
  return ({ id }) => mutateAsync({ messageId: id, status: 'cancelled' });
};
