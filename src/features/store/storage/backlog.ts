import type { Change, KeyValueStore } from './keyValue';

export interface BackloggedStore extends KeyValueStore {
  /** Never fails. What can't be written yet reads as if it had been, and precedes the next write. */
  writeOrOwe(changes: readonly Change[]): Promise<void>;
}

/** Lets a repair wait for space, so that a full disk still opens. Each call must be awaited. */
export function withBacklog(store: KeyValueStore): BackloggedStore {
  const owed = new Map<Change[0], Change[1]>();

  async function write(changes: readonly Change[]): Promise<void> {
    if (owed.size > 0) {
      await store.write([...owed]);
      owed.clear();
    }
    await store.write(changes);
  }

  return {
    write,
    writeOrOwe: (changes) =>
      write(changes).catch(() => changes.forEach(([key, value]) => owed.set(key, value))),
    get: async (key) => (owed.has(key) ? (owed.get(key) ?? undefined) : store.get(key)),
    keys: async () =>
      [...new Set([...(await store.keys()), ...owed.keys()])].filter(
        (key) => owed.get(key) !== null,
      ),
    clear: () => store.clear().then(() => owed.clear()),
  };
}
