import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import AppText from './AppText';

/** A circle with `icon`, or else the initial of `name`. */
const Avatar = ({ name = '', icon: Icon }) => (
  <View aria-hidden style={[styles.circle, Icon && styles.tinted]}>
    {Icon ? (
      <Icon color={colors.accent} size={20} />
    ) : (
      <AppText
        variant="section"
        color={colors.onAccent}
        allowFontScaling={false}
      >
        {Array.from(name)[0]?.toUpperCase()}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  tinted: { backgroundColor: colors.accentTint },
});

export default Avatar;
