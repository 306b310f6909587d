import { Linking } from 'react-native';
import { UserError } from '../../../functions/domain/errors';

const FAILURE_MESSAGES = {
  tel: "This device can't make calls.",
  sms: "This device can't send text messages.",
  mailto: 'Set up an email app to send email.',
};

export const links = {
  async openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch (cause) {
      const [scheme] = url.split(':');
      const message =
        FAILURE_MESSAGES[scheme] ?? "That link couldn't be opened.";
      throw new UserError(message, 'failed-precondition', { cause });
    }
  },
};
