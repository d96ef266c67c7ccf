import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/metrics';

/** False inside content that is mounted but hidden, which a keyboard must skip. */
export const FocusableContext = createContext(true);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, the minimum touch height and press feedback. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isFocusable = useContext(FocusableContext);
  return (
    <Pressable
      role={role}
      tabIndex={isFocusable ? undefined : -1}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
});
