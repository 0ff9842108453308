import { useEffect, useEffectEvent } from 'react';

import { useOpenSheets } from '@/components/sheet/openSheets';

import type { KeyHandler, KeyOwner } from './keyMeanings';

export const HAS_KEYBOARD: boolean = matchMedia('(hover: hover) and (pointer: fine)').matches;

function nameOf({ key, ctrlKey, metaKey, shiftKey }: KeyboardEvent): string {
  return ctrlKey || metaKey ? `Mod+${shiftKey ? 'Shift+' : ''}${key.toLowerCase()}` : key;
}

/** Hears the keys that are pressed outside text fields, unless a sheet covers their owner. */
export function useKeys(owner: KeyOwner, handler: KeyHandler): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const typing = event.target instanceof Element && event.target.matches('input, textarea');
    const covered = useOpenSheets.getState().length > (owner === 'sheet' ? 1 : 0);
    if (!typing && !covered && !event.altKey && handler(nameOf(event))) event.preventDefault();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
