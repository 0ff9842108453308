import { useState } from 'react';
import { z } from 'zod';

import type { Cell } from '@/features/domain/cells';
import { TEXT_RULES, textProblem } from '@/features/domain/limits';
import { useDraft } from '@/features/store/useDraft';

const notesSchema = z.record(z.string(), z.string());
type Notes = z.infer<typeof notesSchema>;
const NO_NOTES: Notes = {};

function without(notes: Notes, key: string): Notes {
  return Object.fromEntries(Object.entries(notes).filter(([each]) => each !== key));
}

interface RatingNote {
  text: string;
  /** It differs from the saved note. */
  changed: boolean;
  problem: string | undefined;
  shown: boolean;
  /** The user opened the field, so it should take the focus. */
  asked: boolean;
  show: () => void;
  set: (text: string) => void;
  /** Call it once the note is saved. */
  markSaved: () => void;
  discard: () => void;
}

/** The note being typed for a cell. Until it is saved it waits with that cell, even after Skip. */
export function useRatingNote(boardId: string, cell: Cell, saved: string = ''): RatingNote {
  const drafts = useDraft(`rating-notes:${boardId}`, notesSchema, NO_NOTES);
  const key = `${cell.hypothesisId}:${cell.evidenceId}`;
  const [openedFor, setOpenedFor] = useState<string>();
  const typed = drafts.value[key];
  // Undoing a mistaken rating takes its note off the board, so the field offers it again.
  const [savedHere, setSavedHere] = useState(NO_NOTES);
  const remember = (note: string): void => setSavedHere((all) => ({ ...all, [key]: note }));
  const text = typed ?? (saved || (savedHere[key] ?? ''));
  const discard = (): void => {
    if (typed !== undefined) drafts.set(without(drafts.value, key));
  };
  return {
    text,
    changed: text !== saved,
    problem: textProblem(TEXT_RULES.note, text),
    shown: openedFor === key || text !== '',
    asked: openedFor === key && text === '',
    show: () => setOpenedFor(key),
    set: (next) => {
      setOpenedFor(key);
      remember('');
      drafts.set(next === saved ? without(drafts.value, key) : { ...drafts.value, [key]: next });
    },
    markSaved: () => {
      remember(text);
      discard();
    },
    discard,
  };
}
