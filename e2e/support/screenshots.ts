import { join } from 'node:path';

import type { Page } from '@playwright/test';

/** Saves NAME-dark.png and NAME-light.png in the folder that SCREENSHOTS names, if it is set. */
export async function screenshots(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Lets the theme repaint and a sheet finish sliding.
    await page.waitForTimeout(500);
    await page.screenshot({ path: join(folder, `${name}-${colorScheme}.png`) });
  }
}
