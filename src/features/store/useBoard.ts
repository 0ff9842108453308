import { useEffect, useState } from 'react';

import { holdBoard, loadBoard } from './loadedBoards';
import { BOARD } from './repository/keys';
import { useJournalState } from './state';

export type Presence = 'loading' | 'missing' | 'unreadable' | 'failed' | 'present';

/** Loads a board and holds it in memory. An edit to it renders nothing here. */
export function useBoard(id: string): Presence {
  const present = useJournalState((state) => Boolean(state.loaded[id]));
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
  if (present) return 'present';
  if (read?.id !== id) return 'loading';
  return unreadable ? 'unreadable' : read.absence;
}

export function useCanStep(id: string, direction: 'past' | 'future'): boolean {
  return useJournalState((state) => Boolean(state.loaded[id]?.[direction].length));
}
