import { useEffect, useEffectEvent } from 'react';

import type { KeyHandler } from './keyMeanings';

export const HAS_KEYBOARD: boolean = matchMedia('(hover: hover) and (pointer: fine)').matches;

function nameOf({ key, ctrlKey, metaKey, shiftKey }: KeyboardEvent): string {
  return ctrlKey || metaKey ? `Mod+${shiftKey ? 'Shift+' : ''}${key.toLowerCase()}` : key;
}

/** Hears the keys that are pressed outside text fields. */
export function useKeys(handler: KeyHandler): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const typing = event.target instanceof Element && event.target.matches('input, textarea');
    if (!typing && !event.altKey && handler(nameOf(event))) event.preventDefault();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
