import { Refusal } from '@/features/domain/refusal';
import type { Board } from '@/features/domain/schema';

import { attempt, BOARD_GONE } from './failures';
import { advance, rewrite, stepBack, stepForward, type History } from './history';
import { journal } from './journal';
import { holdBoard, loadBoard } from './loadedBoards';
import type { SavedValue, Showing } from './savedValue';
import { publishSummaries } from './summaries';

/** One of the domain's pure edits. It throws a `Refusal` when the rules forbid it. */
export type Edit = (board: Board, now: Date) => Board;

type Step = (history: History) => History;

/** Gives `task` the board's latest history, or nothing when the board is gone. */
async function withHistory<T>(
  id: string,
  task: (history: SavedValue<History> | undefined) => Promise<T>,
): Promise<T> {
  const release = holdBoard(id);
  try {
    // No await for a loaded board: an edit must show in the tap's own frame.
    const history = journal().loaded.get(id) ?? (await loadBoard(id));
    return await task(journal().boards.has(id) ? history : undefined);
  } finally {
    release();
  }
}

function change(id: string, step: Step, showing: Showing): Promise<boolean> {
  const apply = (history: SavedValue<History> | undefined): Promise<boolean> => {
    if (!history) throw new Refusal(BOARD_GONE);
    return history.set(step(history.latest), showing);
  };
  return attempt(() => withHistory(id, apply), false);
}

function applying(edit: Edit): Step {
  return (history) => {
    const now = new Date();
    const next = edit(history.board, now);
    if (next === history.board) return history;
    return advance(history, { ...next, updatedAt: now.toISOString() });
  };
}

/**
 * Shows the edit at once, as one undo step, and resolves to whether it was saved. On a refusal or
 * a failed write the user gets a toast and the last saved board. A form awaits this before it
 * closes, so that its text is not lost.
 */
export function editAtOnce(id: string, edit: Edit): Promise<boolean> {
  return change(id, applying(edit), 'atOnce');
}

/** Like `editAtOnce`, but shows nothing until it is saved, and then updates the summaries too. */
export async function editOnceSaved(id: string, edit: Edit): Promise<boolean> {
  const saved = await change(id, applying(edit), 'onceSaved');
  await publishSummaries();
  return saved;
}

/** For a setting: changes the board and its undo steps alike, and no date. It may be gone. */
export function reviseBoard(id: string, revise: (board: Board) => Board): Promise<boolean> {
  return withHistory(
    id,
    async (history) => history?.set(rewrite(history.latest, revise), 'onceSaved') ?? true,
  );
}

export function undo(id: string): Promise<boolean> {
  return change(id, stepBack, 'atOnce');
}

export function redo(id: string): Promise<boolean> {
  return change(id, stepForward, 'atOnce');
}
