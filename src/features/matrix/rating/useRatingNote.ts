import { useState } from 'react';
import { z } from 'zod';

import type { Cell } from '@/features/journal/cells';
import { TEXT_RULES, textProblem } from '@/features/journal/limits';
import { useDraft } from '@/features/store/useDraft';

const notesSchema = z.record(z.string(), z.string());
const NO_NOTES: z.infer<typeof notesSchema> = {};

interface RatingNote {
  text: string;
  /** It differs from the saved note. */
  changed: boolean;
  problem: string | undefined;
  shown: boolean;
  show: () => void;
  set: (text: string) => void;
  discard: () => void;
}

/** The note being typed for a cell. Until it is saved it waits with that cell, even after Skip. */
export function useRatingNote(boardId: string, cell: Cell, saved: string = ''): RatingNote {
  const drafts = useDraft(`rating-notes:${boardId}`, notesSchema, NO_NOTES);
  const key = `${cell.hypothesisId}:${cell.evidenceId}`;
  const [openedFor, setOpenedFor] = useState<string>();
  const { [key]: typed, ...others } = drafts.value;
  const text = typed ?? saved;
  return {
    text,
    changed: text !== saved,
    problem: textProblem(TEXT_RULES.note, text),
    shown: openedFor === key || text !== '',
    show: () => setOpenedFor(key),
    set: (next) => {
      setOpenedFor(key);
      drafts.set(next === saved ? others : { ...others, [key]: next });
    },
    discard: () => {
      if (typed !== undefined) drafts.set(others);
    },
  };
}
