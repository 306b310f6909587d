import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones } from '../../theme';
import { announceOnIos } from '../../utils/announceOnIos';
import AppText from './AppText';
import Touchable from './Touchable';

/** `action` is an optional `{label, onPress}`. */
const Banner = ({ text, tone = 'amber', action, style }) => {
  useEffect(() => {
    if (tone === 'red') {
      announceOnIos(text);
    }
  }, [text, tone]);

  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].fill }, style]}>
      <AppText
        role={tone === 'red' ? 'alert' : 'status'}
        aria-live="polite"
        color={tones[tone].text}
        style={styles.text}
      >
        {text}
      </AppText>
      {action ? (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText
            variant="rowTitle"
            color={tones[tone].text}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: 10,
    paddingHorizontal: 14,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: { justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});

export default Banner;
