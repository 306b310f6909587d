import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { StyleSheet, TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE, colors, fonts } from '../../theme';
import Banner from '../Ui/Banner';
import IconButton from '../Ui/IconButton';
import { getFieldState } from './getFieldState';

/** A chat input that submits `form`. */
const MessageComposer = ({ form, name }) => {
  const { value, error, setValue } = getFieldState(form, name);
  const errorText = error ?? form.status;
  return (
    <>
      {errorText ? <Banner tone="red" text={errorText} /> : null}
      <View style={styles.row}>
        <TextInput
          aria-label="Message"
          multiline
          value={value}
          onChangeText={setValue}
          readOnly={form.isSubmitting}
          placeholder="Write a message"
          placeholderTextColor={colors.secondaryText}
          style={styles.input}
        />
        <IconButton
          label="Send"
          icon={SendHorizontal}
          variant="primary"
          disabled={form.isSubmitting || value.trim() === ''}
          onPress={form.submitForm}
          style={styles.button}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 12,
    borderRadius: 22,
    backgroundColor: colors.page,
    fontFamily: fonts.regular,
    fontSize: 14,
    color: colors.text,
  },
  button: { borderRadius: MIN_TOUCH_SIZE / 2 },
});

export default MessageComposer;
