import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A figure that opens its list. `isMain` fills it with the accent. */
const FigureTile = ({ label, value, isMain = false, onPress }) => (
  <Touchable
    aria-label={`${label}: ${value}`}
    onPress={() => onPress()}
    style={[styles.tile, isMain && styles.main]}
  >
    <AppText
      variant="heading"
      color={isMain ? colors.onAccent : colors.text}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {value}
    </AppText>
    <AppText
      variant="secondary"
      color={isMain ? colors.onAccent : colors.secondaryText}
    >
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    padding: 14,
    borderRadius: 16,
    backgroundColor: colors.card,
  },
  main: { flexGrow: 4, backgroundColor: colors.accent },
});

export default FigureTile;
