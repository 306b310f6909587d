import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccountData } from '../../context/SessionContext';
import { colors } from '../../theme';
import Header from '../Header/Header';
import InputScrollView from './InputScrollView';
import SyncBanner from './SyncBanner';

// A separate component, so that losing focus does not re-render the screen's frame.
const FocusedSyncBanner = () => useIsFocused() && <SyncBanner />;

/**
 * The frame of every screen: safe areas, header, sync banner and keyboard avoidance.
 * `toolbar` is a white strip under the header; `footer` stays above the keyboard.
 */
const Screen = ({
  title,
  subtitle,
  headerAction,
  toolbar,
  footer,
  isScrollable = true,
  contentStyle,
  scrollRef,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isSignedIn = useAccountData() !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.root,
        { paddingTop: insets.top, paddingBottom: bottomInset },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        {title ? (
          <Header
            title={title}
            subtitle={subtitle}
            action={headerAction}
            isTab={isTab}
          />
        ) : null}
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        {isSignedIn && <FocusedSyncBanner />}
        {isScrollable ? (
          <InputScrollView
            ref={scrollRef}
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {children}
          </InputScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.card },
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { padding: 12, gap: 12 },
  toolbar: {
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  footer: {
    gap: 8,
    padding: 12,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});

export default Screen;
