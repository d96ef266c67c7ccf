import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useTheme } from '@/theme/theme';

export interface OverlayProps {
  isVisible: boolean;
  /** Called for the backdrop, Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  onShow?: () => void;
  title: string;
  children?: ReactNode;
}

/**
 * The modal and backdrop under Dialog and Sheet. iOS presents one modal at a time, so a flow with
 * several steps changes the content of one overlay and does not swap two.
 */
export function Overlay({
  isVisible,
  onClose,
  onShow,
  title,
  style,
  children,
}: OverlayProps & { style: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onShow={onShow}
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={styles.layer}>
          <View onAccessibilityEscape={onClose} style={[styles.layer, style]}>
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { flex: 1, pointerEvents: 'box-none' },
});
