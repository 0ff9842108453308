import type { Locator, Page } from '@playwright/test';

import { ARGUMENT } from '@test/builders';

export function button(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function radio(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('radio', { name: new RegExp(`^${name}`) });
}

/** Takes the Conclude flow from its first step to its last. */
export async function reachForecast(page: Page, hypothesis: string): Promise<void> {
  await radio(page, hypothesis).click();
  await button(page, 'Next').click();
  await page.getByText('Step 2 of 4').first().waitFor();
  await button(page, 'Next').click();
  await page.getByRole('textbox', { name: 'Pre-mortem' }).fill(ARGUMENT);
  await button(page, 'Next').click();
}
