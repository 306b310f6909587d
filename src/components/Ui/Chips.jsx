import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/**
 * Round choices. `options` is `[{value, label}]`; an array `value` selects several.
 * They wrap, or with `isScrollable` stay on one line.
 */
const Chips = ({ label, options, value, onSelect, isScrollable = false }) => {
  const isMultiple = Array.isArray(value);
  const chips = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, !isScrollable && styles.wrapping]}
    >
      {options.map(option => {
        const isSelected = isMultiple
          ? value.includes(option.value)
          : value === option.value;
        return (
          <Touchable
            key={option.label}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? colors.onAccent : colors.text}
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  return isScrollable ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  group: { flexDirection: 'row', columnGap: 8 },
  wrapping: { flexWrap: 'wrap' },
  target: { justifyContent: 'center', flexShrink: 1 },
  chip: {
    alignItems: 'center',
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});

export default Chips;
