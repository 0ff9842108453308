import type { Call, Decision } from './calibration';

/** The scored decisions, sorted into the habits that they show. Each list keeps their order. */
export interface Lessons {
  followed: Decision[];
  overrode: Decision[];
  /** The surest first, and then the latest. */
  misses: Decision[];
  offBoard: Decision[];
  ruledOut: Decision[];
  /** Misses that don't say where the truth lay. */
  unexplained: Decision[];
  /** Those that replaced an earlier call. */
  revised: Decision[];
}

export function lessonsOf(decisions: Decision[]): Lessons {
  const missed = decisions.filter(({ hit }) => !hit);
  return {
    followed: decisions.filter(({ board }) => board.forecast?.followed === true),
    overrode: decisions.filter(({ board }) => board.forecast?.followed === false),
    misses: [...missed].reverse().sort((a, b) => b.confidence - a.confidence),
    offBoard: missed.filter(({ board }) => board.forecast?.truth === 'offBoard'),
    ruledOut: missed.filter(({ board }) => board.forecast?.truth === 'ruledOut'),
    unexplained: missed.filter(({ board }) => !board.forecast?.truth),
    revised: decisions.filter(({ board }) => board.forecast?.firstCall),
  };
}

/** Each decision's first call, which is its only one unless it was reopened. Unsettled ones are left out. */
export function firstCalls(decisions: Decision[]): Call[] {
  return decisions.flatMap((decision) => {
    const first = decision.board.forecast?.firstCall;
    if (!first) return decision;
    return first.hit === undefined ? [] : { confidence: first.confidence, hit: first.hit };
  });
}
