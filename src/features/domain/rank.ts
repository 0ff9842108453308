import { compareText } from '@/utils/text';

import { isActive } from './board';
import type { Board, Hypothesis } from './schema';
import { compareScores, tallyOf, type Scores, type Tally } from './scores';

export interface RankedRow {
  hypothesis: Hypothesis;
  tally: Tally;
  /** From 1, shared by rows with equal scores. A ruled-out row has none. */
  rank?: number;
  tied: boolean;
}

function compareHypotheses(board: Board, a: Hypothesis, b: Hypothesis): number {
  return (
    Number(isActive(b)) - Number(isActive(a)) ||
    compareScores(tallyOf(board, a), tallyOf(board, b)) ||
    compareText(a.title, b.title) ||
    a.order - b.order
  );
}

/** Every hypothesis in ACH order, the ruled-out ones last. */
export function rankRows(board: Board): RankedRow[] {
  const active = board.hypotheses.filter(isActive).map((each) => tallyOf(board, each));
  return [...board.hypotheses]
    .sort((a, b) => compareHypotheses(board, a, b))
    .map((hypothesis) => {
      const tally = tallyOf(board, hypothesis);
      if (!isActive(hypothesis)) return { hypothesis, tally, tied: false };
      const ahead = active.filter((other) => compareScores(other, tally) < 0);
      const level = active.filter((other) => compareScores(other, tally) === 0);
      return { hypothesis, tally, rank: ahead.length + 1, tied: level.length > 1 };
    });
}

export function firstBy(rows: Hypothesis[], scoresOf: (row: Hypothesis) => Scores): Hypothesis[] {
  const best = rows.map(scoresOf).reduce((a, b) => (compareScores(a, b) <= 0 ? a : b));
  return rows.filter((row) => compareScores(scoresOf(row), best) === 0);
}

/**
 * Those in first place: none while no active row is rated, and several in a tie. Whether one may
 * be named as the leader is for `standingOf` to say.
 */
export function firstPlaced(board: Board): Hypothesis[] {
  const active = board.hypotheses.filter(isActive);
  if (!active.some((row) => tallyOf(board, row).rated > 0)) return [];
  return firstBy(active, (row) => tallyOf(board, row));
}
