import { useState } from 'react';

import type { Board } from '@/features/domain/schema';

function sameRowsAndColumns(a: Board, b: Board): boolean {
  return (
    a.evidence === b.evidence &&
    a.hypotheses.length === b.hypotheses.length &&
    a.hypotheses.every(({ id, status }, row) => {
      const other = b.hypotheses[row];
      return id === other?.id && status === other.status;
    })
  );
}

/**
 * The board as it last was while `holding` was false. Undo or a failed write can add,
 * remove or rule out a row or a column meanwhile, and that is never held.
 */
export function useSettled(board: Board, holding: boolean): Board {
  const [settled, setSettled] = useState(board);
  if (settled === board || (holding && sameRowsAndColumns(settled, board))) return settled;
  setSettled(board);
  return board;
}
