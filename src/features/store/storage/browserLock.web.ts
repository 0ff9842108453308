// Set only as the page goes, so that a duplicate of this tab does not inherit it.
const HELD = 'held-until-reload';

/** Whether this tab had the journal until it was reloaded just now. */
function wasReloadedWithJournal(): boolean {
  const held = sessionStorage.getItem(HELD) !== null;
  sessionStorage.removeItem(HELD);
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return held && navigation?.type === 'reload';
}

function markAsHolder(): void {
  sessionStorage.setItem(HELD, '1');
}

/** Two tabs would save over each other, so only the one that holds the lock opens the journal. */
export function claimJournal(name: string, onInUse: (takeOver: () => void) => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const hold = (): Promise<never> => {
      window.addEventListener('pagehide', markAsHolder);
      resolve();
      return new Promise(() => undefined);
    };
    const request = (options: LockOptions, granted: (lock: Lock | null) => unknown): void => {
      navigator.locks.request(name, options, granted).catch((error: DOMException) => {
        if (error.name !== 'AbortError') return reject(error);
        // Another tab took over. Starting again drops this tab's stale state and joins the queue.
        window.removeEventListener('pagehide', markAsHolder);
        window.location.reload();
      });
    };
    // A tab in the background lets its turn pass, and asks again when it is looked at.
    const wait = (): void =>
      request({}, () =>
        document.hidden
          ? document.addEventListener('visibilitychange', wait, { once: true })
          : hold(),
      );
    const takeOver = (): void => request({ steal: true }, hold);

    if (wasReloadedWithJournal()) return takeOver();
    request({ ifAvailable: true }, (lock) => {
      if (lock) return hold();
      wait();
      return onInUse(takeOver);
    });
  });
}
