import { useSyncExternalStore } from 'react';
import type { TextStyle } from 'react-native';

const DEFAULT_REM = 16;

/** Only `rem` follows the browser's text size. React Native's types know numbers alone. */
export function textSize(points: number): number {
  return `${points / DEFAULT_REM}rem` as unknown as number;
}

export function capTextSize(type: TextStyle, multiplier: number): TextStyle | undefined {
  const cap = (rem: unknown): number =>
    `min(${rem}, ${parseFloat(String(rem)) * DEFAULT_REM * multiplier}px)` as unknown as number;
  return { fontSize: cap(type.fontSize), lineHeight: cap(type.lineHeight) };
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
