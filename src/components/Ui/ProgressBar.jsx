import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import AppText from './AppText';

/** `progress` is a fraction from 0 to 1. */
const ProgressBar = ({ label, progress }) => {
  const percentage = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      <View style={styles.caption}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="secondary">{`${percentage}%`}</AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: 6, paddingVertical: 8 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  track: { borderRadius: 3, overflow: 'hidden', backgroundColor: colors.track },
  fill: { height: 6, backgroundColor: colors.accent },
});

export default ProgressBar;
