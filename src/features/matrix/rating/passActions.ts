import { noteCell, rateCell, type Cell } from '@/features/domain/cells';
import { setFalsifierLink } from '@/features/domain/falsifiers';
import type { RatingValue } from '@/features/domain/ratings';
import type { Board } from '@/features/domain/schema';
import { editAtOnce, undo } from '@/features/store/edits';

import { loadedBoard, type Matrix, type MatrixState } from '../matrixStore';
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
  move: (move: Move) => void;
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
    const saved = await matrix.together(() => {
      const board = loadedBoard(boardId);
      const saving = editAtOnce(boardId, (latest) => change(latest, cell, note));
      // Giving a cell the rating that it has leaves nothing for Undo to take back.
      goTo(step(before, move, loadedBoard(boardId) === board ? undefined : { note }));
      return saving;
    });
    // The board has gone back to its last saved state, so the pass goes back with it.
    const now = current();
    const wasLast = before.position === before.cells.length - 1;
    if (!saved && (now ? now.position >= before.position : wasLast)) goTo(before);
    return saved;
  };

  return {
    rate: async (value, typed, by) => {
      const at = performance.now();
      if (by === 'tap' && lastTap?.value === value && at - lastTap.at < DOUBLE_TAP_MS) return false;
      const saving = edit('on', (board, cell, note) => rateCell(board, cell, value, note), typed);
      if (by === 'tap') lastTap = { value, at };
      return saving;
    },
    saveNote: (typed) => edit('stay', (board) => noteCell(board, typed.cell, typed.text), typed),
    link: (linked) => void edit('stay', (board, cell) => setFalsifierLink(board, cell, linked)),
    move: (move) => {
      const pass = current();
      if (pass) goTo(step(pass, move));
    },
    takeBack: () => {
      const pass = current();
      if (!pass?.lastStep) return;
      const made = pass.lastStep.edit;
      const earlier = undoStep(pass);
      const cell = currentCell(earlier);
      // Undoing a mistaken rating takes its note off the board, so the field offers it again.
      if (cell && made?.note) keepUnsavedNote(boardId, cell, made.note);
      if (made) void undo(boardId);
      goTo(earlier);
    },
  };
}
