import { isActive } from './board';
import { ratingAt, type Rating } from './ratings';
import type { Board, EarlierCall, Evidence, Hypothesis } from './schema';
import { POINTS } from './scores';
import { leaderOf } from './standing';

/** Whether the conclusion names the leader. With no leader it neither follows nor overrides. */
export function followsMatrix(board: Board): boolean | undefined {
  const leader = leaderOf(board);
  return leader && board.conclusion && leader.id === board.conclusion.hypothesisId;
}

/** After a miss, the hypothesis that the person says was true. */
export function truthOf({ hypotheses, conclusion }: Board): Hypothesis | undefined {
  return hypotheses.find(({ id }) => id === conclusion?.trueHypothesis);
}

export function whereTruthLay(board: Board): 'offBoard' | 'ruledOut' | 'rival' | undefined {
  if (board.conclusion?.trueHypothesis === 'none') return 'offBoard';
  const truth = truthOf(board);
  return truth && (isActive(truth) ? 'rival' : 'ruledOut');
}

/** The hypothesis that a call named. One that was deleted and typed in again is the same. */
export function hypothesisCalled({ hypotheses }: Board, call: EarlierCall): Hypothesis | undefined {
  return (
    hypotheses.find(({ id }) => id === call.hypothesisId) ??
    hypotheses.find(({ title }) => title === call.hypothesisTitle)
  );
}

/** Whether a withdrawn call came true, where the board's outcome settles that. */
export function cameTrue(board: Board, call: EarlierCall): boolean | undefined {
  const { outcome, hypothesisId, trueHypothesis } = board.conclusion ?? {};
  if (!outcome || outcome === 'unclear') return undefined;
  const called = hypothesisCalled(board, call);
  if (called?.id === hypothesisId) return outcome === 'right';
  // Nobody knows how an option that was not taken would have gone.
  if (board.kind === 'choice') return undefined;
  if (outcome === 'right') return false;
  // "None of these" says nothing of a hypothesis that has left the board.
  if (!trueHypothesis || (trueHypothesis === 'none' && !called)) return undefined;
  return called?.id === trueHypothesis;
}

export function firstCallOf(board: Board): { confidence: number; hit?: boolean } | undefined {
  const first = board.earlierCalls?.[0];
  return first && { confidence: first.confidence, hit: cameTrue(board, first) };
}

export interface Objection {
  evidence: Evidence;
  rating: Rating;
}

/** The ratings that counted against a hypothesis, the strongest first. */
export function objectionsTo(board: Board, hypothesis: Hypothesis): Objection[] {
  const weight = ({ rating }: Objection): number => POINTS[rating.value].refutation;
  return board.evidence
    .flatMap((evidence, column) => {
      const rating = ratingAt(hypothesis.ratings, column);
      return rating && !evidence.setAside ? { evidence, rating } : [];
    })
    .filter((each) => weight(each) > 0)
    .sort((a, b) => weight(b) - weight(a));
}
