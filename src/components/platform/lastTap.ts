import { create } from 'zustand';

const DOUBLE_TAP_MS = 300;
/** How far from the first tap of a pair the second may land. */
const REACH = 24;

interface Square {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The area that takes no touches just now, if any. */
export const useShieldedArea = create<Square | undefined>(() => undefined);

let lastTap: Square | undefined;
let forgetting: ReturnType<typeof setTimeout> | undefined;

export function noteTap(x: number, y: number): void {
  lastTap = { left: x - REACH, top: y - REACH, width: 2 * REACH, height: 2 * REACH };
  clearTimeout(forgetting);
  forgetting = setTimeout(() => {
    lastTap = undefined;
    useShieldedArea.setState(undefined, true);
  }, DOUBLE_TAP_MS);
}

/**
 * Call it when a sheet or screen comes or goes. The second half of a double tap is then dropped,
 * instead of pressing whatever has arrived under the finger. Taps elsewhere work at once.
 */
export function shieldLastTap(): void {
  useShieldedArea.setState(lastTap, true);
}
