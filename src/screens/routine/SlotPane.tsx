import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FocusableContext } from '@/components/base/Touchable';
import { ANIMATION_DURATION_MS, SPACING } from '@/theme/metrics';
import { type Theme, ThemeContext } from '@/theme/theme';

interface SlotPaneProps {
  isActive: boolean;
  theme: Theme;
  children: ReactNode;
}

/**
 * Keeps one slot's content mounted while the other shows, so that the AM/PM toggle renders no
 * step. An inactive pane mounts after the first frame.
 */
export function SlotPane({ isActive, theme, children }: SlotPaneProps): ReactElement {
  const isAfterFirstRender = useDeferredValue(true, false);
  const isFocusable = useDeferredValue(isActive);
  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(isActive ? 1 : 0, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <Animated.View
      aria-hidden={!isActive}
      style={[styles.pane, isActive ? styles.active : styles.inactive, fade]}
    >
      <ThemeContext value={theme}>
        <FocusableContext value={isFocusable}>
          {(isActive || isAfterFirstRender) && children}
        </FocusableContext>
      </ThemeContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pane: { gap: SPACING.md },
  active: { flexGrow: 1 },
  // Unlike display: 'none', this keeps the native views and their layout.
  inactive: { height: 0, overflow: 'hidden' },
});
