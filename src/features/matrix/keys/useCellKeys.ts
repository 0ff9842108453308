import { useEffect, useState } from 'react';

import { announce } from '@/components/platform/announce';
import { clearCell, rateCell, type Cell } from '@/features/domain/cells';
import { editAtOnce } from '@/features/store/edits';
import { RATING_LABELS } from '@/features/vocabulary/labels';

import { CLEAR_KEYS, ratingForKey } from './keyMeanings';

const PAUSE_MS = 1200;

interface CellKeys {
  /** True from a rating until the keys pause, so that rows don't move under the arrow keys. */
  rating: boolean;
  onCellKey: (key: string, cell: Cell) => boolean;
  /** Ends the run without waiting for the pause. */
  settle: () => void;
}

/** Rates or clears the focused cell without opening its sheet. */
export function useCellKeys(boardId: string): CellKeys {
  const [keysInRun, setKeysInRun] = useState(0);
  useEffect(() => {
    if (keysInRun === 0) return;
    const pause = setTimeout(() => setKeysInRun(0), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [keysInRun]);

  const onCellKey = (key: string, cell: Cell): boolean => {
    const value = ratingForKey(key);
    const edits = value !== undefined || CLEAR_KEYS.includes(key);
    setKeysInRun((count) => (edits || count > 0 ? count + 1 : 0));
    if (!edits) return false;
    void editAtOnce(boardId, (board) =>
      value ? rateCell(board, cell, value) : clearCell(board, cell),
    ).then((saved) => saved && announce(value ? RATING_LABELS[value] : 'Cleared'));
    return true;
  };
  return { rating: keysInRun > 0, onCellKey, settle: () => setKeysInRun(0) };
}
