import type { Page } from '@playwright/test';

import { storedRecords, type JournalContents } from '@test/builders';

/** Writes `records` to the app's database, then reads back all of it if asked. */
function inDatabase(page: Page, records: [string, string][], read: boolean): Promise<string[]> {
  return page.evaluate(
    ([json, wanted]) =>
      new Promise<string[]>((resolve, reject) => {
        const opening = indexedDB.open('hypothesis-decision-log', 1);
        opening.onupgradeneeded = () => opening.result.createObjectStore('records');
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('records', 'readwrite');
          const store = transaction.objectStore('records');
          for (const [key, value] of JSON.parse(json)) store.put(value, key);
          const values = wanted ? store.getAll() : undefined;
          transaction.oncomplete = () => resolve(values?.result ?? []);
          transaction.onabort = () => reject(transaction.error);
          opening.result.close();
        };
      }),
    [JSON.stringify(records), read] as const,
  );
}

/** Stores raw records while the app is closed. Follow it with `page.goto`. */
export async function seedRecords(page: Page, records: [string, string][]): Promise<void> {
  // Any file of the app's origin that does not start the app.
  await page.goto('/metadata.json');
  await inDatabase(page, records, false);
}

/** Stores a journal as the app would have. Follow it with `page.goto`. */
export function seedJournal(page: Page, contents: JournalContents): Promise<void> {
  return seedRecords(page, storedRecords(contents));
}

/** The text of every stored record, in key order. */
export function storedValues(page: Page): Promise<string[]> {
  return inDatabase(page, [], true);
}
