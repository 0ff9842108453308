import { Refusal } from '@/features/domain/refusal';
import type { Board } from '@/features/domain/schema';

import { attempt, BOARD_GONE } from './failures';
import { advance, stepBack, stepForward, type History } from './history';
import { journal } from './journal';
import { holdBoard, loadBoard } from './loadedBoards';
import type { Showing } from './savedValue';
import { publishSummaries } from './summaries';

/** One of the domain's pure edits. It throws a `Refusal` when the rules forbid it. */
export type Edit = (board: Board, now: Date) => Board;

type Step = (history: History, now: Date) => History;

function change(id: string, step: Step, showing: Showing): Promise<boolean> {
  const release = holdBoard(id);
  return attempt(async () => {
    // No await for a loaded board: an edit must show in the tap's own frame.
    const history = journal().loaded.get(id) ?? (await loadBoard(id));
    if (!history || !journal().boards.has(id)) throw new Refusal(BOARD_GONE);
    return history.set(step(history.latest, new Date()), showing);
  }, false).finally(release);
}

function applying(edit: Edit): Step {
  return (history, now) => advance(history, edit(history.board, now), now);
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

export function undo(id: string): Promise<boolean> {
  return change(id, stepBack, 'atOnce');
}

export function redo(id: string): Promise<boolean> {
  return change(id, stepForward, 'atOnce');
}
