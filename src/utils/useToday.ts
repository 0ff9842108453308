import { useSyncExternalStore } from 'react';

import { addDays, dateOf, dayOf, type Day } from './days';
import { onForeground } from './lifecycle';

// Timers stop while a device sleeps, so one long wait would miss midnight.
const LONGEST_WAIT_MS = 60_000;

function today(): Day {
  return dayOf(new Date());
}

function watchClock(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    const untilMidnight = dateOf(addDays(today(), 1)).getTime() - Date.now();
    timer = setTimeout(
      () => {
        onChange();
        wait();
      },
      Math.min(untilMidnight, LONGEST_WAIT_MS),
    );
  };
  wait();
  const stopWatching = onForeground(onChange);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/** The local day, kept current at midnight and on return to the foreground. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, today);
}
