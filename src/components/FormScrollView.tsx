import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type HostInstance, type ScrollViewProps } from 'react-native';

/** Leaves room for the error or hint below a field. */
const FIELD_MARGIN = 48;

/**
 * A scroll view that brings its focused field into view once the keyboard is open. React Native
 * shrinks the frame for the keyboard, and on iOS leaves the scroll position as it was.
 */
export function FormScrollView(props: Omit<ScrollViewProps, 'onScroll' | 'onFocus' | 'onBlur'>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const focusedFieldRef = useRef<HostInstance>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      focusedFieldRef.current?.measureInWindow((_fieldLeft, fieldTop, _fieldWidth, fieldHeight) => {
        scrollView?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
          const hiddenHeight = fieldTop + fieldHeight + FIELD_MARGIN - (top + height);
          // A field that is taller than the frame keeps its first line in view.
          const distance = Math.min(hiddenHeight, fieldTop - top);
          if (distance > 0) scrollView.scrollTo({ y: scrollOffsetRef.current + distance });
        });
      });
    });
    return () => {
      subscription.remove();
    };
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      onFocus={(event) => {
        // A sheet's events also bubble to the screen that renders it, which must not scroll.
        event.stopPropagation();
        focusedFieldRef.current = event.target;
      }}
      onBlur={() => {
        focusedFieldRef.current = null;
      }}
      {...props}
    />
  );
}
