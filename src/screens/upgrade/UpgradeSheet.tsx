import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Sheet } from '@/components/base/Sheet';
import { useUpgradeStore } from '@/store/appContext';
import { useLargeText } from '@/theme/useLargeText';

import { ProFeatureList } from './ProFeatureList';
import { UpgradeActions } from './UpgradeActions';
import { UpgradeIllustration } from './UpgradeIllustration';
import { UpgradeNotice } from './UpgradeNotice';

const TITLE = 'Dewlayer Pro';

export function UpgradeSheet(): ReactElement {
  const isSheetOpen = useUpgradeStore((state) => state.isSheetOpen);
  const requestedFeature = useUpgradeStore((state) => state.requestedFeature);
  const closeSheet = useUpgradeStore((state) => state.closeSheet);
  // With large text, a pinned notice would leave a small phone no room for the scrolling content.
  const isNoticePinned = !useLargeText();
  return (
    <Sheet
      isVisible={isSheetOpen}
      onClose={closeSheet}
      title={TITLE}
      illustration={<UpgradeIllustration />}
      footer={
        <>
          {isNoticePinned && <UpgradeNotice />}
          <UpgradeActions />
        </>
      }
    >
      {!isNoticePinned && <UpgradeNotice />}
      <View>
        <AppText role="heading" variant="display">
          {TITLE}
        </AppText>
        <AppText color="textSecondary">Pay once. No subscription, no account.</AppText>
      </View>
      <ProFeatureList firstFeature={requestedFeature} />
    </Sheet>
  );
}
