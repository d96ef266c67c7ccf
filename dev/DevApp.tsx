import { type ReactElement, useEffect, useState } from 'react';

import { App } from '@/app/App';

import { createDevServices, type DevServices } from './createDevServices';
import { DevPanel } from './DevPanel';

export function DevApp(): ReactElement | null {
  const [services, setServices] = useState<DevServices | null>(null);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    void createDevServices().then(setServices);
  }, []);

  if (!services) return null;
  const restartApp = (): void => setLaunchCount((count) => count + 1);
  return (
    <>
      <App key={launchCount} services={services} />
      <DevPanel context={{ services, restartApp }} />
    </>
  );
}
