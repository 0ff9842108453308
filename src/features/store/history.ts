import type { Board } from '@/features/domain/schema';

// Edits share most of a board with the one before, so a step costs little.
const UNDO_STEPS = 100;

export interface History {
  board: Board;
  past: Board[];
  future: Board[];
}

export function startHistory(board: Board): History {
  return { board, past: [], future: [] };
}

/** Undo covers an open board only: it ends at Conclude and starts afresh at Reopen. */
export function advance({ board, past }: History, next: Board): History {
  if (board.conclusion || next.conclusion) return startHistory(next);
  return { board: next, past: [...past.slice(1 - UNDO_STEPS), board], future: [] };
}

export function rewrite(history: History, revise: (board: Board) => Board): History {
  const board = revise(history.board);
  if (board === history.board) return history;
  return { board, past: history.past.map(revise), future: history.future.map(revise) };
}

export function stepBack(history: History): History {
  const { board, past, future } = history;
  const previous = past[past.length - 1];
  if (!previous) return history;
  return { board: previous, past: past.slice(0, -1), future: [board, ...future] };
}

export function stepForward(history: History): History {
  const [next, ...future] = history.future;
  if (!next) return history;
  return { board: next, past: [...history.past, history.board], future };
}
