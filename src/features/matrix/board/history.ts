import { showToast } from '@/components/toast';
import { redo, undo } from '@/features/store/edits';
import { useJournalState } from '@/features/store/state';
import { wordsFor } from '@/features/vocabulary/words';

import { describeChange } from './describeChange';

export function canStep(boardId: string, direction: 'past' | 'future'): boolean {
  return Boolean(useJournalState.getState().loaded[boardId]?.[direction].length);
}

// What changed may be far off screen, so both name it.

export function undoAloud(boardId: string): void {
  const { loaded, settings } = useJournalState.getState();
  const history = loaded[boardId];
  const previous = history?.past.at(-1);
  if (!history || !previous) return;
  const change = describeChange(previous, history.board, wordsFor(settings.plainEnglish));
  void undo(boardId).then((saved) => saved && showToast(`Undid ${change}.`));
}

export function redoAloud(boardId: string): void {
  const { loaded, settings } = useJournalState.getState();
  const history = loaded[boardId];
  const next = history?.future[0];
  if (!history || !next) return;
  const change = describeChange(history.board, next, wordsFor(settings.plainEnglish));
  void redo(boardId).then((saved) => saved && showToast(`Redid ${change}.`));
}
