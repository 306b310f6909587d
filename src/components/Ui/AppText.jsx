import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../../theme';

// WCAG asks for 200%. At iOS's largest size, 357%, the header and footer would fill the screen.
const MAX_FONT_SCALE = 2;

/** `variant` is a key of the theme's `typography`. */
const AppText = ({ variant = 'body', color, style, ...textProps }) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[styles.base, styles[variant], color && { color }, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  base: { color: colors.text },
  ...typography,
});

export default AppText;
