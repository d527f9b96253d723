import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { useTheme } from '../theme';

/**
 * Scrolls the focused input and its label to the top once the keyboard is up. A tall sheet shrinks
 * above the keyboard, and iOS keeps its scroll offset, which can leave the input out of view.
 */
export function useScrollToFocusedInput() {
  const labelClearance = useTheme().sizes.target;
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - labelClearance) }),
      );
    });
    return () => subscription.remove();
  }, [labelClearance]);

  return { scrollViewRef, contentRef };
}
