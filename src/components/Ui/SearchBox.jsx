import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE, colors, fonts } from '../../theme';
import AppIcon from './AppIcon';
import IconButton from './IconButton';

const MAX_QUERY_LENGTH = 200;

/** `action` is an optional control beside the box. */
const SearchBox = ({ value, onChangeText, placeholder = 'Search', action }) => (
  <View style={styles.row}>
    <View style={styles.box}>
      <AppIcon icon={Search} color={colors.secondaryText} size={18} />
      <TextInput
        aria-label="Search"
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value ? (
        <IconButton label="Clear" icon={X} onPress={() => onChangeText('')} />
      ) : null}
    </View>
    {action}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: 8,
    backgroundColor: colors.page,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    fontFamily: fonts.regular,
    fontSize: 14,
    color: colors.text,
  },
});

export default SearchBox;
