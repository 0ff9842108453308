import { z } from 'zod';

import type { TextKeeper } from '@/utils/text';

import { journal } from './journal';

const keptSchema = z.object({ saved: z.string(), text: z.string() });

/** A draft of one text, named as for `useDraft`. It lapses if the saved text changes meanwhile. */
export function textKeeper(name: string, saved: string): TextKeeper {
  return {
    read: () => {
      const kept = keptSchema.safeParse(journal().unsaved.get(name)).data;
      return kept?.saved === saved ? kept.text : undefined;
    },
    keep: (text) => journal().unsaved.set(name, { saved, text }),
    discard: () => journal().unsaved.discard(name),
  };
}
