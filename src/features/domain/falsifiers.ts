import { falsifyingEvidence, hypothesisOf } from './board';
import type { Cell } from './cells';
import { changeEvidence } from './evidence';
import type { Board, Hypothesis } from './schema';

export type FalsifierState = 'notSet' | 'notObserved' | 'observed' | 'observedSetAside';

/** Linked evidence means observed, even when no falsifier was written down. */
export function falsifierState(board: Board, hypothesis: Hypothesis): FalsifierState {
  const linked = falsifyingEvidence(board, hypothesis.id);
  if (linked.length === 0) return hypothesis.falsifier ? 'notObserved' : 'notSet';
  return linked.every(({ setAside }) => setAside) ? 'observedSetAside' : 'observed';
}

/** Setting the evidence aside does not unsee it: concluding still needs the confirmation. */
export function wasObserved(state: FalsifierState): boolean {
  return state === 'observed' || state === 'observedSetAside';
}

/** Marks the cell's evidence as its hypothesis's falsifier, or unmarks it. No rating changes. */
export function setFalsifierLink(board: Board, cell: Cell, linked: boolean): Board {
  const { id } = hypothesisOf(board, cell.hypothesisId);
  return changeEvidence(board, cell.evidenceId, ({ falsifiesHypothesisIds }) => {
    const others = falsifiesHypothesisIds.filter((each) => each !== id);
    return { falsifiesHypothesisIds: linked ? [...others, id] : others };
  });
}
