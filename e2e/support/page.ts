import { expect, type Locator, type Page } from '@playwright/test';

export function button(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Switches to 320 px and 200% text, and checks that no text or control leaves the screen's sides. */
export async function expectFitsSmallPhone(page: Page): Promise<void> {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  const overflowing = () =>
    page.locator('[dir=auto], button, input, select').evaluateAll((elements) =>
      elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          const shown = element.checkVisibility({ visibilityProperty: true });
          return shown && (left < 0 || right > innerWidth);
        })
        .map(({ outerHTML }) => outerHTML),
    );
  await expect.poll(overflowing).toEqual([]);
}
