import { useEffect, useRef } from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

import { spacing } from '../styles/tokens';

/** Leaves room for the error under a field. */
const INPUT_MARGIN = spacing.xxl;

/**
 * Returns `ScrollView` props that scroll the focused input into view once the keyboard has shrunk
 * the scroll view. iOS does not do that for a multiline input.
 */
export function useFocusedInputScroll() {
  const ref = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const hasFocusRef = useRef(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = ref.current;
      if (!scrollView || !hasFocusRef.current) return;
      scrollView.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
        TextInput.State.currentlyFocusedInput()?.measureInWindow(
          (_inputX, inputTop, _inputWidth, inputHeight) => {
            const overflow = inputTop + inputHeight + INPUT_MARGIN - (top + height);
            if (overflow > 0) scrollView.scrollTo({ y: scrollOffsetRef.current + overflow });
          },
        );
      });
    });
    return () => subscription.remove();
  }, []);

  return {
    ref,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
    // Focus events bubble, so these tell whether the focused input is inside this scroll view.
    onFocus: () => {
      hasFocusRef.current = true;
    },
    onBlur: () => {
      hasFocusRef.current = false;
    },
  };
}
