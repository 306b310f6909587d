import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import AppText from './AppText';
import Button from './Button';

/** `action` is the props of an optional Button. */
const EmptyState = ({ icon: Icon, title, message, action }) => (
  <View style={styles.container}>
    <View style={styles.icon}>
      <Icon color={colors.accent} size={28} />
    </View>
    <AppText variant="section" style={styles.centered}>
      {title}
    </AppText>
    <AppText color={colors.secondaryText} style={styles.centered}>
      {message}
    </AppText>
    {action ? <Button style={styles.button} {...action} /> : null}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 32,
  },
  icon: {
    padding: 18,
    marginBottom: 4,
    borderRadius: 32,
    backgroundColor: colors.accentTint,
  },
  centered: { textAlign: 'center', maxWidth: '100%' },
  button: { marginTop: 8, paddingHorizontal: 20 },
});

export default EmptyState;
