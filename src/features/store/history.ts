import { nextRevision } from '@/features/domain/revisions';
import type { Board } from '@/features/domain/schema';
import { newId } from '@/utils/ids';
import { isSameData } from '@/utils/sameData';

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

/** `next` as the change that follows `board`. Undo and Redo are changes like any other. */
function following(board: Board, next: Board, now: Date): Board {
  return { ...next, ...nextRevision(board, newId), updatedAt: now.toISOString() };
}

/** Undo covers an open board only: it ends at Conclude and starts afresh at Reopen. */
export function advance(history: History, edited: Board, now: Date): History {
  const { board, past } = history;
  if (isSameData(edited, board)) return history;
  const next = following(board, edited, now);
  if (board.conclusion || next.conclusion) return startHistory(next);
  return { board: next, past: [...past.slice(1 - UNDO_STEPS), board], future: [] };
}

export function stepBack(history: History, now: Date): History {
  const { board, past, future } = history;
  const previous = past[past.length - 1];
  if (!previous) return history;
  return {
    board: following(board, previous, now),
    past: past.slice(0, -1),
    future: [board, ...future],
  };
}

export function stepForward(history: History, now: Date): History {
  const { board, past } = history;
  const [next, ...future] = history.future;
  if (!next) return history;
  return { board: following(board, next, now), past: [...past, board], future };
}
