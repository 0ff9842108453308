import { announce } from '@/components/platform/announce';
import { redo, undo } from '@/features/store/edits';

// A screen reader's focus is on the button, far from whatever changed.

export function undoAloud(boardId: string): void {
  void undo(boardId).then((saved) => saved && announce('Undone'));
}

export function redoAloud(boardId: string): void {
  void redo(boardId).then((saved) => saved && announce('Redone'));
}
