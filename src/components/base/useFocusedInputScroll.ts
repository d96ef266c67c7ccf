import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput, type View } from 'react-native';

import { SPACING } from '@/theme/metrics';

interface FocusedInputScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
}

/**
 * Scrolls the focused input and its label to the top once the keyboard is open. iOS does not
 * scroll by itself when KeyboardAvoidingView shrinks the scroll view.
 */
export function useFocusedInputScroll(isEnabled: boolean): FocusedInputScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // The declared return type omits null, which it returns when no input has focus.
      const input = TextInput.State.currentlyFocusedInput() as View | null;
      if (!input || !contentRef.current) return;
      input.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - 2 * SPACING.xxl) });
      });
    });
    return () => subscription.remove();
  }, [isEnabled]);

  return { scrollViewRef, contentRef };
}
