import { isActive } from '@/features/domain/board';
import { firstPlaced } from '@/features/domain/rank';
import { ratingAt } from '@/features/domain/ratings';
import type { Board, Hypothesis } from '@/features/domain/schema';
import { compareScores, POINTS, tallyOf, type Scores } from '@/features/domain/scores';

const MOST_POINTS = POINTS.strongAgainst.refutation;

function pointsAt({ ratings }: Hypothesis, column: number): Scores {
  return POINTS[ratingAt(ratings, column)?.value ?? 'neutral'];
}

function firstWithout(board: Board, contenders: Hypothesis[], column: number): Hypothesis[] {
  const scored = contenders.map((hypothesis) => {
    const { refutation, support } = tallyOf(board, hypothesis);
    const left = pointsAt(hypothesis, column);
    return {
      hypothesis,
      refutation: refutation - left.refutation,
      support: support - left.support,
    };
  });
  const best = scored.reduce((a, b) => (compareScores(a, b) <= 0 ? a : b));
  return scored.filter((each) => compareScores(each, best) === 0).map((each) => each.hypothesis);
}

export interface Dependency {
  column: number;
  /** Who would be first without this column. Several means a tie. */
  leaders: Hypothesis[];
}

/** The columns that, left out one at a time, change who is first. */
export function leadDependencies(board: Board): Dependency[] {
  const leaders = firstPlaced(board);
  if (!leaders[0]) return [];
  // One column can't close a wider gap, which spares a large board most of the recount.
  const reach = tallyOf(board, leaders[0]).refutation + MOST_POINTS;
  const contenders = board.hypotheses.filter(
    (each) => isActive(each) && tallyOf(board, each).refutation <= reach,
  );
  return board.evidence.flatMap((_, column) => {
    if (contenders.every((each) => !ratingAt(each.ratings, column))) return [];
    const first = firstWithout(board, contenders, column);
    const same = first.length === leaders.length && first.every((each) => leaders.includes(each));
    return same ? [] : { column, leaders: first };
  });
}

/** Rated for every active hypothesis, and worth the same to each. */
export function isNonDiagnostic({ hypotheses }: Board, column: number): boolean {
  const active = hypotheses.filter(isActive);
  const [first, second] = active;
  if (!first || !second) return false;
  return active.every(
    (each) =>
      ratingAt(each.ratings, column) !== undefined &&
      compareScores(pointsAt(each, column), pointsAt(first, column)) === 0,
  );
}

export interface Separator {
  column: number;
  favoured: Hypothesis;
}

/** The columns that score two hypotheses differently, the most telling for `leader` first. */
export function separators(leader: Hypothesis, rival: Hypothesis): Separator[] {
  return Array.from(leader.ratings, (_, column) => {
    const [ours, theirs] = [pointsAt(leader, column), pointsAt(rival, column)];
    return {
      column,
      favoured: compareScores(ours, theirs) < 0 ? leader : rival,
      refutation: ours.refutation - theirs.refutation,
      support: ours.support - theirs.support,
    };
  })
    .filter(({ refutation, support }) => refutation !== 0 || support !== 0)
    .sort((a, b) => compareScores(a, b) || a.column - b.column)
    .map(({ column, favoured }) => ({ column, favoured }));
}

export function unratedColumns({ ratings }: Hypothesis): number[] {
  return Array.from(ratings, (_, column) => column).filter((column) => !ratingAt(ratings, column));
}
