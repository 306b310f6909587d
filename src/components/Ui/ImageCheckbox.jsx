import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import Touchable from './Touchable';

/** Makes the image in `children` a checkbox. */
const ImageCheckbox = ({ label, isSelected, onPress, children }) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={isSelected}
    onPress={() => onPress()}
  >
    {children}
    <View style={[styles.checkbox, isSelected && styles.checked]}>
      {isSelected && (
        <Check color={colors.onAccent} size={16} strokeWidth={3} />
      )}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  checkbox: {
    position: 'absolute',
    top: 5,
    right: 5,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 2,
    borderColor: colors.inputOutline,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.card, backgroundColor: colors.accent },
});

export default ImageCheckbox;
