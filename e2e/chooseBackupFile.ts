import type { Page } from '@playwright/test';

import { pressButton } from './app';

/** Presses "Restore a backup" on the Settings tab and chooses a file that holds `content`. */
export async function chooseBackupFile(page: Page, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore a backup');
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}
