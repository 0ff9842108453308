import type { Call, Decision } from './calibration';

/** The scored decisions, sorted into the habits that they show. Each list keeps their order. */
export interface Lessons {
  followed: Decision[];
  overrode: Decision[];
  /** Those that went against the way they leaned: the surest first, and then the latest. */
  misses: Decision[];
  /** At any confidence. The next four divide these among them. */
  wrong: Decision[];
  offBoard: Decision[];
  ruledOut: Decision[];
  passedOver: Decision[];
  /** Those that don't say where the truth lay. */
  unexplained: Decision[];
  /** Those that replaced an earlier call. */
  revised: Decision[];
}

/** A long shot that fails went as foreseen, and one that comes true did not. */
function isMiss({ confidence, hit }: Call): boolean {
  return confidence < 50 ? hit : !hit;
}

const sureness = ({ confidence }: Call): number => Math.abs(confidence - 50);

export function lessonsOf(decisions: Decision[]): Lessons {
  const wrong = decisions.filter(({ hit }) => !hit);
  return {
    followed: decisions.filter(({ board }) => board.forecast?.followed === true),
    overrode: decisions.filter(({ board }) => board.forecast?.followed === false),
    misses: decisions
      .filter(isMiss)
      .reverse()
      .sort((a, b) => sureness(b) - sureness(a)),
    wrong,
    offBoard: wrong.filter(({ board }) => board.forecast?.truth === 'offBoard'),
    ruledOut: wrong.filter(({ board }) => board.forecast?.truth === 'ruledOut'),
    passedOver: wrong.filter(({ board }) => board.forecast?.truth === 'rival'),
    unexplained: wrong.filter(({ board }) => !board.forecast?.truth),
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
