import { columnOf, hypothesisOf } from '@/features/domain/board';
import type { Cell } from '@/features/domain/cells';
import { ratingAt, type Rating } from '@/features/domain/ratings';
import type { Board } from '@/features/domain/schema';

interface CellFacts {
  hypothesis: string;
  evidence: string;
  column: number;
  rating: Rating | undefined;
  note: string | undefined;
}

export function cellFacts(board: Board, { hypothesisId, evidenceId }: Cell): CellFacts {
  const { title, ratings, ratingNotes } = hypothesisOf(board, hypothesisId);
  const column = columnOf(board, evidenceId);
  return {
    hypothesis: title,
    evidence: board.evidence[column]?.title ?? '',
    column,
    rating: ratingAt(ratings, column),
    note: ratingNotes?.[evidenceId],
  };
}

/** A failed write can take back a row or a column while its sheet is open. */
export function hasCell({ hypotheses, evidence }: Board, cell: Cell): boolean {
  return (
    hypotheses.some(({ id }) => id === cell.hypothesisId) &&
    evidence.some(({ id }) => id === cell.evidenceId)
  );
}
