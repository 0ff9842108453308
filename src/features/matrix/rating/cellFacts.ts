import { columnOf, hypothesisOf } from '@/features/domain/board';
import type { Cell } from '@/features/domain/cells';
import { ratingAt, type Rating } from '@/features/domain/ratings';
import type { Board, Evidence, Hypothesis } from '@/features/domain/schema';

export interface CellFacts {
  hypothesis: Hypothesis;
  evidence: Evidence;
  column: number;
  rating: Rating | undefined;
  note: string | undefined;
  /** The evidence is linked as the hypothesis's falsifier. */
  linked: boolean;
}

export function cellFacts(board: Board, { hypothesisId, evidenceId }: Cell): CellFacts {
  const hypothesis = hypothesisOf(board, hypothesisId);
  const column = columnOf(board, evidenceId);
  const evidence = board.evidence[column] as Evidence;
  return {
    hypothesis,
    evidence,
    column,
    rating: ratingAt(hypothesis.ratings, column),
    note: hypothesis.ratingNotes?.[evidenceId],
    linked: evidence.falsifiesHypothesisIds.includes(hypothesisId),
  };
}

/** A failed write can take back a row or a column while its sheet is open. */
export function hasCell({ hypotheses, evidence }: Board, cell: Cell): boolean {
  return (
    hypotheses.some(({ id }) => id === cell.hypothesisId) &&
    evidence.some(({ id }) => id === cell.evidenceId)
  );
}
