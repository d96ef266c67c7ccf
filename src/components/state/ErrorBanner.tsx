import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/base/Banner';
import { useAnnouncement } from '@/components/base/useAnnouncement';

export const SAVE_FAILED_MESSAGE = "Couldn't save. Try again";

export function ErrorBanner({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert">
      <Banner tone="avoid" icon="alert-circle" message={message} />
    </View>
  );
}
