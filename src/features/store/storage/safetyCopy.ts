import type { Change, DeviceStorage, KeyValueStore } from './keyValue';
import { withPendingWrites } from './pendingWrites';
import { DELETED, NUMBER, numberIn, reconcile, withMarker, type CopyPolicy } from './reconcile';

/**
 * Two files, because MMKV answers a failed checksum by silently rolling back or emptying itself.
 *
 * Every change goes to both, a deletion as a marker, and raises a number in each.
 * At launch the file with the higher number wins wherever they differ.
 * A record that one file has lost, with no marker, comes from the other.
 * Damaged text is never copied.
 */
export async function withSafetyCopy(
  mainFile: KeyValueStore,
  copyFile: KeyValueStore,
  policy: CopyPolicy,
): Promise<DeviceStorage> {
  const [main, copy] = [withPendingWrites(mainFile), withPendingWrites(copyFile)];
  const mend = (): Promise<number> => reconcile(main, copy, policy);
  const isCopied = ([key]: Change): boolean => policy.isCopied(key);

  async function write(changes: readonly Change[]): Promise<void> {
    const copied = changes.filter(isCopied).flatMap(withMarker);
    if (copied.length === 0) return main.write(changes);
    const number = await numberIn(main);
    const markers = copied.filter(([key]) => key.startsWith(DELETED));
    const added = markers.filter(([, value]) => value !== null);
    const lifted = markers.filter(([, value]) => value === null);
    // Raised before as well as after, so that a file caught in mid-change is never level.
    await main.write([[NUMBER, String(number + 1)], ...added, ...changes]);
    // The change is saved, so nothing from here on may fail it.
    const done: Change = [NUMBER, String(number + 2)];
    await main.writeWhenPossible([...lifted, done]);
    await copy.writeWhenPossible([...copied, done]);
  }

  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  const isRecord = (key: string): boolean => key !== NUMBER && !key.startsWith(DELETED);
  return {
    restored: await mend(),
    mend: () => inTurn(mend),
    checkpoint: () =>
      inTurn(() => main.writeWhenPossible([]).then(() => copy.writeWhenPossible([]))),
    store: {
      get: (key) => inTurn(() => main.get(key)),
      keys: () => inTurn(async () => (await main.keys()).filter(isRecord)),
      write: (changes) => inTurn(() => write(changes)),
      drop: (key) => inTurn(() => main.write([DELETED + key, key].map((each) => [each, null]))),
      // The copy goes first, or an interruption would look like a loss and be undone.
      clear: () => inTurn(() => copy.clear().then(main.clear).finally(mend)),
    },
  };
}
