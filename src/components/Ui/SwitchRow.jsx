import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** The whole row is the switch, so that it can be hit with a gloved thumb. */
const SwitchRow = ({ label, hint, value, onChange }) => (
  <Touchable
    role="switch"
    aria-label={label}
    aria-checked={value}
    accessibilityHint={hint}
    onPress={() => onChange(!value)}
    style={styles.row}
  >
    <View style={styles.text}>
      <AppText variant="rowTitle">{label}</AppText>
      {hint ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    backgroundColor: colors.inputOutline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.card,
  },
});

export default SwitchRow;
