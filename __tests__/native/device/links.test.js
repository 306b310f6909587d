import { Linking } from 'react-native';
import { links } from '../../../src/services/device/links.js';

test.each([
  ['tel:+13035550100', "This device can't make calls."],
  ['mailto:pro@example.com', 'Set up an email app to send email.'],
  ['https://example.com', "That link couldn't be opened."],
])('openUrl rejects when no app handles %s', async (url, message) => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(false);

  await expect(links.openUrl(url)).rejects.toThrow(message);
});
