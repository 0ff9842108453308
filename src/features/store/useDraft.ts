import { useState } from 'react';
import type { z } from 'zod';

import { journal } from './journal';

export interface Draft<T> {
  value: T;
  set: (value: T) => void;
  /** Call it once the form is saved, or when the user cancels on purpose. */
  discard: () => void;
}

/**
 * Form state that outlives a swipe, Back and the app being killed. A name that holds a board's id
 * goes when that board is deleted. The name must not change while mounted: key the component by
 * it. Inside a sheet, call this in the sheet's content, or keystrokes are dropped.
 */
export function useDraft<T>(name: string, schema: z.ZodType<T>, initial: T): Draft<T> {
  const [value, setValue] = useState(() => {
    const kept = schema.safeParse(journal().drafts.get(name));
    return kept.success ? kept.data : initial;
  });
  const discard = (): void => journal().drafts.discard(name);
  const set = (next: T): void => {
    setValue(next);
    if (JSON.stringify(next) === JSON.stringify(initial)) discard();
    else journal().drafts.set(name, next);
  };
  return { value, set, discard };
}
