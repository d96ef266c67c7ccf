import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/base/Banner';
import { useAnnouncement } from '@/components/base/useAnnouncement';

export function ErrorBanner({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert">
      <Banner tone="avoid" icon="alert-circle" message={message} />
    </View>
  );
}
