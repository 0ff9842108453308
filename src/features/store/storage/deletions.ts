import type { Change, KeyValueStore } from './keyValue';

/**
 * Followed by a record's key: a tally, in both stores, that rises when the record is deleted.
 * Whatever the store with the lower tally holds under that key dates from before the deletion.
 */
const TALLY = 'deletions:';

/** What the copy holds in the place of a deleted record. */
export const DELETED = 'deleted';

export async function tallyOf(store: KeyValueStore, key: string): Promise<number> {
  return Number(await store.get(TALLY + key)) || 0;
}

export function tallyChange(key: string, tally: number): Change {
  return [TALLY + key, String(tally)];
}

export async function raisedTally(store: KeyValueStore, key: string): Promise<Change> {
  return tallyChange(key, (await tallyOf(store, key)) + 1);
}

export function isTally(key: string): boolean {
  return key.startsWith(TALLY);
}

/** The records that have a tally among `keys`. */
export function talliedIn(keys: string[]): string[] {
  return keys.filter(isTally).map((key) => key.slice(TALLY.length));
}

/** Brings the copy up to date with a deletion that only the main store knows of, if there is one. */
export async function passOnDeletion(
  main: KeyValueStore,
  copy: KeyValueStore,
  key: string,
): Promise<void> {
  if ((await tallyOf(main, key)) <= (await tallyOf(copy, key))) return;
  // Raised again, or a rollback to just before the record's removal would leave the two level.
  const tally = await raisedTally(main, key);
  await main.write([tally]);
  await copy.write([[key, (await main.get(key)) ?? DELETED], tally]);
}
