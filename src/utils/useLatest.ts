import { useLayoutEffect, useRef } from 'react';

/**
 * A function that never changes and calls the newest `handler`. A handler that closes over
 * changing state is new on every change, and would re-render each component that holds it.
 */
export function useLatest<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return (...args) => latest.current(...args);
}
