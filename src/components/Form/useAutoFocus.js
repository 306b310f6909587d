import { useEffect } from 'react';
import { Keyboard, Platform } from 'react-native';

const ANDROID_FOCUS_DELAY_MS = 300;

/**
 * Returns the `autoFocus` prop for the TextInput at `inputRef`. Android focuses after a delay
 * instead: it opens no keyboard until a new modal's window has focus, and a keyboard that stays
 * open from the previous screen sends no event to the new KeyboardAvoidingView.
 */
export const useAutoFocus = (inputRef, autoFocus) => {
  const isDelayed = autoFocus && Platform.OS === 'android';

  useEffect(() => {
    if (isDelayed) {
      Keyboard.dismiss();
      const timer = setTimeout(
        () => inputRef.current?.focus(),
        ANDROID_FOCUS_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [inputRef, isDelayed]);

  return autoFocus && !isDelayed;
};
