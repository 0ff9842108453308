import type { Change, KeyValueStore } from './keyValue';

export interface StoreWithPending extends KeyValueStore {
  /** Never fails. What can't be written yet reads as if it had been, and precedes the next write. */
  writeWhenPossible(changes: readonly Change[]): Promise<void>;
}

/** Lets writes wait for space, so that a full disk still opens. Each call must be awaited. */
export function withPendingWrites(store: KeyValueStore): StoreWithPending {
  const pending = new Map<Change[0], Change[1]>();
  async function write(changes: readonly Change[]): Promise<void> {
    await store.write([...pending]);
    pending.clear();
    await store.write(changes);
  }
  return {
    write,
    writeWhenPossible(changes) {
      // A key that is changed again goes to the end, so that the order holds.
      for (const [key, value] of changes) {
        pending.delete(key);
        pending.set(key, value);
      }
      return write([]).catch(() => undefined);
    },
    get: async (key) => (pending.has(key) ? (pending.get(key) ?? undefined) : store.get(key)),
    keys: async () =>
      [...new Set([...(await store.keys()), ...pending.keys()])].filter(
        (key) => pending.get(key) !== null,
      ),
    clear: () => store.clear().then(() => pending.clear()),
  };
}
