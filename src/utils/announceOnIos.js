import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `text` through VoiceOver, which ignores `aria-live`. */
export const announceOnIos = text => {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    });
  }
};
