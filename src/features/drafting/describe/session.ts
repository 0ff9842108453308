import { unlessAborted } from '@/utils/abort';

import type { Engine, Loading } from '../engines/engine';
import { createDrafter } from '../pipeline/drafter';
import type { BoardDrafter } from '../pipeline/types';
import { warmUp } from '../pipeline/warmUp';

/** Of the progress bar. Reading the worked examples takes the rest. */
const FILE_SHARE = 0.25;

/** A model in memory, or on its way there. */
export interface Session {
  drafter: Promise<BoardDrafter>;
  close: () => void;
}

/** Two models must never be in memory at once, so each session waits for the last to let go. */
let released: Promise<unknown> = Promise.resolve();

export function openSession(
  loadEngine: (loading: Loading) => Promise<Engine>,
  onProgress: (fraction: number) => void,
): Session {
  const closing = new AbortController();
  const { signal } = closing;
  const stage = (from: number, to: number): Loading => ({
    signal,
    onProgress: (fraction) => signal.aborted || onProgress(from + fraction * (to - from)),
  });
  const engine = released.then(() => {
    if (signal.aborted) throw new Error('Aborted');
    return loadEngine(stage(0, FILE_SHARE));
  });
  const drafter = engine.then(async (loaded) => {
    await warmUp(loaded, stage(FILE_SHARE, 1));
    return createDrafter(loaded);
  });
  return {
    drafter: unlessAborted(drafter, signal),
    close() {
      if (signal.aborted) return;
      closing.abort();
      released = engine.then((loaded) => loaded.release()).catch(() => undefined);
    },
  };
}
