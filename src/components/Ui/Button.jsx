import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, tones } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: colors.onAccent,
  danger: colors.onAccent,
  dangerTinted: colors.danger,
};

/** `variant` is primary, outline, tinted, dashed, link, danger or dangerTinted. */
const Button = ({
  label,
  icon: Icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  onPress,
  style,
  ...touchableProps
}) => {
  const color = LABEL_COLORS[variant] ?? colors.accent;
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.base, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {Icon && !isBusy && <Icon color={color} size={18} />}
      <AppText variant="rowTitle" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 8,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { minHeight: 48, backgroundColor: colors.accent },
  danger: { minHeight: 48, backgroundColor: colors.danger },
  outline: {
    minHeight: 48,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.card,
  },
  tinted: { backgroundColor: colors.accentTint },
  dangerTinted: { backgroundColor: tones.red.fill },
  dashed: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  link: { paddingHorizontal: 8 },
});

export default Button;
