import { Refusal } from '@/features/journal/refusal';
import type { Board } from '@/features/journal/schema';

import { attempt } from './failures';
import { advance, stepBack, stepForward, type History } from './history';
import { journal } from './journal';
import { holdBoard, loadBoard } from './loadedBoards';
import type { Showing } from './savedValue';
import { publishSummaries } from './summaries';

/** One of the journal's pure edits. It throws a `Refusal` when the rules forbid it. */
export type Edit = (board: Board, now: Date) => Board;

function change(
  id: string,
  step: (history: History) => History,
  showing: Showing,
): Promise<boolean> {
  const release = holdBoard(id);
  return attempt(async () => {
    // No await for a loaded board: the edit must show in the tap's own frame.
    const value = journal().loaded.get(id) ?? (await loadBoard(id));
    if (!value) throw new Refusal('That board is no longer in the journal.');
    const next = step(value.latest);
    return next === value.latest || value.set(next, showing);
  }, false).finally(release);
}

function applying(edit: Edit): (history: History) => History {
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
export function editBoard(id: string, edit: Edit): Promise<boolean> {
  return change(id, applying(edit), 'atOnce');
}

/** Like `editBoard`, but shows nothing until it is saved, and then updates the summaries too. */
export async function commitBoard(id: string, edit: Edit): Promise<boolean> {
  const saved = await change(id, applying(edit), 'onceSaved');
  await publishSummaries();
  return saved;
}

export function undo(id: string): Promise<boolean> {
  return change(id, stepBack, 'atOnce');
}

export function redo(id: string): Promise<boolean> {
  return change(id, stepForward, 'atOnce');
}
