import { type ReactElement, useEffect } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/base/AppText';
import { Touchable } from '@/components/base/Touchable';
import { useAnnouncement } from '@/components/base/useAnnouncement';
import { useToastStore } from '@/store/appContext';
import { GUTTER, MIN_TOUCH_SIZE, RADII, SPACING, TAB_BAR_HEIGHT } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 10_000;
/** Clears the tab bar and a pinned button. */
const BOTTOM_OFFSET = TAB_BAR_HEIGHT + 78;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const hideToast = useToastStore((state) => state.hideToast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hideToast, toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Animated.View
      entering={FadeInDown}
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }, !action && styles.passive]}
    >
      <AppText role="status" color="onFill" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="bodyStrong" color="toastAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.input,
    backgroundColor: colors.toastFill,
    boxShadow: shadows.thumb,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
  action: { alignItems: 'center', justifyContent: 'center', minWidth: MIN_TOUCH_SIZE },
}));
