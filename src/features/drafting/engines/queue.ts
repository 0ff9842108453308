import { unlessAborted } from '@/utils/abort';

import type { LanguageModel } from './model';

/** How long a stopped call may take to end before its engine counts as stuck. */
const GRACE_MS = 5000;

export interface Queue {
  /** Takes calls in turn. Each rejects as soon as it is aborted. */
  model: LanguageModel;
  /** Whether the last call has ended, and without a fault of the engine's. */
  isSound: () => Promise<boolean>;
}

/** A stopped call takes a moment to end, and an engine refuses another until it has. */
export function queueFor(model: LanguageModel): Queue {
  let lastWentWell = Promise.resolve(true);

  function inTurn<Input, Reply>(call: (input: Input, signal: AbortSignal) => Promise<Reply>) {
    return (input: Input, signal: AbortSignal): Promise<Reply> => {
      const reply = lastWentWell.then(() =>
        signal.aborted ? Promise.reject(new Error('Aborted')) : call(input, signal),
      );
      // Engines report a stop as an error.
      lastWentWell = reply.then(
        () => true,
        () => signal.aborted,
      );
      return unlessAborted(reply, signal);
    };
  }

  return {
    model:
      model.kind === 'text'
        ? { ...model, write: inTurn(model.write), odds: inTurn(model.odds) }
        : { ...model, fill: inTurn(model.fill) },
    isSound: () =>
      new Promise((resolve) => {
        const timer = setTimeout(() => resolve(false), GRACE_MS);
        void lastWentWell.then(resolve).finally(() => clearTimeout(timer));
      }),
  };
}
