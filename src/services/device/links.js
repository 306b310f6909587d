import { Linking, Platform } from 'react-native';
import { UserError } from '../../../functions/domain/errors';

const FAILURE_MESSAGES = {
  tel: "This device can't make calls.",
  sms: "This device can't send text messages.",
  mailto: 'Set up an email app to send email.',
};

// iOS asks before it dials, and `openURL` rejects when the user cancels.
const isCancelledCall = async url =>
  Platform.OS === 'ios' && url.startsWith('tel:') && Linking.canOpenURL(url);

export const links = {
  /** Returns true once the other app has opened, or false if the user cancels. */
  async openUrl(url) {
    try {
      await Linking.openURL(url);
      return true;
    } catch (cause) {
      if (await isCancelledCall(url)) {
        return false;
      }
      const [scheme] = url.split(':');
      const message =
        FAILURE_MESSAGES[scheme] ?? "That link couldn't be opened.";
      throw new UserError(message, 'failed-precondition', { cause });
    }
  },
};
