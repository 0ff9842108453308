import type { Locator, Page } from '@playwright/test';

import { ARGUMENT } from '@test/builders';

import { button } from './page';

export function radio(page: Page, name: string): Locator {
  return page.getByRole('radio', { name: new RegExp(`^${name}`) });
}

/** Takes the Conclude flow from its first step to its last. */
export async function reachForecast(page: Page, hypothesis: string): Promise<void> {
  await radio(page, hypothesis).first().click();
  await button(page, 'Next').click();
  await button(page, 'Next').click();
  await page.getByRole('textbox', { name: 'Pre-mortem' }).fill(ARGUMENT);
  await button(page, 'Next').click();
}
