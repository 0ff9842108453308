import type { Page } from '@playwright/test';

import { BOARD } from '@/features/store/repository/keys';

/** Call it before `page.goto`. The result says how many boards that page load has read so far. */
export async function countBoardReads(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript((prefix) => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (String(key).startsWith(prefix)) performance.mark('board read');
      return get.call(this, key);
    };
  }, BOARD);
  return () => page.evaluate(() => performance.getEntriesByName('board read').length);
}
