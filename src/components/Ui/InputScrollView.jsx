import { useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView } from 'react-native';

const INPUT_MARGIN = 16;

/**
 * Scrolls the focused input into view when the keyboard shortens this view. Android does
 * that natively. iOS does it only on focus, before the resize, and not for multiline inputs.
 */
const IosScrollView = ({ ref, ...scrollViewProps }) => {
  const scrollViewRef = useRef(null);
  const focusedInputRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  useImperativeHandle(ref, () => scrollViewRef.current);

  const handleLayout = ({ nativeEvent: { layout } }) =>
    focusedInputRef.current?.measureLayout(
      scrollViewRef.current.getInnerViewRef(),
      (_left, top, _width, height) => {
        const y = top + height + INPUT_MARGIN - layout.height;
        if (y > scrollOffsetRef.current) {
          scrollViewRef.current?.scrollTo({ y });
        }
      },
    );

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={handleLayout}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onFocus={event => {
        // An input in a sheet must not scroll the screen behind it.
        event.stopPropagation();
        focusedInputRef.current = event.target;
      }}
      onBlur={() => {
        focusedInputRef.current = null;
      }}
      {...scrollViewProps}
    />
  );
};

const PlatformScrollView = Platform.select({
  ios: IosScrollView,
  default: ScrollView,
});

/** A ScrollView that passes taps through while the keyboard is open and keeps the focused input visible. */
const InputScrollView = props => (
  <PlatformScrollView
    keyboardShouldPersistTaps="handled"
    tabIndex={0}
    {...props}
  />
);

export default InputScrollView;
