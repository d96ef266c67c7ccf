import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { MessageState } from '@/components/state/MessageState';
import type { CameraPermission } from '@/services/camera/CameraService';
import { useServices } from '@/store/appContext';

const PRIVACY_NOTE = 'The photo is read on your phone and then deleted.';

interface PermissionMessageProps {
  permission: Exclude<CameraPermission, 'granted'>;
  onRequest: () => void;
  /** Further buttons. */
  children: ReactNode;
}

export function PermissionMessage({
  permission,
  onRequest,
  children,
}: PermissionMessageProps): ReactElement {
  const { device } = useServices();

  if (permission === 'undetermined') {
    return (
      <MessageState
        icon="scan-outline"
        title="Let the camera do the typing"
        message={`Dewlayer uses the camera to read a product’s ingredient list. ${PRIVACY_NOTE}`}
      >
        <Button label="Continue" onPress={onRequest} />
        {children}
      </MessageState>
    );
  }

  const canRequest = permission === 'denied';
  return (
    <MessageState
      icon="camera-outline"
      title="Camera access is off"
      message={`Dewlayer needs the camera to read a label. Switch it on in your phone’s settings. ${PRIVACY_NOTE}`}
    >
      {Platform.OS === 'ios' && (
        <Banner
          tone="accent"
          icon="information-circle"
          message="Your iPhone restarts Dewlayer when this setting changes, so save your product first."
        />
      )}
      {canRequest && <Button label="Ask me again" onPress={onRequest} />}
      <Button
        variant={canRequest ? 'secondary' : 'primary'}
        label="Open settings"
        onPress={device.openSystemSettings}
      />
      {children}
    </MessageState>
  );
}
