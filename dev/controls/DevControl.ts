import type { DevServices } from '../createDevServices';

export interface DevContext {
  services: DevServices;
  /** Mounts a new <App>, as a launch would. The fakes keep their state. */
  restartApp: () => void;
}

export interface DevControl {
  label: string;
  run: (context: DevContext) => void | Promise<void>;
}

export interface DevControlGroup {
  title: string;
  controls: DevControl[];
}
