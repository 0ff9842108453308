import type { Change, DeviceStorage, KeyValueStore } from './keyValue';

const COMMIT = 'commit';
/** In the copy, records that the user deleted this key. */
const DELETED = 'deleted';

export interface CopyPolicy {
  isCopied: (key: string) => boolean;
  /** Text that fails this never replaces what the copy holds. */
  isIntact: (text: string) => boolean;
  /** Derived from the copied records, so out of date once any of them is restored. */
  derivedKey: string;
}

/**
 * MMKV answers a failed checksum by rolling back or emptying itself, silently. So a second store
 * mirrors the first at each checkpoint, and both take the same rising commit number. A copy that
 * is ahead at launch shows that the main store has gone back in time.
 */
export async function withSafetyCopy(
  main: KeyValueStore,
  copy: KeyValueStore,
  policy: CopyPolicy,
): Promise<DeviceStorage> {
  const restored = await restore(main, copy, policy);
  // The last run may have been killed before its checkpoint, so every record starts as a suspect.
  const changed = new Set((await main.keys()).filter(policy.isCopied));

  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  async function write(changes: readonly Change[]): Promise<void> {
    const copied = changes.filter(([key]) => policy.isCopied(key));
    for (const [key] of copied) changed.add(key);
    for (const [key, value] of copied) {
      if (value === null && !(await canMend(key, copied))) await copy.write([[key, DELETED]]);
    }
    await main.write(changes);
  }

  /** A record that is being set aside is not deleted: the next launch restores a different copy. */
  async function canMend(key: string, changes: Change[]): Promise<boolean> {
    const text = await main.get(key);
    return changes.some(([, value]) => value === text) && text !== (await copy.get(key));
  }

  async function checkpoint(): Promise<void> {
    if (changed.size === 0) return;
    const commit: Change = [COMMIT, String((await commitOf(main)) + 1)];
    await main.write([commit]);
    for (const key of changed) {
      const value = await main.get(key);
      const kept = await copy.get(key);
      if (value === undefined || value === kept) continue;
      if (kept === undefined || policy.isIntact(value)) await copy.write([[key, value]]);
    }
    await copy.write([commit]);
    changed.clear();
  }

  async function clear(): Promise<void> {
    for (const key of (await main.keys()).filter(policy.isCopied)) changed.add(key);
    // The copy goes first, or an interruption would look like a loss and be undone.
    await copy.clear();
    await main.clear();
    changed.clear();
  }

  return {
    restored,
    checkpoint: () => inTurn(checkpoint),
    store: {
      get: (key) => inTurn(() => main.get(key)),
      keys: () => inTurn(() => main.keys()),
      write: (changes) => inTurn(() => write(changes)),
      clear: () => inTurn(clear),
    },
  };
}

async function commitOf(store: KeyValueStore): Promise<number> {
  return Number(await store.get(COMMIT)) || 0;
}

async function restore(
  main: KeyValueStore,
  copy: KeyValueStore,
  { isCopied, derivedKey }: CopyPolicy,
): Promise<number> {
  const copyCommit = await commitOf(copy);
  const copyIsAhead = copyCommit > (await commitOf(main));
  const present = new Set(await main.keys());
  const repairs: Change[] = [];
  for (const key of (await copy.keys()).filter(isCopied)) {
    if (!copyIsAhead && present.has(key)) continue;
    const kept = await copy.get(key);
    const value = kept === DELETED ? undefined : kept;
    if (value !== (await main.get(key))) repairs.push([key, value ?? null]);
  }
  if (repairs.length > 0) await main.write([[derivedKey, null], ...repairs]);
  if (copyIsAhead) await main.write([[COMMIT, String(copyCommit)]]);
  return repairs.length;
}
