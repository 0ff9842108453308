import { useSyncExternalStore } from 'react';

const DEFAULT_REM = 16;

/** Only `rem` follows the browser's text size. React Native's types know numbers alone. */
export function textSize(points: number): number {
  return `${points / DEFAULT_REM}rem` as unknown as number;
}

function measureScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_REM;
}

let scale = measureScale();
const listeners = new Set<() => void>();

// No event reports a new text size, but a box one rem wide changes with it.
const probe = document.body.appendChild(document.createElement('div'));
probe.style.cssText = 'position:fixed;width:1rem;height:1px;visibility:hidden';
new ResizeObserver(() => {
  scale = measureScale();
  listeners.forEach((listener) => listener());
}).observe(probe);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useTextScale(): number {
  return useSyncExternalStore(subscribe, () => scale);
}
