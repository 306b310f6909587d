import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import AppText from '../Ui/AppText';

/** The label above a control, and its error or `hint` beneath. */
const FieldFrame = ({
  label,
  isRequired = false,
  hint,
  error,
  style,
  children,
}) => (
  <View style={[styles.frame, style]}>
    <AppText variant="label" aria-hidden>
      {label}
      {isRequired && <AppText color={colors.danger}> *</AppText>}
    </AppText>
    {children}
    {error ? (
      <AppText
        role="alert"
        aria-live="polite"
        variant="secondary"
        color={colors.danger}
      >
        {error}
      </AppText>
    ) : null}
    {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
  </View>
);

const styles = StyleSheet.create({ frame: { gap: 4 } });

export default FieldFrame;
