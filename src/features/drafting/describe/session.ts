import { unlessAborted } from '@/utils/abort';

import type { Engine, Loading } from '../engines/engine';
import { createDrafter } from '../pipeline/drafter';
import type { BoardDrafter } from '../pipeline/types';
import { warmUp } from '../pipeline/warmUp';

/** Of the progress bar. Reading the worked examples takes the rest. */
const FILE_SHARE = 0.25;
/** How long a stopped reply may take to end before its engine counts as stuck. */
const GRACE_MS = 5000;

/** A model in memory, or on its way there. */
export interface Session {
  drafter: Promise<BoardDrafter>;
  /** After a failed draft: false if the engine itself has broken or is stuck. */
  isSound: () => Promise<boolean>;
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
  let lastWentWell = Promise.resolve(true);
  const drafter = engine.then(async (loaded) => {
    await warmUp(loaded, stage(FILE_SHARE, 1));
    return createDrafter({
      ...loaded,
      ask(question, stopped, onItems) {
        const answer = loaded.ask(question, stopped, onItems);
        // Some engines report a stop as an error.
        lastWentWell = answer.then(
          () => true,
          () => stopped.aborted,
        );
        return answer;
      },
    });
  });
  return {
    drafter: unlessAborted(drafter, signal),
    isSound: () =>
      new Promise((resolve) => {
        const timer = setTimeout(() => resolve(false), GRACE_MS);
        void lastWentWell.then(resolve).finally(() => clearTimeout(timer));
      }),
    close() {
      if (signal.aborted) return;
      closing.abort();
      released = engine.then((loaded) => loaded.release()).catch(() => undefined);
    },
  };
}
