import { readdirSync } from 'node:fs';

import type { ScreenState } from './ScreenState';

export const SCREEN_STATES: ScreenState[] = readdirSync(__dirname)
  .filter((name) => name.endsWith('States.ts') && name !== 'screenStates.ts')
  .flatMap((name) => Object.values(require(`./${name}`)).flat() as ScreenState[]);
