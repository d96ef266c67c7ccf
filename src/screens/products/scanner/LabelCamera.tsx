import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Screen } from '@/components/base/Screen';
import { useAnnouncement } from '@/components/base/useAnnouncement';
import { LoadingState } from '@/components/state/LoadingState';
import { useServices } from '@/store/appContext';
import { RADII, SPACING } from '@/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/textStyles';
import { createThemedStyles } from '@/theme/theme';

import { CameraControls, type CameraOptions } from './CameraControls';
import { FrameGuide } from './FrameGuide';
import { type CaptureCallbacks, useLabelCapture } from './useLabelCapture';

const PROGRESS_LABELS = {
  starting: 'Starting the camera…',
  ready: null,
  capturing: 'Hold still…',
  reading: 'Reading the label…',
};

interface LabelCameraProps extends CaptureCallbacks {
  header: ReactNode;
  instruction: string;
  options: CameraOptions;
  onChangeOptions: (options: CameraOptions) => void;
}

export function LabelCamera({
  header,
  instruction,
  options,
  onChangeOptions,
  onScanned,
  onFailed,
}: LabelCameraProps): ReactElement {
  const styles = useStyles();
  const { camera } = useServices();
  const { state, cameraRef, markCameraReady, captureLabel } = useLabelCapture({
    onScanned,
    onFailed,
  });
  const progressLabel = PROGRESS_LABELS[state.status];
  useAnnouncement(progressLabel ?? instruction);

  const footer = (
    <>
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.hint}
      >
        Hold the phone about 20 cm (8 in) away.{'\n'}For small print, zoom in from there.
      </AppText>
      <CameraControls
        options={options}
        isDisabled={state.status !== 'ready'}
        onChangeOptions={onChangeOptions}
        onCapture={captureLabel}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <View style={styles.viewfinder}>
        {state.status === 'reading' ? (
          <Image source={{ uri: state.photoUri }} style={StyleSheet.absoluteFill} />
        ) : (
          <camera.Preview
            ref={cameraRef}
            {...options}
            onReady={markCameraReady}
            onError={() => onFailed('cameraFailed')}
          />
        )}
        {progressLabel ? (
          <View style={[StyleSheet.absoluteFill, styles.progress]}>
            <Card style={styles.progressCard}>
              <LoadingState label={progressLabel} />
            </Card>
          </View>
        ) : (
          <FrameGuide instruction={instruction} />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    flex: 1,
    marginHorizontal: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  progress: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  // A definite width keeps Yoga from stretching the card to the viewfinder's height.
  progressCard: { alignSelf: 'stretch', marginHorizontal: SPACING.xxxl },
  hint: { paddingVertical: SPACING.xs },
}));
