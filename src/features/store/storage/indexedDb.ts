import { openDB } from 'idb';

import type { KeyValueStore } from './keyValue';

const RECORDS = 'records';

export async function openIndexedDb(name: string): Promise<KeyValueStore> {
  const database = await openDB<{ [RECORDS]: { key: string; value: string } }>(name, 1, {
    upgrade: (created) => created.createObjectStore(RECORDS),
  });
  return {
    get: (key) => database.get(RECORDS, key),
    keys: () => database.getAllKeys(RECORDS),
    clear: () => database.clear(RECORDS),
    async write(changes) {
      const transaction = database.transaction(RECORDS, 'readwrite');
      const requests: Promise<unknown>[] = [transaction.done];
      try {
        for (const [key, value] of changes) {
          const { store } = transaction;
          requests.push(value === null ? store.delete(key) : store.put(value, key));
        }
        // Without this the commit waits for a reply to the page, and a reload would drop it.
        transaction.commit();
      } catch {
        transaction.abort();
      }
      await Promise.all(requests);
    },
  };
}
