import type { Page } from '@playwright/test';

import { BOARD } from '@/features/store/repository/keys';

declare const window: { boardReads: number };

/** Call it before `page.goto`. The result says how many boards that page load has read so far. */
export async function countBoardReads(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript((prefix) => {
    window.boardReads = 0;
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (String(key).startsWith(prefix)) window.boardReads++;
      return get.call(this, key);
    };
  }, BOARD);
  return () => page.evaluate(() => window.boardReads);
}
