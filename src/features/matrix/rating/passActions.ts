import { noteCell, rateCell, type Cell } from '@/features/domain/cells';
import { setFalsifierLink } from '@/features/domain/falsifiers';
import type { RatingValue } from '@/features/domain/ratings';
import type { Board } from '@/features/domain/schema';
import { editAtOnce, undo } from '@/features/store/edits';

import type { Matrix, MatrixState } from '../matrixStore';
import type { TypedNote } from './NotedSheet';
import { currentCell, step, undoStep, type Move, type Pass } from './pass';
import { keepUnsavedNote } from './useRatingNote';

const DOUBLE_TAP_MS = 150;

export function passIn({ sheet }: MatrixState): Pass | undefined {
  return sheet?.on === 'pass' ? sheet.pass : undefined;
}

export interface PassActions {
  rate: (value: RatingValue, note: TypedNote | undefined, by: 'tap' | 'key') => Promise<boolean>;
  saveNote: (note: TypedNote) => Promise<boolean>;
  link: (linked: boolean) => void;
  move: (move: 'skipped' | 'back') => void;
  takeBack: () => void;
}

/** Each reads the pass afresh: a tap can land before the last one has rendered. */
export function passActions(matrix: Matrix): PassActions {
  const { boardId, sheets } = matrix;
  const current = (): Pass | undefined => passIn(matrix.getState());
  let lastTap: { value: RatingValue; at: number } | undefined;

  const goTo = (pass: Pass): void => {
    lastTap = undefined;
    sheets.open(currentCell(pass) && { on: 'pass', pass });
  };

  const edit = async (
    move: Move,
    change: (board: Board, cell: Cell, note: string | undefined) => Board,
    typed?: TypedNote,
  ): Promise<boolean> => {
    const before = current();
    const cell = before && currentCell(before);
    if (!before || !cell) return false;
    const note = typed?.cell === cell ? typed.text : undefined;
    const after = step(before, move, note);
    const saved = await matrix.together(() => {
      goTo(after);
      return editAtOnce(boardId, (board) => change(board, cell, note));
    });
    // The board has gone back to its last saved state, so the pass goes back with it.
    const now = current();
    if (!saved && (now ? now.position >= after.position : !currentCell(after))) goTo(before);
    return saved;
  };

  return {
    rate: async (value, typed, by) => {
      const at = performance.now();
      if (by === 'tap' && lastTap?.value === value && at - lastTap.at < DOUBLE_TAP_MS) return false;
      const saving = edit(
        'rated',
        (board, cell, note) => rateCell(board, cell, value, note),
        typed,
      );
      if (by === 'tap') lastTap = { value, at };
      return saving;
    },
    saveNote: (typed) => edit('edited', (board) => noteCell(board, typed.cell, typed.text), typed),
    link: (linked) => void edit('edited', (board, cell) => setFalsifierLink(board, cell, linked)),
    move: (move) => {
      const pass = current();
      if (pass) goTo(step(pass, move));
    },
    takeBack: () => {
      const pass = current();
      if (!pass?.lastStep) return;
      const { edited, note } = pass.lastStep;
      const earlier = undoStep(pass);
      const cell = currentCell(earlier);
      // Undoing a mistaken rating takes its note off the board, so the field offers it again.
      if (cell && note) keepUnsavedNote(boardId, cell, note);
      if (edited) void undo(boardId);
      goTo(earlier);
    },
  };
}
