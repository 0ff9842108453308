import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function expectAccessible(page: Page): Promise<void> {
  // Polled, since text that is still fading in has too little contrast.
  await expect
    .poll(async () => {
      // Legacy mode spares a second page, which only iframes need.
      const axe = new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_22_AA);
      const { violations } = await axe.analyze();
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
      );
    })
    .toEqual([]);
}
