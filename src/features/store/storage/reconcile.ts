import type { Change, KeyValueStore } from './keyValue';
import type { StoreWithPending } from './pendingWrites';

/** In each file: a number that rises with every change that the file has taken. */
export const NUMBER = 'changes';
/** Followed by a record's key: it was deleted, not lost. */
export const DELETED = 'deletions:';

export interface CopyPolicy {
  isCopied: (key: string) => boolean;
  /** Text that fails this is never copied to the other file. */
  isIntact: (key: string, text: string) => boolean;
  /** Those of the main file's `keys` that are not copied, and that `repairs` leave out of date. */
  staleAfter: (repairs: Change[], keys: string[]) => string[];
}

export async function numberIn(file: KeyValueStore, key: string = NUMBER): Promise<number> {
  return Number(await file.get(key)) || 0;
}

/** In an order that never leaves a file with neither the record nor its marker. */
export function withMarker(change: Change): Change[] {
  const marker = DELETED + change[0];
  return change[1] === null ? [[marker, '1'], change] : [change, [marker, null]];
}

/** A record's text, null if it was deleted, and undefined if the file knows nothing of it. */
async function stateIn(file: KeyValueStore, key: string): Promise<string | null | undefined> {
  const text = await file.get(key);
  // Format 1's copy held this word in the place of a deleted record.
  if (text === 'deleted') return null;
  return text ?? ((await file.get(DELETED + key)) ? null : undefined);
}

/** Format 1 had no `NUMBER`. It counted each record's deletions, and the times that it copied. */
async function copyLeadInFormat1(
  main: KeyValueStore,
  copy: KeyValueStore,
  key: string,
): Promise<number> {
  const lead = async (name: string): Promise<number> =>
    (await numberIn(copy, name)) - (await numberIn(main, name));
  return (await lead(DELETED + key)) || lead('commit');
}

/** Makes the two files agree. Resolves to how many records the main one got back. */
export async function reconcile(
  main: StoreWithPending,
  copy: StoreWithPending,
  policy: CopyPolicy,
): Promise<number> {
  const [ours, theirs] = [await numberIn(main), await numberIn(copy)];
  const [mainKeys, copyKeys] = [new Set(await main.keys()), new Set(await copy.keys())];
  const level = ours === theirs && ours > 0;
  // Level files need comparing only where a key has vanished, so a usual launch reads no record.
  const suspects = [...mainKeys, ...copyKeys]
    .filter((key) => !level || mainKeys.has(key) !== copyKeys.has(key))
    .map((key) => (key.startsWith(DELETED) ? key.slice(DELETED.length) : key));

  const [toMain, toCopy]: [Change[], Change[]] = [[], []];
  for (const key of new Set(suspects.filter(policy.isCopied))) {
    const [here, there] = [await stateIn(main, key), await stateIn(copy, key)];
    if (here === there) continue;
    const lead = ours + theirs > 0 ? theirs - ours : await copyLeadInFormat1(main, copy, key);
    // Level files took the same deletions, so between them a record always beats its absence.
    const lost = here === undefined || (lead === 0 && here === null);
    const copyWins = lost || (lead > 0 && there !== undefined);
    const value = (copyWins ? there : here) ?? null;
    if (value === null || policy.isIntact(key, value))
      (copyWins ? toMain : toCopy).push([key, value]);
  }
  if (level && toMain.length + toCopy.length === 0) return 0;

  const repairs = toMain.filter(([key, value]) => value !== null || mainKeys.has(key));
  const stale = policy.staleAfter(repairs, [...mainKeys]).map((key): Change => [key, null]);
  const number: Change = [NUMBER, String(Math.max(ours, theirs) + 1)];
  await main.writeWhenPossible([...stale, ...toMain.flatMap(withMarker), number]);
  await copy.writeWhenPossible([...toCopy.flatMap(withMarker), number]);
  return repairs.length;
}
