/** Calls `listener` on abort, at once if that has happened. Returns a way to stop listening. */
export function onAbort(signal: AbortSignal, listener: () => void): () => void {
  if (signal.aborted) listener();
  else signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}

/** Rejects as soon as `signal` aborts, for work that can't be stopped or is slow to stop. */
export function unlessAborted<T>(work: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const stopListening = onAbort(signal, () => reject(new Error('Aborted')));
    work.then(resolve, reject).finally(stopListening);
  });
}
