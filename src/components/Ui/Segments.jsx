import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** `options` is `[{value, label}]`. */
const Segments = ({ label, options, value, onSelect }) => (
  <View role="radiogroup" aria-label={label} style={styles.track}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onSelect(option.value)}
          style={[styles.segment, isSelected && styles.selected]}
        >
          <AppText
            variant="label"
            color={isSelected ? colors.text : colors.secondaryText}
          >
            {option.label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: 10,
    padding: 2,
    backgroundColor: colors.track,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
  selected: { backgroundColor: colors.card },
});

export default Segments;
