import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  fill?: ColorRole;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textPrimary',
  fill = 'backgroundTransparent',
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.35 },
});
