import { useState } from 'react';

import type { Board } from '@/features/journal/schema';

function sameRowsAndColumns(a: Board, b: Board): boolean {
  return (
    a.evidence === b.evidence &&
    a.hypotheses.length === b.hypotheses.length &&
    a.hypotheses.every(({ id }, row) => id === b.hypotheses[row]?.id)
  );
}

/**
 * The board as it last was while `holding` was false. A failed write can take back a row or a
 * column at any time, and that is never held.
 */
export function useSettled(board: Board, holding: boolean): Board {
  const [settled, setSettled] = useState(board);
  if (settled === board || (holding && sameRowsAndColumns(settled, board))) return settled;
  setSettled(board);
  return board;
}
