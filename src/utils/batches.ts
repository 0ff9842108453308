const BATCH_SIZE = 50;

/** Hears how far a task has got, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/**
 * Maps a long list a batch at a time, giving the screen a turn in between. A failure is thrown
 * once its batch has settled, so that nothing is still running when the caller hears of it.
 */
export async function inBatches<Item, Result>(
  items: readonly Item[],
  task: (item: Item) => Promise<Result>,
  onProgress?: OnProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve));
    const batch = items.slice(start, start + BATCH_SIZE).map((item) => task(item));
    await Promise.allSettled(batch);
    results.push(...(await Promise.all(batch)));
    onProgress?.(results.length / items.length);
  }
  return results;
}
