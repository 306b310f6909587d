import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts } from '../../theme';
import FieldFrame from './FieldFrame';
import { getFieldState } from './getFieldState';
import { inputStyles } from './inputStyles';
import { useAutoFocus } from './useAutoFocus';
import { useFocusOnError } from './useFocusOnError';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const INPUT_PROPS_BY_KIND = {
  text: {},
  multiline: { multiline: true, textAlignVertical: 'top' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', ...VERBATIM },
  url: { inputMode: 'url', ...VERBATIM },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  password: VERBATIM,
};

/** `kind` chooses the keyboard. `accessory` is a control inside the box. Other props go to TextInput. */
const TextField = ({
  ref,
  form,
  name,
  label,
  kind = 'text',
  autoFocus = false,
  isRequired,
  hint,
  accessory,
  ...inputProps
}) => {
  const { value, error, setValue } = getFieldState(form, name);
  const inputRef = useRef(null);
  const focusesOnMount = useAutoFocus(inputRef, autoFocus);
  useFocusOnError(inputRef, form, name);
  useImperativeHandle(ref, () => inputRef.current);

  return (
    <FieldFrame label={label} isRequired={isRequired} hint={hint} error={error}>
      <View style={[inputStyles.box, error && inputStyles.invalid]}>
        <TextInput
          ref={inputRef}
          autoFocus={focusesOnMount}
          aria-label={label}
          value={value}
          onChangeText={setValue}
          placeholderTextColor={colors.secondaryText}
          style={[styles.input, kind === 'multiline' && styles.multiline]}
          {...INPUT_PROPS_BY_KIND[kind]}
          {...inputProps}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: 6,
    fontFamily: fonts.regular,
    fontSize: 14,
    color: colors.text,
  },
  multiline: { minHeight: 104, maxHeight: 220 },
});

export default TextField;
