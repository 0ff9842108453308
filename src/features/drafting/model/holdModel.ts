import { onAbort } from '@/utils/abort';

import type { LanguageModel, Loading } from '../engines/model';

let memoryIsFree: Promise<unknown> = Promise.resolve();

/** Holds a model in memory until the signal aborts. Two never fit, so each waits for the last. */
export function holdModel(
  load: (loading: Loading) => Promise<LanguageModel>,
  loading: Loading,
): Promise<LanguageModel> {
  const model = memoryIsFree.then(() => {
    if (loading.signal.aborted) throw new Error('Aborted');
    return load(loading);
  });
  memoryIsFree = model
    .then(async (held) => {
      await new Promise<void>((resolve) => onAbort(loading.signal, resolve));
      await held.release();
    })
    .catch(() => undefined);
  return model;
}

/** One stretch of a progress bar, as a bar of its own. */
export function stretchOf({ signal, onProgress }: Loading, from: number, to: number): Loading {
  return {
    signal,
    onProgress: (fraction) => signal.aborted || onProgress(from + fraction * (to - from)),
  };
}
