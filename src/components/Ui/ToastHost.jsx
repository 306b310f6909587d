import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 84;

const renderNotice = ({
  text1,
  props: { action, isError },
  hide,
  isVisible,
}) =>
  isVisible ? (
    <View style={[styles.toast, isError && styles.error]}>
      <AppText
        role="alert"
        aria-live="polite"
        color={colors.onAccent}
        style={styles.text}
      >
        {text1}
      </AppText>
      {action ? (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText variant="section" color={colors.onAccent}>
            {action.label}
          </AppText>
        </Touchable>
      ) : null}
    </View>
  ) : null;

const TOAST_TYPES = { notice: renderNotice };

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_TYPES}
      type="notice"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    maxWidth: '92%',
    paddingHorizontal: 16,
    borderRadius: 10,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.danger },
  text: { flexShrink: 1, paddingVertical: 12 },
  action: { justifyContent: 'center' },
});

export default ToastHost;
