import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../../theme';

/** `variant` is a key of the theme's `typography`. */
const AppText = ({ variant = 'body', color, style, ...textProps }) => (
  <Text
    style={[styles.base, styles[variant], color && { color }, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  base: { color: colors.text },
  ...typography,
});

export default AppText;
