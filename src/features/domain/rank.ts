import { compareText } from '@/utils/text';

import { isActive } from './board';
import type { Board, Hypothesis } from './schema';
import { compareScores, tallyOf, type Tally } from './scores';

export interface RankedRow {
  hypothesis: Hypothesis;
  tally: Tally;
  /** From 1, shared by rows with equal scores. A ruled-out row has none. */
  rank?: number;
  tied: boolean;
}

function compareHypotheses(a: Hypothesis, b: Hypothesis): number {
  return (
    Number(isActive(b)) - Number(isActive(a)) ||
    compareScores(tallyOf(a), tallyOf(b)) ||
    compareText(a.title, b.title) ||
    a.order - b.order
  );
}

/** Every hypothesis in ACH order, the ruled-out ones last. */
export function rankRows(board: Board): RankedRow[] {
  const active = board.hypotheses.filter(isActive).map(tallyOf);
  return [...board.hypotheses].sort(compareHypotheses).map((hypothesis) => {
    const tally = tallyOf(hypothesis);
    if (!isActive(hypothesis)) return { hypothesis, tally, tied: false };
    const ahead = active.filter((other) => compareScores(other, tally) < 0);
    const level = active.filter((other) => compareScores(other, tally) === 0);
    return { hypothesis, tally, rank: ahead.length + 1, tied: level.length > 1 };
  });
}

/** Those in first place: none while no active row is rated, and several in a tie. */
export function leadersOf(board: Board): Hypothesis[] {
  const active = board.hypotheses.filter(isActive);
  if (!active.some((hypothesis) => tallyOf(hypothesis).rated > 0)) return [];
  const best = active.map(tallyOf).reduce((a, b) => (compareScores(a, b) <= 0 ? a : b));
  return active.filter((hypothesis) => compareScores(tallyOf(hypothesis), best) === 0);
}
