import { useLayoutEffect, useRef } from 'react';

/**
 * A function that never changes and calls the newest `handler`. A handler that closes over the
 * board is new after every rating, and would re-render each button that holds it.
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
