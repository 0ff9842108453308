import { useRef, useState } from 'react';

/** May return a promise; further presses are ignored until it settles. */
export type PressHandler = () => unknown;

export function useSinglePress(handler: PressHandler): { press: () => void; pending: boolean } {
  // State alone would let through a second tap that lands before the next render.
  const running = useRef(false);
  const [pending, setPending] = useState(false);

  const setRunning = (value: boolean): void => {
    running.current = value;
    setPending(value);
  };

  const press = (): void => {
    if (running.current) return;
    const result = handler();
    if (!(result instanceof Promise)) return;
    setRunning(true);
    void result.finally(() => setRunning(false));
  };

  return { press, pending };
}
