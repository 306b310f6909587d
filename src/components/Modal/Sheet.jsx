import X from 'lucide-react-native/icons/x';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import AppText from '../Ui/AppText';
import IconButton from '../Ui/IconButton';
import InputScrollView from '../Ui/InputScrollView';

const SLIDE_DURATION_MS = 180;

/**
 * A bottom sheet, open while it is mounted. With `isScrollable={false}` it takes
 * its full height and has no padding, for a PagedList.
 */
const Sheet = ({
  title,
  onClose,
  toolbar,
  footer,
  isScrollable = true,
  children,
}) => {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      isVisible
      aria-label={title}
      statusBarTranslucent
      animationInTiming={SLIDE_DURATION_MS}
      backdropOpacity={1}
      backdropColor={colors.backdrop}
      onBackButtonPress={onClose}
      onBackdropPress={onClose}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            !isScrollable && styles.fill,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              aria-level={1}
              variant="title"
              numberOfLines={2}
              style={styles.fill}
            >
              {title}
            </AppText>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </View>
          {toolbar ? <View style={styles.bar}>{toolbar}</View> : null}
          {isScrollable ? (
            <InputScrollView contentContainerStyle={styles.content}>
              {children}
            </InputScrollView>
          ) : (
            <View style={styles.list}>{children}</View>
          )}
          {footer ? <View style={styles.bar}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    maxHeight: '95%',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  list: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 24,
    paddingRight: 12,
    paddingTop: 14,
  },
  content: { gap: 12, paddingHorizontal: 24, paddingVertical: 12 },
  bar: { gap: 8, paddingHorizontal: 24, paddingTop: 8, paddingBottom: 16 },
});

export default Sheet;
