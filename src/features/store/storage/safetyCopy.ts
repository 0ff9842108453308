import { withBacklog, type BackloggedStore } from './backlog';
import {
  DELETED,
  isTally,
  passOnDeletion,
  raisedTally,
  talliedIn,
  tallyChange,
  tallyOf,
} from './deletions';
import type { Change, DeviceStorage, KeyValueStore } from './keyValue';

const COMMIT = 'commit';

export interface CopyPolicy {
  isCopied: (key: string) => boolean;
  /** Text that fails this never replaces what the copy holds. */
  isIntact: (key: string, text: string) => boolean;
  /** Those of the main store's `keys` that are not copied, and that `repairs` leave out of date. */
  staleAfter: (repairs: Change[], keys: string[]) => string[];
}

/**
 * MMKV answers a failed checksum by rolling back or emptying itself, silently. So a second store
 * mirrors the first at each checkpoint, and both take the same rising commit number. A copy that
 * is ahead at launch shows that the main store has gone back in time. A deletion is recorded
 * in both at once, so that it outlasts a rollback of either.
 */
export async function withSafetyCopy(
  original: KeyValueStore,
  copy: KeyValueStore,
  policy: CopyPolicy,
): Promise<DeviceStorage> {
  const main = withBacklog(original);
  const restored = await restore(main, copy, policy);
  const keys = await main.keys();
  // The last run may have been killed before its checkpoint, so every record starts as a suspect.
  const changed = new Set(keys.filter(policy.isCopied));
  /** Deleted records that the copy may still hold. */
  const untold = new Set(talliedIn(keys));
  const setAside = new Set<string>();

  async function passOnDeletions(): Promise<void> {
    for (const key of untold) {
      await passOnDeletion(main, copy, key);
      untold.delete(key);
    }
  }
  await passOnDeletions().catch(() => undefined);

  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  async function write(changes: readonly Change[]): Promise<void> {
    const copied = changes.filter(([key]) => policy.isCopied(key));
    for (const [key] of copied) changed.add(key);
    const tallies: Change[] = [];
    for (const [key, value] of copied) {
      if (value !== null) continue;
      if (await canMend(key, copied)) {
        setAside.add(key);
      } else {
        untold.add(key);
        tallies.push(await raisedTally(main, key));
      }
    }
    await main.write([...tallies, ...changes]);
    // The deletion stands without this, and the next checkpoint tries again.
    if (tallies.length > 0) await passOnDeletions().catch(() => undefined);
  }

  /** A record that is being quarantined is not deleted, so that a different copy can replace it. */
  async function canMend(key: string, changes: Change[]): Promise<boolean> {
    const text = await main.get(key);
    return changes.some(([, value]) => value === text) && text !== (await copy.get(key));
  }

  async function mend(): Promise<number> {
    const sound = new Set<string>();
    for (const key of setAside)
      if (policy.isIntact(key, (await copy.get(key)) ?? '')) sound.add(key);
    setAside.clear();
    return sound.size && restore(main, copy, { ...policy, isCopied: (key) => sound.has(key) });
  }

  async function checkpoint(): Promise<void> {
    await passOnDeletions();
    if (changed.size === 0) return;
    const commit: Change = [COMMIT, String((await commitOf(main)) + 1)];
    await main.write([commit]);
    for (const key of changed) {
      const value = await main.get(key);
      const kept = await copy.get(key);
      if (value === undefined || value === kept) continue;
      if (kept === undefined || policy.isIntact(key, value)) await copy.write([[key, value]]);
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
    mend: () => inTurn(mend),
    store: {
      get: (key) => inTurn(() => main.get(key)),
      keys: () => inTurn(async () => (await main.keys()).filter((key) => !isTally(key))),
      write: (changes) => inTurn(() => write(changes)),
      clear: () => inTurn(clear),
    },
  };
}

async function commitOf(store: KeyValueStore): Promise<number> {
  return Number(await store.get(COMMIT)) || 0;
}

/** Gives the main store whatever it has lost, deletions included. Resolves to how many records. */
async function restore(
  main: BackloggedStore,
  copy: KeyValueStore,
  { isCopied, staleAfter }: CopyPolicy,
): Promise<number> {
  const copyCommit = await commitOf(copy);
  const copyIsAhead = copyCommit > (await commitOf(main));
  const [mainKeys, copyKeys] = [await main.keys(), await copy.keys()];
  const present = new Set(mainKeys);
  const tallied = new Set(talliedIn([...mainKeys, ...copyKeys]));
  const repairs: Change[] = [];
  const marks: Change[] = [];
  const untallied: Change[] = [];
  for (const key of copyKeys.filter(isCopied)) {
    const lead = tallied.has(key) ? (await tallyOf(copy, key)) - (await tallyOf(main, key)) : 0;
    if (lead < 0 || (lead === 0 && !copyIsAhead && present.has(key))) continue;
    const kept = await copy.get(key);
    const value = kept === DELETED ? undefined : kept;
    if (value !== (await main.get(key))) repairs.push([key, value ?? null]);
    if (lead > 0) marks.push(tallyChange(key, await tallyOf(copy, key)));
    if (kept === DELETED && !tallied.has(key)) untallied.push(tallyChange(key, 1));
  }
  if (copyIsAhead) marks.push([COMMIT, String(copyCommit)]);
  const stale = repairs.length > 0 ? staleAfter(repairs, mainKeys) : [];
  await main.writeOrOwe([...stale.map((key): Change => [key, null]), ...repairs, ...marks]);
  // Version 1.0.0 recorded a deletion in the copy alone. On a full disk, these can wait.
  await main.write(untallied).catch(() => undefined);
  return repairs.length;
}
