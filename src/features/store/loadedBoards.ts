import type { Board } from '@/features/domain/schema';

import { startHistory, type History } from './history';
import { journal } from './journal';
import { SavedValue } from './savedValue';
import { useJournalState } from './state';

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

/** Boards that nothing holds make way, so a board's undo steps last until another is opened. */
export function keepBoard(board: Board): SavedValue<History> {
  const { boards, drafts, loaded } = journal();
  // Only now, when no undo step can bring their subjects back.
  drafts.discardOrphans(board);
  for (const [id, other] of loaded) if (!holders.has(id) && other.isSaved) forgetBoard(id);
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
  if (loaded.has(id)) return loaded.get(id);
  const writeCount = boards.writeCountOf(id);
  const board = await boards.read(id);
  // It may have been loaded, replaced or deleted meanwhile.
  if (loaded.has(id) || boards.writeCountOf(id) !== writeCount) return loadBoard(id);
  return board && keepBoard(board);
}
