import { StyleSheet, View } from 'react-native';
import { tones } from '../../theme';
import AppText from './AppText';

/** `tone` is a key of the theme's `tones`. */
const Badge = ({ label, tone = 'neutral' }) => (
  <View style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
    <AppText variant="badge" color={tones[tone].text}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: { borderRadius: 6, paddingHorizontal: 8, paddingVertical: 3 },
});

export default Badge;
