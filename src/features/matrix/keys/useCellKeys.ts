import { useEffect, useRef } from 'react';

import { announce } from '@/components/platform/announce';
import { showToast } from '@/components/toast';
import { clearCell, rateCell, type Cell } from '@/features/domain/cells';
import { editAtOnce } from '@/features/store/edits';
import { RATING_LABELS } from '@/features/vocabulary/labels';

import type { Matrix } from '../matrixStore';
import { cellFacts } from '../rating/cellFacts';
import { CLEAR_KEYS, ratingForKey } from './keyMeanings';

/** Rows wait this long after the last key, so that they don't move under the arrow keys. */
const PAUSE_MS = 1200;

/** Rates or clears the focused cell without opening its sheet, and says whether it used the key. */
export function useCellKeys(matrix: Matrix): (key: string, cell: Cell) => boolean {
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);

  return (key, cell) => {
    const { board, typing } = matrix.getState();
    const value = ratingForKey(key);
    const edits = value !== undefined || CLEAR_KEYS.includes(key);
    if (edits || typing) {
      matrix.setTyping(true);
      clearTimeout(pause.current);
      pause.current = setTimeout(() => matrix.setTyping(false), PAUSE_MS);
    }
    if (!edits) return false;
    const losesNote = !value && cellFacts(board, cell).note;
    void editAtOnce(board.id, (latest) =>
      value ? rateCell(latest, cell, value) : clearCell(latest, cell),
    ).then((saved) => {
      if (saved && losesNote) showToast('Cleared the rating and its note. Undo brings both back.');
      else if (saved) announce(value ? RATING_LABELS[value] : 'Cleared');
    });
    return true;
  };
}
