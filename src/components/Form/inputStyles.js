import { StyleSheet } from 'react-native';
import { colors } from '../../theme';

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderWidth: 1.5,
    borderRadius: 8,
    borderColor: colors.inputOutline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
});
