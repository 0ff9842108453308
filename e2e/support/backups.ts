import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

/** In Settings: chooses a file with this content to import. */
export async function chooseBackup(
  page: Page,
  content: string | Buffer,
  name = 'backup.json',
): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await page.getByTestId('import-backup').click();
  await (await choosing).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** The text of the file that `button` downloads. */
export async function downloadFrom(button: Locator): Promise<string> {
  const downloading = button.page().waitForEvent('download');
  await button.click();
  return readFile(await (await downloading).path(), 'utf8');
}
