import { useState } from 'react';
import { z } from 'zod';

import { journal } from './journal';

export interface Draft<T> {
  value: T;
  set: (value: T) => void;
  /** Call it once the form is saved, or when the user cancels on purpose. */
  discard: () => void;
}

const fieldsSchema = z.record(z.string(), z.unknown());

function isSame(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Keeping only the fields that were changed lets the others follow what is saved meanwhile. */
function changedPart(value: unknown, initial: unknown): unknown {
  const [fields, before] = [value, initial].map((each) => fieldsSchema.safeParse(each).data);
  if (!fields || !before) return value;
  return Object.fromEntries(
    Object.entries(fields).filter(([name, field]) => !isSame(field, before[name])),
  );
}

function completed(part: unknown, initial: unknown): unknown {
  const [fields, before] = [part, initial].map((each) => fieldsSchema.safeParse(each).data);
  return fields && before ? { ...before, ...fields } : part;
}

/**
 * Form state that outlives a swipe, Back and the app being killed. A name that ends in a board's
 * id, or in that and the id of one of its parts, goes when they do. The name must not change while
 * mounted: key the component by it. Inside a sheet, call this in the sheet's content, or
 * keystrokes are dropped.
 */
export function useDraft<T>(name: string, schema: z.ZodType<T>, initial: T): Draft<T> {
  const [value, setValue] = useState(() => {
    const kept = schema.safeParse(completed(journal().unsaved.get(name), initial));
    return kept.success ? kept.data : initial;
  });
  const discard = (): void => journal().unsaved.discard(name);
  const set = (next: T): void => {
    setValue(next);
    if (isSame(next, initial)) discard();
    else journal().unsaved.set(name, changedPart(next, initial));
  };
  return { value, set, discard };
}
