import type { Change, KeyValueStore } from './keyValue';

export interface BackloggedStore extends KeyValueStore {
  /** Never fails. What can't be written yet reads as if it had been, and precedes the next write. */
  writeOrOwe(changes: readonly Change[]): Promise<void>;
}

/** Lets a repair wait for space, so that a full disk still opens. Each call must be awaited. */
export function withBacklog(store: KeyValueStore): BackloggedStore {
  let owed: Change[] = [];
  let view = new Map(owed);
  const owe = (changes: Change[]): void => {
    owed = changes;
    view = new Map(changes);
  };

  async function write(changes: readonly Change[]): Promise<void> {
    if (owed.length > 0) {
      await store.write(owed);
      owe([]);
    }
    await store.write(changes);
  }

  return {
    write,
    writeOrOwe: (changes) => write(changes).catch(() => owe([...owed, ...changes])),
    get: async (key) => (view.has(key) ? (view.get(key) ?? undefined) : store.get(key)),
    keys: async () =>
      [...new Set([...(await store.keys()), ...view.keys()])].filter(
        (key) => view.get(key) !== null,
      ),
    clear: () => store.clear().then(() => owe([])),
  };
}
