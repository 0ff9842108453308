import { create } from 'zustand';

import { onAbort, unlessAborted } from '@/utils/abort';
import { onBackground, onForeground } from '@/utils/lifecycle';

import { device } from './device';

/** False while a phone has the app in the background, where no model may stay loaded. */
export const useInFront = create(() => true);

export function followAppState(): () => void {
  const stops = [
    onBackground(() => useInFront.setState(!device.unloadsInBackground, true)),
    onForeground(() => useInFront.setState(true, true)),
  ];
  return () => stops.forEach((stop) => stop());
}

function nextChange(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useInFront.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Runs `work`, and again from its start if leaving the app stopped it. Its signal ends with it. */
export async function whileInFront<T>(
  work: (signal: AbortSignal) => Promise<T>,
  signal: AbortSignal,
): Promise<T> {
  for (;;) {
    if (!useInFront.getState()) await unlessAborted(nextChange(), signal);
    const turn = new AbortController();
    const stops = [onAbort(signal, () => turn.abort()), useInFront.subscribe(() => turn.abort())];
    try {
      return await unlessAborted(work(turn.signal), turn.signal);
    } catch (error) {
      if (signal.aborted || !turn.signal.aborted) throw error;
    } finally {
      stops.forEach((stop) => stop());
      turn.abort();
    }
  }
}
