import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { GUTTER, RADII, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';

const CLOSE_DRAG_DISTANCE = 80;

interface SheetProps extends OverlayProps {
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Replaces the visible title. The children then bring a heading. */
  illustration?: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      isVisible={props.isVisible}
      onClose={props.onClose}
      onShow={props.onShow}
      title={props.title}
      style={[styles.frame, { paddingTop: insets.top + SPACING.xxl }]}
    >
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  isVisible,
  onClose,
  title,
  illustration,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hiddenOffset = useWindowDimensions().height / 2;
  const offset = useSharedValue(hiddenOffset);
  const panelPosition = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : hiddenOffset));
  }, [hiddenOffset, isVisible, offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onChange(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0));
      if (translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <Animated.View
      style={[styles.panel, { paddingBottom: Math.max(insets.bottom, SPACING.md) }, panelPosition]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.grabber} />
          {illustration ? (
            <View style={styles.illustration}>{illustration}</View>
          ) : (
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
          )}
          <IconButton
            icon="close"
            label="Close"
            color="textSecondary"
            onPress={onClose}
            style={[styles.close, Boolean(illustration) && styles.closeOnIllustration]}
          />
        </View>
      </GestureDetector>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.switchTrack,
  },
  title: { paddingVertical: 14, paddingLeft: GUTTER, paddingRight: 56 },
  illustration: { paddingTop: SPACING.md, paddingBottom: SPACING.lg, paddingHorizontal: GUTTER },
  close: { position: 'absolute', top: SPACING.lg, right: SPACING.sm },
  closeOnIllustration: { top: SPACING.xxl, right: GUTTER },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
  footer: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingHorizontal: GUTTER },
}));
