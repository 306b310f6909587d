import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';

/** The base of every control: a role, a thumb-sized target and pressed feedback. */
const Touchable = ({ role = 'button', disabled, style, ...pressableProps }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      (pressed || disabled) && styles.dimmed,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  dimmed: { opacity: 0.6 },
});

export default Touchable;
