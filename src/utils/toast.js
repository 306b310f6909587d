import Toast from 'react-native-toast-message';
import { getUserMessage } from '../../functions/domain/errors';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

/** `action` is an optional `{label, onPress}`. A toast is hidden by an open sheet or dialog. */
export const showToast = (text, action = undefined) =>
  Toast.show({
    type: 'notice',
    text1: text,
    props: { action },
    visibilityTime: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });

export const showErrorToast = error =>
  Toast.show({
    type: 'notice',
    text1: getUserMessage(error),
    props: { isError: true },
    visibilityTime: LONG_DURATION_MS,
  });
