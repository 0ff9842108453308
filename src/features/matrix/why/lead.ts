import { isActive } from '@/features/domain/board';
import { firstBy, firstPlaced } from '@/features/domain/rank';
import { ratingAt } from '@/features/domain/ratings';
import type { Board, Hypothesis } from '@/features/domain/schema';
import { compareScores, POINTS, tallyOf, type Scores } from '@/features/domain/scores';

const MOST_POINTS = POINTS.strongAgainst.refutation;

export function pointsAt({ ratings }: Hypothesis, column: number): Scores {
  return POINTS[ratingAt(ratings, column)?.value ?? 'neutral'];
}

/** The columns that are not set aside. */
export function countedColumns({ evidence }: Board): number[] {
  return evidence.flatMap(({ setAside }, column) => (setAside ? [] : column));
}

function favours(column: number, row: Hypothesis, other: Hypothesis): boolean {
  return compareScores(pointsAt(row, column), pointsAt(other, column)) < 0;
}

/** Whose rating makes a column favour one row: the other's refutation, or else its own support. */
export function decidingRow(column: number, favoured: Hypothesis, other: Hypothesis): Hypothesis {
  const refutes = pointsAt(other, column).refutation > pointsAt(favoured, column).refutation;
  return refutes ? other : favoured;
}

export interface Dependency {
  column: number;
  /** Who would be first without this column. Several means a tie. */
  first: Hypothesis[];
  /** The row whose rating in this column keeps that from happening. */
  deciding: Hypothesis;
}

/** The columns that, left out one at a time, change who is first. */
export function leadDependencies(board: Board): Dependency[] {
  const now = firstPlaced(board);
  if (!now[0]) return [];
  // One column can't close a wider gap, which spares a large board most of the recount.
  const reach = tallyOf(board, now[0]).refutation + MOST_POINTS;
  const contenders = board.hypotheses.filter(
    (each) => isActive(each) && tallyOf(board, each).refutation <= reach,
  );
  return countedColumns(board).flatMap((column) => {
    const first = firstBy(contenders, (row) => {
      const [all, left] = [tallyOf(board, row), pointsAt(row, column)];
      return { refutation: all.refutation - left.refutation, support: all.support - left.support };
    });
    // First place changes exactly when the column favours one who is first over one who would be.
    for (const gainer of first) {
      const loser = now.find((row) => favours(column, row, gainer));
      if (loser) return { column, first, deciding: decidingRow(column, loser, gainer) };
    }
    return [];
  });
}

/** Counted, rated for every active hypothesis, and worth the same to each. */
export function isNonDiagnostic({ hypotheses, evidence }: Board, column: number): boolean {
  const active = hypotheses.filter(isActive);
  const [first, second] = active;
  if (!first || !second || evidence[column]?.setAside) return false;
  return active.every(
    (each) =>
      ratingAt(each.ratings, column) !== undefined &&
      compareScores(pointsAt(each, column), pointsAt(first, column)) === 0,
  );
}

/** The columns on which `row` does better than `other`, by the widest margin first. */
export function columnsFavouring(board: Board, row: Hypothesis, other: Hypothesis): number[] {
  const margin = (column: number): Scores => {
    const [ours, theirs] = [pointsAt(row, column), pointsAt(other, column)];
    return {
      refutation: ours.refutation - theirs.refutation,
      support: ours.support - theirs.support,
    };
  };
  return countedColumns(board)
    .filter((column) => favours(column, row, other))
    .sort((a, b) => compareScores(margin(a), margin(b)) || a - b);
}

/** The columns that add to one of a row's scores, the strong ones first. */
export function columnsScoring(board: Board, row: Hypothesis, score: keyof Scores): number[] {
  const points = (column: number): number => pointsAt(row, column)[score];
  return countedColumns(board)
    .filter((column) => points(column) > 0)
    .sort((a, b) => points(b) - points(a) || a - b);
}

export function unratedColumns(board: Board, { ratings }: Hypothesis): number[] {
  return countedColumns(board).filter((column) => !ratingAt(ratings, column));
}
