import { type ReactElement, useRef } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADII, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay, type OverlayProps } from './Overlay';

interface DialogProps extends Omit<OverlayProps, 'onShow'> {
  icon?: IconName;
  message?: string;
  /** Stacked from top to bottom, the main action first. */
  actions: ButtonProps[];
}

export function Dialog({
  isVisible,
  onClose,
  title,
  icon,
  message,
  actions,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);

  /** The keyboard shrinks the scroll view, and a dialog's input is its last child. */
  function revealFocusedInput(): void {
    if (Keyboard.isVisible()) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <Overlay
      isVisible={isVisible}
      onClose={onClose}
      title={title}
      style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}
    >
      <View style={styles.dialog}>
        <ScrollView
          ref={scrollViewRef}
          onLayout={revealFocusedInput}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {icon && <IconTile icon={icon} size={48} />}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message && <AppText color="textSecondary">{message}</AppText>}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', padding: GUTTER },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.xxl, paddingBottom: SPACING.xl },
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.xxl, paddingBottom: SPACING.lg },
}));
