import Toast from 'react-native-toast-message';
import { getUserMessage } from '../../functions/domain/errors';
import { announceOnIos } from './announceOnIos';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

const showNotice = (text, options) => {
  Toast.show({ type: 'notice', text1: text, ...options });
  announceOnIos(text);
};

/** `action` is an optional `{label, onPress}`. A toast is hidden by an open sheet or dialog. */
export const showToast = (text, action = undefined) =>
  showNotice(text, {
    props: { action },
    visibilityTime: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });

export const showErrorToast = error =>
  showNotice(getUserMessage(error), {
    props: { isError: true },
    visibilityTime: LONG_DURATION_MS,
  });
