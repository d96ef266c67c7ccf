import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Icon, type IconName } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import type { CameraPreviewProps } from '@/services/camera/CameraService';
import { RADII, SPACING } from '@/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';
import { createThemedStyles } from '@/theme/theme';

export type CameraOptions = Pick<CameraPreviewProps, 'isTorchOn' | 'isZoomedIn'>;

interface CameraControlsProps {
  options: CameraOptions;
  isDisabled: boolean;
  onChangeOptions: (options: CameraOptions) => void;
  onCapture: () => void;
}

export function CameraControls({
  options,
  isDisabled,
  onChangeOptions,
  onCapture,
}: CameraControlsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.controls, isDisabled && styles.disabled]}>
      <CameraSwitch
        label="Torch"
        icon={options.isTorchOn ? 'flashlight' : 'flashlight-outline'}
        isOn={options.isTorchOn}
        isDisabled={isDisabled}
        onChange={(isTorchOn) => onChangeOptions({ ...options, isTorchOn })}
      />
      <Touchable
        aria-label="Take photo"
        disabled={isDisabled}
        onPress={() => onCapture()}
        style={styles.captureButtonBorder}
      >
        <View style={styles.shutter} />
      </Touchable>
      <CameraSwitch
        label="Zoom"
        icon={options.isZoomedIn ? 'search' : 'search-outline'}
        isOn={options.isZoomedIn}
        isDisabled={isDisabled}
        onChange={(isZoomedIn) => onChangeOptions({ ...options, isZoomedIn })}
      />
    </View>
  );
}

interface CameraSwitchProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  isDisabled: boolean;
  onChange: (isOn: boolean) => void;
}

function CameraSwitch({
  label,
  icon,
  isOn,
  isDisabled,
  onChange,
}: CameraSwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.switch}
    >
      <View style={[styles.switchIcon, isOn && styles.switchIconOn]}>
        <Icon name={icon} size={22} color={isOn ? 'onThumb' : 'textPrimary'} />
      </View>
      <AppText variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingBottom: SPACING.sm,
  },
  disabled: { opacity: 0.45 },
  captureButtonBorder: {
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: colors.accent,
    borderRadius: RADII.pill,
  },
  shutter: { width: 62, height: 62, borderRadius: RADII.pill, backgroundColor: colors.thumb },
  switch: { alignItems: 'center', gap: SPACING.xs, minWidth: 64 },
  switchIcon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  switchIconOn: { backgroundColor: colors.thumb },
}));
