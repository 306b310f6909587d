import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import AppText from './AppText';

/** A label and its value, for a Panel. */
const DetailRow = ({ label, value, isTotal = false }) => (
  <View style={styles.row}>
    <AppText
      variant={isTotal ? 'section' : 'body'}
      color={isTotal ? colors.text : colors.secondaryText}
      style={styles.label}
    >
      {label}
    </AppText>
    <AppText
      selectable
      variant={isTotal ? 'section' : 'rowTitle'}
      color={isTotal ? colors.accent : colors.text}
      style={styles.value}
    >
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 16, paddingVertical: 12 },
  label: { maxWidth: '55%' },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});

export default DetailRow;
