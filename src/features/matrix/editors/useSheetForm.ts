import { useState } from 'react';
import type { z } from 'zod';

import { useDraft } from '@/features/store/useDraft';

interface SheetForm<Values> {
  values: Values;
  change: (changes: Partial<Values>) => void;
  /** Save has been pressed, so it is time to point out what is missing. */
  tried: boolean;
  /** For the `Sheet`, which asks before it discards anything. */
  sheet: { dirty: boolean; onClose: () => void };
  /** Unless there is a problem, saves and then closes. A failed save keeps the sheet and its text. */
  submit: (problems: unknown[], save: () => Promise<boolean>) => Promise<void>;
}

/** A form in a sheet, whose text also outlives Back and the app being killed. */
export function useSheetForm<Values extends object>(
  draftName: string,
  schema: z.ZodType<Values>,
  saved: Values,
  onClose: () => void,
): SheetForm<Values> {
  const [initial] = useState(saved);
  const draft = useDraft(draftName, schema, initial);
  const [tried, setTried] = useState(false);
  const close = (): void => {
    draft.discard();
    onClose();
  };
  return {
    values: draft.value,
    change: (changes) => draft.set({ ...draft.value, ...changes }),
    tried,
    sheet: { dirty: JSON.stringify(draft.value) !== JSON.stringify(initial), onClose: close },
    submit: async (problems, save) => {
      setTried(true);
      if (!problems.some(Boolean) && (await save())) close();
    },
  };
}
