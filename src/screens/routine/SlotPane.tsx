import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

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
  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(isActive ? 1 : 0, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <Animated.View style={[isActive ? styles.active : styles.inactive, fade]}>
      <ThemeContext value={theme}>{(isActive || isAfterFirstRender) && children}</ThemeContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  active: { flexGrow: 1, gap: SPACING.md },
  inactive: { display: 'none' },
});
