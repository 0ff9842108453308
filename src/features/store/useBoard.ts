import { useEffect, useState } from 'react';

import type { Board } from '@/features/domain/schema';

import { holdBoard, loadBoard } from './loadedBoards';
import { BOARD } from './repository/keys';
import { useJournalState } from './state';

export type BoardLookup = 'loading' | 'missing' | 'unreadable' | 'failed' | Board;

/** Loads a board and follows its edits. */
export function useBoard(id: string): BoardLookup {
  const board = useJournalState((state) => state.loaded[id]?.board);
  const [read, setRead] = useState<{ id: string; absence: 'missing' | 'failed' }>();
  useEffect(() => {
    const release = holdBoard(id);
    loadBoard(id).then(
      () => setRead({ id, absence: 'missing' }),
      () => setRead({ id, absence: 'failed' }),
    );
    return release;
  }, [id]);
  const unreadable = useJournalState((state) =>
    state.troubles.some(({ key }) => key.endsWith(BOARD + id)),
  );
  if (board) return board;
  if (read?.id !== id) return 'loading';
  return unreadable ? 'unreadable' : read.absence;
}

export function useCanStep(id: string, direction: 'past' | 'future'): boolean {
  return useJournalState((state) => Boolean(state.loaded[id]?.[direction].length));
}
