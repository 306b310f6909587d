import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import AppIcon from './AppIcon';
import Touchable from './Touchable';

/** `variant` is plain, outline, tinted or primary. `label` is the accessible name. */
const IconButton = ({
  label,
  icon,
  variant = 'plain',
  onPress,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    onPress={() => onPress()}
    style={[styles.base, styles[variant], style]}
    {...touchableProps}
  >
    <AppIcon
      icon={icon}
      size={20}
      color={variant === 'primary' ? colors.onAccent : colors.accent}
    />
  </Touchable>
);

const styles = StyleSheet.create({
  base: { alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  outline: { borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.accentTint },
  primary: { backgroundColor: colors.accent },
});

export default IconButton;
