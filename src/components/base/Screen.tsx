import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { useFocusedInputScroll } from './useFocusedInputScroll';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Pinned above the home bar, the tab bar and the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything, including the status bar. */
  background?: ReactNode;
  /** False when the children bring their own list. They then also own the gutter. */
  isScrollable?: boolean;
  /** True on a tab, where the tab bar covers the bottom inset. */
  isTab?: boolean;
  /** True when the children include text inputs, other than in a dialog or sheet. */
  hasInputs?: boolean;
}

/** Owns the safe areas, the keyboard and scrolling. */
export function Screen({
  children,
  header,
  footer,
  background,
  isScrollable = true,
  isTab = false,
  hasInputs = false,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { scrollViewRef, contentRef } = useFocusedInputScroll(hasInputs);
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {background}
      <View style={{ paddingTop: Math.max(insets.top, SPACING.sm) }}>{header}</View>
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContainer}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, { paddingBottom: SPACING.xl + (footer ? 0 : bottomInset) }]}
          >
            {children}
          </View>
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, SPACING.md) }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContainer: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs, paddingHorizontal: GUTTER },
  fixedContent: { flex: 1 },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: GUTTER },
}));
