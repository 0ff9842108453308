import { openIndexedDb } from './indexedDb';
import { UnsupportedHost, type OpenDeviceStorage } from './keyValue';

const NAME = 'hypothesis-decision-log';

// One claim serves the page's whole life, however often opening is retried.
let claim: Promise<void> | undefined;

export const openDeviceStorage: OpenDeviceStorage = async (onInUse) => {
  if (!window.isSecureContext) {
    throw new UnsupportedHost(
      'A browser can keep this journal only on a secure page. Open it over https, or on localhost.',
    );
  }
  await (claim ??= claimJournal(onInUse));
  return { store: await openIndexedDb(NAME), restored: 0, persistent: navigator.storage.persist() };
};

/** Two tabs would save over each other, so only the one that holds the lock opens the journal. */
function claimJournal(onInUse: (takeOver: () => void) => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const hold = (): Promise<never> => {
      resolve();
      return new Promise(() => undefined);
    };
    const request = (options: LockOptions, granted: (lock: Lock | null) => unknown): void => {
      navigator.locks.request(NAME, options, granted).catch((error: DOMException) => {
        // Another tab took over. Starting again drops this tab's stale state and joins the queue.
        if (error.name === 'AbortError') window.location.reload();
        else reject(error);
      });
    };
    request({ ifAvailable: true }, (lock) => {
      if (lock) return hold();
      request({}, hold);
      return onInUse(() => request({ steal: true }, hold));
    });
  });
}
