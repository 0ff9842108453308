import type { Board } from '@/features/domain/schema';

import { startHistory, type History } from './history';
import { journal } from './journal';
import { SavedValue } from './savedValue';
import { useJournalState } from './state';

/** How many boards keep their undo steps once no screen shows them. */
const UNDOABLE_BOARDS = 10;

const holders = new Map<string, number>();

function show(id: string, history: History | undefined): void {
  useJournalState.setState(({ loaded }) => ({ loaded: { ...loaded, [id]: history } }));
}

/** Keeps a board in memory until the returned function is called. */
export function holdBoard(id: string): () => void {
  holders.set(id, (holders.get(id) ?? 0) + 1);
  return () => {
    const left = (holders.get(id) ?? 1) - 1;
    if (left > 0) holders.set(id, left);
    else holders.delete(id);
  };
}

export function forgetBoard(id: string): void {
  journal().loaded.delete(id);
  useJournalState.setState(({ loaded: { [id]: _forgotten, ...loaded } }) => ({ loaded }));
}

/** Forgets the boards that nothing holds, except the latest few that have undo steps. */
function makeWay(): void {
  let kept = 0;
  for (const [id, { isSaved, latest }] of [...journal().loaded].reverse()) {
    if (holders.has(id) || !isSaved) continue;
    const hasSteps = latest.past.length + latest.future.length > 0;
    if (!hasSteps || ++kept > UNDOABLE_BOARDS) forgetBoard(id);
  }
}

export function keepBoard(board: Board): SavedValue<History> {
  const { boards, unsaved, loaded } = journal();
  // Only now, when no undo step can bring their subjects back.
  unsaved.discardOrphans(board);
  makeWay();
  const kept = new SavedValue(
    startHistory(board),
    (history) => boards.save(history.board),
    (history) => show(board.id, history),
  );
  loaded.set(board.id, kept);
  return kept;
}

export async function loadBoard(id: string): Promise<SavedValue<History> | undefined> {
  const { boards, loaded } = journal();
  const kept = loaded.get(id);
  if (kept) {
    // It goes to the end, as the latest used.
    loaded.delete(id);
    loaded.set(id, kept);
    return kept;
  }
  const writeCount = boards.writeCountOf(id);
  const board = await boards.read(id);
  // It may have been loaded, replaced or deleted meanwhile.
  if (loaded.has(id) || boards.writeCountOf(id) !== writeCount) return loadBoard(id);
  return board && keepBoard(board);
}
