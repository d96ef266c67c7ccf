import type { Page } from '@playwright/test';

export interface ScreenState {
  name: string;
  /** Leads from a blank page to the state and waits until it is visible. */
  open: (page: Page) => Promise<void>;
}
