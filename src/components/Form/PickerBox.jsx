import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import AppText from '../Ui/AppText';
import IconButton from '../Ui/IconButton';
import Touchable from '../Ui/Touchable';
import FieldFrame from './FieldFrame';
import { inputStyles } from './inputStyles';

/** Looks like an input and opens a picker. With `onClear`, a chosen value can be removed. */
const PickerBox = ({
  label,
  text,
  placeholder = 'Choose',
  icon: Icon = ChevronDown,
  error,
  onPress,
  onClear,
  ...frameProps
}) => {
  const handlePress = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <FieldFrame label={label} error={error} {...frameProps}>
      <View style={[inputStyles.box, error && inputStyles.invalid]}>
        <Touchable
          aria-label={`${label}: ${text || placeholder}`}
          onPress={handlePress}
          style={styles.button}
        >
          <AppText
            color={text ? colors.text : colors.secondaryText}
            numberOfLines={2}
            style={styles.text}
          >
            {text || placeholder}
          </AppText>
          <Icon color={colors.secondaryText} size={18} />
        </Touchable>
        {onClear && text ? (
          <IconButton label={`Clear ${label}`} icon={X} onPress={onClear} />
        ) : null}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
  },
  text: { flex: 1 },
});

export default PickerBox;
